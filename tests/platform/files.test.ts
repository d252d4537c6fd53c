import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { clearExportFiles, pickFile, shareFile, shareText } from '@/src/platform/files';

import { files } from '../support/native/files';

describe('picking', () => {
    const bytes = Uint8Array.of(1, 2, 3);

    const expectOnlyOriginal = () => expect([...files.disk.keys()]).toEqual(['original']);

    beforeEach(() => void files.disk.set('original', bytes));

    test('reads the file, and leaves the original and no copy', async () => {
        expect(await pickFile(3)).toEqual({ name: 'log.csv', bytes });
        expectOnlyOriginal();
    });

    test('never reads a file that is known to be over the limit', async () => {
        expect(await pickFile(2)).toEqual({ name: 'log.csv', bytes: null });
        expect(files.read).not.toHaveBeenCalled();
        expectOnlyOriginal();
    });

    test('holds a file of unknown size to the limit too', async () => {
        files.sizeKnown = false;
        expect([(await pickFile(2)).bytes, (await pickFile(3)).bytes]).toEqual([null, bytes]);
    });

    test('leaves no copy after a failed read', async () => {
        files.read.mockRejectedValue(new Error('No access'));
        await expect(pickFile(3)).rejects.toThrow('No access');
        expectOnlyOriginal();
    });

    test('gives null when the picker is closed', async () => {
        files.disk.clear();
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
        expect([...files.disk.get(uri)]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
    });

    test('hands a picture to the share sheet byte for byte', async () => {
        await shareFile('ann', { name: 'badge.png', format: 'png', bytes: Uint8Array.of(0x89, 0x50, 0) });
        expect(shareAsync).toHaveBeenLastCalledWith('cache/exports/ann/badge.png', {
            mimeType: 'image/png',
            UTI: 'public.png',
        });
        expect([...files.disk.get('cache/exports/ann/badge.png')]).toEqual([0x89, 0x50, 0]);
    });

    test("clears one account's exports and no other's, also when there are none", async () => {
        await shareFile('ann', file);
        await shareFile('anna', file);
        await clearExportFiles('ann');
        await clearExportFiles('ann');
        expect([...files.disk.keys()]).toEqual(['cache/exports/anna', 'cache/exports/anna/log.csv']);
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
