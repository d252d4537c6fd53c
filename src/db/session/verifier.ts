import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod';

import { SCRYPT_COST } from '@/src/platform/scryptCost';

/** A slow hash of an account's password, salted with its random id. */
export const verifierSchema = z.object({ cost: z.int(), hash: z.string() });

export type Verifier = z.output<typeof verifierSchema>;

export async function makeVerifier(userId: string, password: string, cost = SCRYPT_COST): Promise<Verifier> {
    return { cost, hash: bytesToHex(await scryptAsync(password.normalize('NFKC'), userId, { N: cost, r: 8, p: 1 })) };
}

export async function verifies(verifier: Verifier, userId: string, password: string): Promise<boolean> {
    return (await makeVerifier(userId, password, verifier.cost)).hash === verifier.hash;
}
