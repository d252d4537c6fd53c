/** A browser has no keychain to guard what is hashed with this, so it does more of the work. */
export const SCRYPT_COST = 2 ** 14;
