import { Platform } from 'react-native';

export const files = { disk: new Map(), sizeKnown: true, read: jest.fn() };

class Item {
    constructor(...parts) {
        this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
        return files.disk.has(this.uri);
    }
    get size() {
        return files.sizeKnown ? files.disk.get(this.uri).length : 0;
    }
    create(options = {}) {
        if (this.exists && !options.overwrite && !options.idempotent) throw new Error('It exists already.');
        files.disk.set(this.uri, null);
    }
    write(bytes) {
        files.disk.set(this.uri, bytes);
    }
    bytes() {
        return files.read(this.uri);
    }
    delete() {
        if (!files.disk.delete(this.uri)) throw new Error('It does not exist.');
        for (const uri of files.disk.keys()) if (uri.startsWith(`${this.uri}/`)) files.disk.delete(uri);
    }
}

export const fileSystem = { File: Item, Directory: Item, Paths: { cache: 'cache' } };

/** The user picks the file named 'original', or closes the picker if there is none. */
export const documentPicker = {
    async getDocumentAsync({ copyToCacheDirectory }) {
        if (!files.disk.has('original')) return { canceled: true, assets: null };
        const uri = copyToCacheDirectory ? 'copy' : 'original';
        files.disk.set(uri, files.disk.get('original'));
        return { canceled: false, assets: [{ name: 'log.csv', uri }] };
    },
};

export function reset() {
    files.disk.clear();
    files.sizeKnown = true;
    // iOS lets the app read only a copy. Expo Go on Android makes its copy where the app may not read.
    files.read.mockReset().mockImplementation(async (uri) => {
        if (uri !== (Platform.OS === 'ios' ? 'copy' : 'original')) throw new Error('No permission to read.');
        return files.disk.get(uri);
    });
}
