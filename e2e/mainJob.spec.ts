import { anEntry, createAccount, daysAgo, newUsername } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    byId,
    expect,
    expectSynced,
    field,
    goOfflineWithAllSent,
    logPractice,
    onboard,
    openTab,
    pickDay,
    reloadAt,
    saveForm,
    signIn,
    signUp,
    test,
    text,
} from './support/app';

test.use({ serviceWorkers: 'allow' });

test('acceptance 1: a new account shows 0 of 20 minutes, streak 0 and the empty log', async ({ page }) => {
    await page.goto('/');
    await signUp(page, newUsername());
    await onboard(page, 'Sam', 1990);
    await expect(page.getByRole('progressbar', { name: '0 of 20 minutes today' })).toBeVisible();
    await expect(byId(page, 'streak')).toHaveText('0');
    await openTab(page, 'Log');
    await expect(text(page, 'No practice yet — log your first session')).toBeVisible();
});

test('acceptance 2: 25 minutes complete the ring, celebrate once and start a streak', async ({ page }) => {
    await signIn(page, await createAccount());
    await logPractice(page, 25);
    await expect(byId(page, 'celebration')).toHaveCount(1);
    await expect(page.getByRole('progressbar', { name: '25 of 20 minutes today' })).toHaveAttribute(
        'aria-valuenow',
        '100',
    );
    await expect(byId(page, 'streak')).toHaveText('1');
    await expect(byId(page, 'celebration')).toBeHidden();

    await logPractice(page, 5);
    await expect(page.getByRole('progressbar', { name: '30 of 20 minutes today' })).toBeVisible();
    expect(await byId(page, 'celebration').count()).toBe(0);
});

test('acceptance 3: deleting yesterday’s entry leaves a streak of 1', async ({ page }) => {
    await signIn(page, await createAccount());
    await logPractice(page, 11, { date: daysAgo(1) });
    await logPractice(page, 12);
    await expect(byId(page, 'streak')).toHaveText('2');
    await openTab(page, 'Log');
    await byId(page, 'entry').filter({ hasText: '11 min' }).click();
    await button(page, 'Delete').click();
    await openTab(page, 'Home');
    await expect(byId(page, 'streak')).toHaveText('1');
    await expect(byId(page, 'longest')).toHaveText('1');
});

test('acceptance 4: 0 minutes, a future date and a long note block the save and keep what was typed', async ({
    page,
}) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await field(page, 'Minutes').fill('0');
    await field(page, 'Note').fill('x'.repeat(501));
    await button(page, /^Date:/).click();
    await pickDay(page, daysAgo(-1));
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
        'Choose today or an earlier day.',
        'Enter whole minutes from 1 to 600.',
        'Use 500 characters or fewer.',
    ]);
    await expect(field(page, 'Minutes')).toHaveValue('0');
    await expect(field(page, 'Note')).toHaveValue('x'.repeat(501));
    await expect(text(page, '501 / 500')).toBeVisible();
    await button(page, 'Back').click();
    await expect(byId(page, 'streak')).toHaveText('0');
});

test('acceptance 11: practice logged offline survives a reload and reaches a second device', async ({
    page,
    context,
    newDevice,
}) => {
    const account = await createAccount();
    await signIn(page, account);
    await awaitOfflineCopy(page);
    await goOfflineWithAllSent(page, account);
    await logPractice(page, 25, { note: 'On the plane' });
    await reloadAt(page, '/');
    await expect(byId(page, 'sync-status')).toContainText('1 unsent');
    await openTab(page, 'Log');
    await expect(byId(page, 'entry')).toContainText('Unsent');

    await context.setOffline(false);
    await expectSynced(page);
    const tablet = await newDevice();
    await signIn(tablet, account);
    await openTab(tablet, 'Log');
    await expect(byId(tablet, 'entry')).toHaveText([/25 min.*On the plane/]);
});

test('tapping Save twice makes one entry', async ({ page }) => {
    await signIn(page, await createAccount());
    await openTab(page, 'Log');
    await button(page, 'Log practice').click();
    await button(page, 'Save').evaluate((save: HTMLElement) => {
        save.click();
        save.click();
    });
    await expect(byId(page, 'entry')).toHaveCount(1);
    await expectSynced(page);
    await expect(byId(page, 'entry')).toHaveCount(1);
});

test('a second tab takes over, and neither loses an entry', async ({ page, context }) => {
    await signIn(page, await createAccount());
    await awaitOfflineCopy(page);
    await context.setOffline(true);
    await logPractice(page, 5);
    const second = await context.newPage();
    await second.goto('/app/');
    await logPractice(second, 7);
    await button(page, 'Use it here').click();
    await expect(page.getByRole('progressbar', { name: '12 of 20 minutes today' })).toBeVisible();
    await expect(text(second, 'Your log is open in another tab')).toBeVisible();
});

test.describe('dates', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('travelling from New York to Los Angeles moves no entry, and the streak stays 2', async ({
        page,
        newDevice,
    }) => {
        const account = await createAccount({
            entries: [anEntry({ date: '2026-07-28' }), anEntry({ date: '2026-07-29' })],
        });
        const travelled = await newDevice({ timezoneId: 'America/Los_Angeles' });
        for (const [device, days] of [
            [page, [/Yesterday/, /Jul 28/]],
            [travelled, [/Today/, /Yesterday/]],
        ] as const) {
            await device.clock.install({ time: '2026-07-30T05:00:00Z' });
            await signIn(device, account);
            await expect(byId(device, 'streak')).toHaveText('2');
            await openTab(device, 'Log');
            await expect(byId(device, 'day')).toHaveText(days);
        }
        await expectSynced(travelled);
        const { entries, profile } = await account.call('POST', '/sync', { since: 0 });
        expect(entries.map(({ date }) => date)).toEqual(['2026-07-28', '2026-07-29']);
        expect(profile.timeZone).toBe('America/Los_Angeles');
    });

    test('a form dated 3 March and saved at 00:05 on the 4th stays on 3 March', async ({ page }) => {
        const account = await createAccount();
        await page.clock.install({ time: '2026-03-03T23:55:00-05:00' });
        await signIn(page, account);
        await button(page, 'Log practice').click();
        await expect(button(page, /^Date: Tue, Mar 3/)).toBeVisible();
        await page.clock.fastForward('10:00');
        await expect(button(page, /^Date: Tue, Mar 3/)).toBeVisible();
        await saveForm(page);
        await expect(page.getByRole('progressbar', { name: '0 of 20 minutes today' })).toBeVisible();
        await expectSynced(page);
        expect((await account.call('POST', '/sync', { since: 0 })).entries).toMatchObject([{ date: '2026-03-03' }]);
    });
});
