/** The device's key-value storage. */
export interface Disk {
    /** Every row whose key starts with `prefix`. Rejects if any of them cannot be read. */
    read(prefix: string): Promise<Map<string, string>>;
    /** Writes the rows, and removes those that are null. */
    write(rows: ReadonlyMap<string, string | null>): Promise<void>;
    erase(prefix: string): Promise<void>;
    /** Tells when another copy of the app, such as a second browser tab, has taken the storage over. */
    onTakenOver(listener: () => void): () => void;
}
