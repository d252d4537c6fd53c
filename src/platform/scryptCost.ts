/** A phone's engine has no JIT, and what is hashed with this stays in its keychain. */
export const SCRYPT_COST = 2 ** 11;
