import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    expect,
    expectSynced,
    inspectScreen,
    logPractice,
    reloadAt,
    signIn,
    submitSignIn,
    test,
    text,
} from './support/app';
import { choose, download, openYourData } from './support/files';

test.use({ serviceWorkers: 'allow' });

const NOTE = 'Slow, then "fast"\nleft hand';

test('an offline export holds unsent entries, and importing it gives the same note', async ({
    page,
    context,
    newDevice,
}) => {
    await signIn(page, await createAccount({ entries: [anEntry({ date: daysAgo(1), note: '=1+1' })] }));
    await expectSynced(page);
    await awaitOfflineCopy(page);
    await context.setOffline(true);
    await logPractice(page, 5, { note: NOTE });
    await openYourData(page);
    await inspectScreen(page, 'your-data');
    const csv = await download(page, /^Export my log/);
    expect(csv).toContain(",'=1+1,");
    const json = JSON.parse(await download(page, /^Export everything/));
    expect(json).toMatchObject({
        entries: [{ note: '=1+1' }, { note: NOTE }],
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

test.describe(() => {
    test.use({ serviceWorkers: 'block' });

    test('a tab that has outlived its version of the app is told to reload, and can then export', async ({ page }) => {
        await signIn(page, await createAccount({ entries: [anEntry({ note: 'Flams' })] }));
        await page.route('**/formats-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
        await openYourData(page);
        await button(page, /^Export my log/).click();
        await expect(text(page, /Reload the page/)).toBeVisible();
        await reloadAt(page, '/settings/your-data');
        expect(await download(page, /^Export my log/)).toContain('Flams');
    });
});
