export interface PickedFile {
    name: string;
    /** Null when the file was over the size limit, and so was never read. */
    bytes: Uint8Array | null;
}

export const FILE_FORMATS = {
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    json: { mimeType: 'application/json', UTI: 'public.json' },
} as const;

export interface TextFile {
    /** With its extension, such as `practice-log.csv`. */
    name: string;
    format: keyof typeof FILE_FORMATS;
    text: string;
}

export type ShareOutcome = 'shared' | 'copied' | 'dismissed';
