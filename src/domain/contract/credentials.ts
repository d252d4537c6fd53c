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

export const signInSchema = z.object({
    username: usernameField,
    password: passwordField,
    create: z.boolean().optional(),
});

export const recoverySchema = z.object({
    username: usernameField,
    recoveryCode: requiredText(64, 'Enter your recovery code.'),
    password: newPasswordField,
});

export const passwordChangeSchema = z.object({ currentPassword: passwordField, password: newPasswordField });

export const sessionSchema = z.object({
    token: z.string(),
    userId: z.string(),
    profile: profileSchema.nullable(),
    /** Present for a new account, and after a recovery, which uses the old code up. */
    recoveryCode: z.string().optional(),
    serverTime: z.int(),
});

export type SignIn = z.output<typeof signInSchema>;
export type Recovery = z.output<typeof recoverySchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Session = z.output<typeof sessionSchema>;
