import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Disk } from './disk.types';

async function keysUnder(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const disk: Disk = {
    async read(prefix) {
        const keys = await keysUnder(prefix);
        const rows = new Map<string, string>();
        for (const [key, value] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
            // A listed row with no value was not read, and must not pass for an empty one.
            if (value === null) throw new Error('A stored row could not be read.');
            rows.set(key, value);
        }
        return rows;
    },

    async write(rows) {
        const kept = [...rows].filter((row): row is [string, string] => row[1] !== null);
        const removed = [...rows.keys()].filter((key) => rows.get(key) === null);
        if (kept.length > 0) await AsyncStorage.multiSet(kept);
        if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    },

    async erase(prefix) {
        const keys = await keysUnder(prefix);
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },

    // A phone runs one copy of the app.
    onTakenOver: () => () => undefined,
};

/** A phone never clears an app's storage by itself. */
export async function askForLastingStorage(): Promise<void> {}
