import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { clearExportFiles, pickFile, shareFile, shareText } from '@/src/platform/files';

const mockDisk = new Map();
const mockRead = jest.fn();
let mockSizeKnown;

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    class Item {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        get exists() {
            return mockDisk.has(this.uri);
        }
        get size() {
            return mockSizeKnown ? mockDisk.get(this.uri).length : 0;
        }
        create(options = {}) {
            if (this.exists && !options.overwrite && !options.idempotent) throw new Error('It exists already.');
            mockDisk.set(this.uri, null);
        }
        write(bytes) {
            mockDisk.set(this.uri, bytes);
        }
        bytes() {
            return mockRead(this.uri);
        }
        delete() {
            if (!mockDisk.delete(this.uri)) throw new Error('It does not exist.');
            for (const uri of mockDisk.keys()) if (uri.startsWith(`${this.uri}/`)) mockDisk.delete(uri);
        }
    }
    return { File: Item, Directory: Item, Paths: { cache: 'cache' } };
});

beforeEach(() => {
    mockDisk.clear();
    mockSizeKnown = true;
    mockRead.mockReset().mockImplementation(async (uri) => mockDisk.get(uri));
});

describe('picking', () => {
    const bytes = Uint8Array.of(1, 2, 3);

    const expectOnlyOriginal = () => expect([...mockDisk.keys()]).toEqual(['original']);

    // iOS lets the app read only a copy. Expo Go on Android makes its copy where the app may not read.
    beforeEach(() => {
        mockDisk.set('original', bytes);
        getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
            const uri = copyToCacheDirectory ? 'copy' : 'original';
            mockDisk.set(uri, bytes);
            return { canceled: false, assets: [{ name: 'log.csv', uri }] };
        });
        mockRead.mockImplementation(async (uri) => {
            if (uri !== (Platform.OS === 'ios' ? 'copy' : 'original')) throw new Error('No permission to read.');
            return mockDisk.get(uri);
        });
    });

    test('reads the file, and leaves the original and no copy', async () => {
        expect(await pickFile(3)).toEqual({ name: 'log.csv', bytes });
        expectOnlyOriginal();
    });

    test('never reads a file that is known to be over the limit', async () => {
        expect(await pickFile(2)).toEqual({ name: 'log.csv', bytes: null });
        expect(mockRead).not.toHaveBeenCalled();
        expectOnlyOriginal();
    });

    test('holds a file of unknown size to the limit too', async () => {
        mockSizeKnown = false;
        expect([(await pickFile(2)).bytes, (await pickFile(3)).bytes]).toEqual([null, bytes]);
    });

    test('leaves no copy after a failed read', async () => {
        mockRead.mockRejectedValue(new Error('No access'));
        await expect(pickFile(3)).rejects.toThrow('No access');
        expectOnlyOriginal();
    });

    test('gives null when the picker is closed', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await pickFile(3)).toBeNull();
    });
});

describe('sharing', () => {
    const file = { name: 'log.csv', format: 'csv', text: '\uFEFFé' };

    test('hands the latest text to the share sheet, as UTF-8 with its byte-order mark', async () => {
        await shareFile('ann', { ...file, text: 'older' });
        await shareFile('ann', file);
        const [uri, options] = shareAsync.mock.lastCall;
        expect(uri).toBe('cache/exports/ann/log.csv');
        expect(options.mimeType).toBe('text/csv');
        expect([...mockDisk.get(uri)]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
    });

    test('hands a picture to the share sheet byte for byte', async () => {
        await shareFile('ann', { name: 'badge.png', format: 'png', bytes: Uint8Array.of(0x89, 0x50, 0) });
        expect(shareAsync).toHaveBeenLastCalledWith('cache/exports/ann/badge.png', {
            mimeType: 'image/png',
            UTI: 'public.png',
        });
        expect([...mockDisk.get('cache/exports/ann/badge.png')]).toEqual([0x89, 0x50, 0]);
    });

    test("clears one account's exports and no other's, also when there are none", async () => {
        await shareFile('ann', file);
        await shareFile('anna', file);
        await clearExportFiles('ann');
        await clearExportFiles('ann');
        expect([...mockDisk.keys()]).toEqual(['cache/exports/anna', 'cache/exports/anna/log.csv']);
    });

    test.each([
        ['sharedAction', 'shared'],
        ['dismissedAction', 'dismissed'],
    ])('reports %s for text', async (action, outcome) => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
        expect(await shareText('ABC234')).toBe(outcome);
        expect(share).toHaveBeenLastCalledWith({ message: 'ABC234' });
    });
});
