import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    expect,
    expectSynced,
    inspectScreen,
    logPractice,
    openTab,
    signIn,
    submitSignIn,
    test,
    text,
} from './support/app';

const NOTE = 'Slow, then "fast"\nleft hand';

async function openYourData(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await button(page, /^Your data/).click();
}

async function download(page: Page, name: string | RegExp): Promise<string> {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await file.path(), 'utf8');
}

async function choose(page: Page, content: string, name = 'practice.csv'): Promise<void> {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, /^Choose (a|another) file$/).click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('an offline export holds unsent entries, and importing it gives the same note', async ({
    page,
    context,
    newDevice,
}) => {
    await signIn(page, await createAccount({ entries: [anEntry({ date: daysAgo(1), note: '=1+1' })] }));
    await expectSynced(page);
    await context.setOffline(true);
    await logPractice(page, 5, { note: NOTE });
    await openYourData(page);
    await inspectScreen(page, 'your-data');
    const csv = await download(page, /^Export my log/);
    expect(csv).toContain(",'=1+1,");
    const json = JSON.parse(await download(page, /^Export everything/));
    expect(json).toMatchObject({
        entries: [{ note: '=1+1' }, { note: NOTE, unsent: true }],
        missing: ['latest', 'groups'],
    });
    await expect(text(page, /Your groups are left out/)).toBeVisible();
    await inspectScreen(page, 'exported');
    await page.getByRole('switch', { name: 'Include my notes' }).click();
    for (const name of [/^Export my log/, /^Export everything/])
        expect(await download(page, name)).not.toMatch(/left hand|1\+1/);

    const other = await newDevice();
    await signIn(other, await createAccount());
    await openYourData(other);
    await button(other, /^Import a log/).click();
    await choose(other, csv);
    await button(other, 'Import 2 entries').click();
    await expect(text(other, 'Added 2 entries')).toBeVisible();
    await button(other, 'Back').click();
    expect(await download(other, /^Export my log/)).toBe(csv);
});

test('an import asks, previews, adds once, and can be undone after a restart', async ({ page }) => {
    const account = await createAccount();
    const entriesOnServer = async () =>
        (await account.call<{ counts: { entries: number } }>('GET', '/account')).counts.entries;
    const file = [
        'date;minutes;note;exercises',
        '03/04/2024;25;Paradiddles, slow and even;Single Paradiddle',
        '04/04/2024;1h 15m;;Samba feet',
        '05/04/2024;20;Flams;',
        '05/04/2024;20;Rolls;',
        '06/04/2024;0;rest day;',
        '07/04/2024;601;;',
    ].join('\n');
    await signIn(page, account);
    await openTab(page, 'Log');
    await button(page, 'Bring a log from a spreadsheet').click();
    await inspectScreen(page, 'import');

    await choose(page, '%PDF-1.7', 'A very long name for my practice diary, spring term, final copy.pdf');
    await expect(text(page, /This is not a CSV file/)).toBeVisible();
    await inspectScreen(page, 'import-refused');
    await choose(page, file);
    await expect(text(page, /In which order are the day and the month/)).toBeVisible();
    await inspectScreen(page, 'import-question');
    await button(page, /^Day, month, year/).click();
    await expect(byId(page, 'import-fresh')).toHaveText('4');
    await expect(byId(page, 'skipped-row')).toHaveText([/Row 6.*“0”/, /Row 7.*“601”/]);
    await expect(text(page, /will not be linked: Samba feet/)).toBeVisible();
    await inspectScreen(page, 'import-preview');
    expect(await entriesOnServer()).toBe(0);

    await button(page, 'Import 4 entries').dblclick();
    await expect(text(page, 'Added 4 entries')).toBeVisible();
    await expect(text(page, 'That practice earned you 3 milestones.')).toBeVisible();
    await inspectScreen(page, 'import-done');
    await expect.poll(entriesOnServer).toBe(4);
    await button(page, 'See my log').click();
    await expect(byId(page, 'entry')).toHaveText([/Rolls/, /Flams/, /1 h 15 min/, /Paradiddles/]);

    await page.goto('/app/import');
    await choose(page, file);
    await button(page, /^Day, month, year/).click();
    await expect(byId(page, 'import-alreadyLogged')).toHaveText('4');
    await expect(button(page, /^Import \d/)).toBeHidden();

    await page.reload();
    await button(page, /^Undo this import/).click();
    await expect(text(page, 'Removed 4 entries')).toBeVisible();
    await expect.poll(entriesOnServer).toBe(0);
});

test('a long list of skipped rows is drawn a screenful at a time', async ({ page }) => {
    await signIn(page, await createAccount());
    await page.goto('/app/import');
    await choose(page, `Date,Minutes\n${'2024-03-14,20\n'.repeat(12_000)}${'2024-03-14,0\n'.repeat(20_000)}`);
    await expect(byId(page, 'import-skipped')).toHaveText('20,000');
    await inspectScreen(page, 'import-long');
    expect(await byId(page, 'skipped-row').count()).toBeLessThan(500);
    await expect(byId(page, 'skipped-row').first()).toContainText('Row 12002');
});

test('a device that has not caught up asks before exporting, and waits before importing', async ({ page }) => {
    const account = await createAccount({ entries: [anEntry()] });
    await page.route('**/sync', (route) => route.abort());
    await page.goto('/app/');
    await submitSignIn(page, account.username);
    await openYourData(page);
    await button(page, /^Export my log/).click();
    await download(page, 'Export the part that is here');
    await expect(text(page, /incomplete\.csv.*only part of your log/)).toBeVisible();

    await button(page, /^Import a log/).click();
    await choose(page, 'Date,Minutes\n2024-03-14,20\n');
    await expect(button(page, 'Import 1 entry')).toBeDisabled();
    await page.unrouteAll();
    await expect(button(page, 'Import 1 entry')).toBeEnabled({ timeout: 70_000 });
});

test('signing out everywhere else keeps this device signed in', async ({ page }) => {
    const account = await createAccount();
    await signIn(page, account);
    await openYourData(page);
    await button(page, /^Sign out everywhere else/).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'your-data-end');
    await button(page, /^Sign out everywhere else/).click();
    await button(page, 'Sign them out').click();
    await expect(text(page, 'Your other devices are signed out')).toBeVisible();
    await expect(account.call('GET', '/profile')).rejects.toThrow('401');
    await page.goto('/app/');
    await expectSynced(page);
});
