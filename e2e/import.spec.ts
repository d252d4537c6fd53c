import writeExcelFile from 'write-excel-file/node';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    byId,
    expect,
    expectSynced,
    inspectScreen,
    openTab,
    signIn,
    test,
    text,
} from './support/app';
import { choose, download, openYourData } from './support/files';

test.use({ serviceWorkers: 'allow' });

const SHEET = [
    'Date;What I practised;Category;BPM;Minutes;Mood',
    '03/04/2024;Half-time shuffle;Groove;70;25;4',
    ';Paradidle;Rudiment;112;10;3',
    '04/04/2024;Samba feet;Groove;;1h 15m;5',
    '05/04/2024;Half-time shuffle;Groove;74;20;4',
    '06/04/2024;;;;0;',
    '07/04/2024;Samba feet;;;601;',
];

test('a sheet is previewed, changed, added, completed from a corrected file, and undone', async ({ page }) => {
    // It inspects ten screens.
    test.slow();
    const account = await createAccount();
    const entriesOnServer = async () =>
        (await account.call<{ counts: { entries: number } }>('GET', '/account')).counts.entries;
    const role = (name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
    const fileCategories = async () => {
        await button(page, /^Day, month, year/).click();
        await button(page, /^Category/).click();
        await role('Folder').click();
    };
    await signIn(page, account);
    await page.goto('/app/import');
    await inspectScreen(page, 'import');

    await choose(page, '%PDF-1.7', 'A very long name for my practice diary, spring term, final copy.pdf');
    await expect(text(page, /This is not a CSV file/)).toBeVisible();
    await inspectScreen(page, 'import-refused');
    await choose(page, SHEET.join('\n'));
    await expect(text(page, /In which order are the day and the month/)).toBeVisible();
    await inspectScreen(page, 'import-question');
    await fileCategories();
    await expect(page.getByRole('dialog').getByTestId('import-entry')).not.toContainText('Category');
    await inspectScreen(page, 'import-role');
    await button(page, 'Done').click();
    await expect(byId(page, 'import-size')).toHaveText('2 h 10 min of practice');
    await expect(byId(page, 'import-column')).toHaveText([/Date/, /Piece/, /Folder/, /Tempo/, /Minutes/, /Left out/]);
    await byId(page, 'import-size').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'import-preview');
    await byId(page, 'import-column').last().scrollIntoViewIfNeeded();
    await inspectScreen(page, 'import-columns');
    await button(page, 'Choose another file').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'import-preview-end');
    await byId(page, 'import-skipped').click();
    await expect(byId(page, 'skipped-row')).toHaveText([/Row 6.*“0”/, /Row 7.*“601”/]);
    await button(page, 'Done').click();
    expect(await entriesOnServer()).toBe(0);

    await button(page, 'Import 4 entries').dblclick();
    await expect(text(page, 'Added 4 entries')).toBeVisible();
    await inspectScreen(page, 'import-done');
    await expect.poll(entriesOnServer).toBe(4);
    await button(page, 'See my log').click();
    await expect(byId(page, 'entry')).toHaveText([/Half-time shuffle/, /1 h 15 min/, /Paradidle/, /Half-time shuffle/]);

    await page.goto('/app/import');
    await choose(
        page,
        [`${SHEET[0]};Notes`, `${SHEET[1]};Ghost notes too loud`, ...SHEET.slice(2)]
            .join('\n')
            .replace('Paradidle', 'Paradiddles'),
    );
    await fileCategories();
    await button(page, 'Done').click();
    await expect(byId(page, 'import-alreadyThere')).toContainText('2');
    await byId(page, 'import-completed').click();
    await inspectScreen(page, 'import-completed');
    await button(page, 'Done').click();
    await button(page, 'Import 2 entries').click();
    await expect(text(page, 'Completed 2 entries.')).toBeVisible();

    await page.reload();
    await button(page, /^Undo this import/).click();
    await inspectScreen(page, 'import-undo');
    await button(page, 'Undo the import').click();
    await expect(text(page, 'Put 2 entries back.')).toBeVisible();
    expect(await entriesOnServer()).toBe(4);
});

