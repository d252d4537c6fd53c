import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { CODE_ALPHABET } from '@/src/domain/contract/groups';

// Argon2id at OWASP's recommended cost. Each hash holds 19 MiB, so they take turns.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const inTurn = pLimit(1);

// Keyboards differ in how they compose accents.
export function hashPassword(password: string): Promise<string> {
    return inTurn(() => hash(password.normalize('NFKC'), COST));
}

export function passwordMatches(password: string, passwordHash: string): Promise<boolean> {
    return inTurn(() => verify(passwordHash, password.normalize('NFKC')));
}

/** Tokens and recovery codes are random and long, so a fast hash is enough. */
export function hashSecret(secret: string): string {
    return createHash('sha256').update(secret).digest('base64url');
}

export function newToken(): string {
    return randomBytes(32).toString('base64url');
}

export function randomCode(length: number): string {
    return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** 80 bits, in groups that a child can copy onto paper. */
export function newRecoveryCode(): string {
    return Array.from({ length: 4 }, () => randomCode(4)).join('-');
}

export function hashRecoveryCode(code: string): string {
    return hashSecret(code.toUpperCase().replace(/[\s\p{Dash}]/gu, ''));
}
