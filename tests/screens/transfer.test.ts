import { screen, waitFor } from 'expo-router/testing-library';
import writeExcelFile from 'write-excel-file/node';

import { pickFile, shareFile } from '@/src/platform/files';

import { press } from '../support/gestures';
import { generateHistory } from '../support/history';
import { startApp, storeAccount } from '../support/phoneApp';

test('Your data hands the log to the share sheet, without notes if asked', async () => {
    await storeAccount({
        entries: generateHistory({ entries: 1, days: 1, today: '2024-03-14' }).map((entry) => ({
            ...entry,
            note: 'private',
        })),
    });
    await startApp('Who can see what', '/settings/your-data');
    await press(/Include my notes/, 'switch');
    await press(/Export my log/);
    expect(await screen.findByText(/^Made practice-log-.*-without-notes\.csv/)).toBeOnTheScreen();
    const [[userId, { text }]] = jest.mocked(shareFile).mock.calls;
    expect([userId, text.trim().split('\r\n').length, text.includes('private')]).toEqual(['user', 2, false]);
});

test('an import is asked about, previewed, changed, added and undone', async () => {
    await storeAccount();
    const bytes = new TextEncoder().encode('Date,Minutes,Song,Mood\n03/04/2024,60,Jig,4\n04/04/2024,0,,\n');
    jest.mocked(pickFile)
        .mockResolvedValueOnce(null)
        .mockResolvedValueOnce({ name: 'huge.csv', bytes: null })
        .mockResolvedValueOnce({ name: 'log.csv', bytes });
    await startApp('What the file needs', '/import');
    await press('Choose a file');
    await waitFor(() => expect(pickFile).toHaveBeenCalledTimes(1));
    await press('Choose a file');
    expect(await screen.findByText(/This file is over 50 MB/)).toBeOnTheScreen();
    await press('Choose another file');
    await press('Day, month, year');
    expect(await screen.findByText('1 h of practice')).toBeOnTheScreen();
    await press(/Rows left out/);
    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    await press('Done');
    await press(/Mood/);
    await press(/Joins the note/, 'radio');
    expect(await screen.findAllByText('Mood: 4')).not.toHaveLength(0);
    await press('Done');
    await press('Import 1 entry');
    expect(await screen.findByText('Added 1 entry')).toBeOnTheScreen();
    await press(/Undo this import/);
    await press('Undo the import');
    expect(await screen.findByText('Removed 1 entry. Removed 1 piece.')).toBeOnTheScreen();
});

test('a workbook is read with what a phone has', async () => {
    await storeAccount();
    const bytes = new Uint8Array(
        await writeExcelFile([
            ['Date', 'Minutes'],
            ['2024-03-14', 45],
        ]).toBuffer(),
    );
    jest.mocked(pickFile).mockResolvedValueOnce({ name: 'log.xlsx', bytes });
    await startApp('What the file needs', '/import');
    await press('Choose a file');
    expect(await screen.findByText('45 min of practice')).toBeOnTheScreen();
});