test('offline, a workbook asks for its sheet, and which activities are drumming', async ({ page, context }) => {
    const day = { value: new Date('2024-03-14'), format: 'dd/mm/yyyy' };
    const data = [
        ['Activity', 'Date', 'Minutes'],
        ['Drums', day, 45],
        ['Sleep', day, 480],
        ['Band', day, 90],
    ];
    const sheets = [
        { sheet: 'Spring', data },
        { sheet: 'Summer', data: data.slice(0, 2) },
    ];
    await signIn(page, await createAccount());
    await page.goto('/app/import');
    await awaitOfflineCopy(page);
    await expect(button(page, 'Choose a file')).toBeVisible();
    await context.setOffline(true);
    const readers = (): Promise<number> =>
        page.evaluate(
            () => performance.getEntriesByType('resource').filter(({ name }) => name.includes('/formats-')).length,
        );
    expect(await readers()).toBe(0);
    await choose(page, await writeExcelFile(sheets).toBuffer(), 'time.xlsx');
    await expect.poll(readers).toBe(1);
    await button(page, /^Spring/).click();
    await page.getByRole('checkbox', { name: /^Band/ }).click();
    await inspectScreen(page, 'import-activities');
    await button(page, 'Continue').click();
    await expect(byId(page, 'import-size')).toHaveText('2 h 15 min of practice');
    await button(page, /^Sheet/).click();
    await page.getByRole('radio', { name: /^Summer/ }).click();
    await expect(byId(page, 'import-size')).toHaveText('45 min of practice');
});

test('“Export everything” is restored into another account', async ({ page, newDevice }) => {
    const entries = [anEntry({ date: daysAgo(1), note: 'Ghost notes' })];
    await signIn(page, await createAccount({ entries }));
    await expectSynced(page);
    await openYourData(page);
    const json = JSON.parse(await download(page, /^Export everything/));
    json.profile.goals[0].minutes = 35;

    const other = await newDevice();
    await signIn(other, await createAccount());
    await openYourData(other);
    await button(other, /^Import a log/).click();
    await choose(other, JSON.stringify(json), 'practice-data.json');
    await expect(text(other, 'Daily and weekly goals')).toBeVisible();
    await inspectScreen(other, 'import-restore');
    await button(other, 'Import 1 entry').click();
    await button(other, 'See my log').click();
    await expect(byId(other, 'entry')).toHaveText([/Ghost notes/]);
    await openTab(other, 'Home');
    await expect(text(other, /of 35/).first()).toBeVisible();
});

test('a long import shows its progress and can be cancelled, and long lists come a page at a time', async ({
    page,
    context,
}) => {
    await signIn(page, await createAccount());
    await page.goto('/app/import');
    await expect(button(page, 'Choose a file')).toBeVisible();
    await awaitOfflineCopy(page);
    await context.setOffline(true);
    await choose(page, `Date,Minutes\n${'2024-03-14,20\n'.repeat(60_000)}${'2024-03-14,0\n'.repeat(20_000)}`);
    await byId(page, 'import-skipped').click({ timeout: 60_000 });
    await expect(byId(page, 'skipped-row')).toHaveCount(40);
    await button(page, 'Show more (19,960 left)').click();
    await expect(byId(page, 'skipped-row')).toHaveCount(80);
    await button(page, 'Close').click();

    await button(page, 'Import 60,000 entries').click();
    const progress = page.getByRole('progressbar', { name: 'Adding to your log…' });
    await expect(progress).toHaveAttribute('aria-valuenow', /^[2-9]\d$/, { timeout: 60_000 });
    await button(page, 'Cancel').click();
    await expect(text(page, 'Cancelled. Your log is as it was.')).toBeVisible({ timeout: 60_000 });
    await expect(button(page, 'Import 60,000 entries')).toBeEnabled();
});
