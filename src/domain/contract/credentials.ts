import * as z from 'zod';

import { boundedText, countCodePoints, requiredText } from './fields';
import { profileSchema } from '../profile/profile';

export const MIN_PASSWORD_LENGTH = 8;

export const usernameField = requiredText(64, 'Enter a username.');
export const passwordField = boundedText(200, z.string('Enter your password.').min(1, 'Enter your password.'));
export const newPasswordField = passwordField.refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const recoveryCodeField = requiredText(64, 'Enter your recovery code.');

/** What tells one username from another. */
export function usernameKey(username: string): string {
    return username.trim().normalize('NFKC').toLowerCase();
}

export const signInSchema = z.object({
    username: usernameField,
    password: passwordField,
    create: z.boolean().optional(),
});

export const recoverySchema = z.object({
    username: usernameField,
    recoveryCode: recoveryCodeField,
    password: newPasswordField,
});

export const passwordChangeSchema = z.object({ currentPassword: passwordField, password: newPasswordField });

export const passwordCheckSchema = z.object({ password: passwordField });

export const recoveryCodeSchema = z.object({ recoveryCode: recoveryCodeField });

/** Either will do. Both may hold the same text, from a form with one field. */
export const ownerProofSchema = z.object({ password: boundedText(200), recoveryCode: boundedText(200) }).partial();

export const sessionSchema = z.object({
    token: z.string(),
    userId: z.string(),
    profile: profileSchema.nullable(),
    /** A fresh code, at every sign-in until its owner has confirmed one. */
    recoveryCode: z.string().optional(),
    serverTime: z.int(),
});

export type SignIn = z.output<typeof signInSchema>;
export type Recovery = z.output<typeof recoverySchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type OwnerProof = z.output<typeof ownerProofSchema>;
export type Session = z.output<typeof sessionSchema>;
