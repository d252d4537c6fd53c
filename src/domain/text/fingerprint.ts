/** A 32-bit FNV-1a hash. Stored data and the sync protocol depend on its exact values. */
export function fingerprint(text: string): number {
    let hash = 0x811c9dc5;
    for (let i = 0; i < text.length; i++) {
        hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
    }
    return hash >>> 0;
}
