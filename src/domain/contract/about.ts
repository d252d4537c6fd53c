import * as z from 'zod';

/** The server's privacy page, for a browser. */
export const PRIVACY_PATH = '/privacy';

/** Who runs the server. Each is null until the operator sets it. The contact is free text. */
export const aboutSchema = z.object({ operatorName: z.string().nullable(), operatorContact: z.string().nullable() });

export type About = z.output<typeof aboutSchema>;

/** Where a tap on the contact leads, if it is an e-mail address, a web address or a phone number. */
export function contactLink(contact: string): string | undefined {
    if (z.email().safeParse(contact).success) return `mailto:${contact}`;
    if (/^https?:\/\/\S+$/.test(contact)) return contact;
    return /^\+?[\d ()-]{7,}$/.test(contact) ? `tel:${contact.replace(/[ ()-]/g, '')}` : undefined;
}
