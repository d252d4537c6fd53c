import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    expect,
    expectSynced,
    field,
    inspectScreen,
    logPractice,
    openTab,
    pickDay,
    saveForm,
    signIn,
    syncNow,
    test,
    text,
} from './support/app';

test('a usual practice takes two taps, with the minutes last used', async ({ page }) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await page.getByRole('radio', { name: '45 min' }).click();
    await saveForm(page);
    await button(page, 'Log practice').click();
    await saveForm(page);
    await expect(page.getByRole('progressbar', { name: '90 of 20 minutes today' })).toBeVisible();
});

test('a linked exercise shows its last note, and Repeat starts a new entry from an old one', async ({ page }) => {
    const entries = [anEntry({ date: daysAgo(3), minutes: 35, note: 'Stopped at 90 BPM', exerciseIds: ['flam-tap'] })];
    await signIn(page, await createAccount({ entries }));
    await button(page, 'Log practice').click();
    await button(page, 'Link an exercise').click();
    await expect(page.getByRole('checkbox').first()).toContainText('Flam Tap');
    await field(page, 'Search exercises').fill('TAP flam');
    await page.getByRole('checkbox', { name: 'Flam Tap', exact: true }).click();
    await button(page, 'Done').click();
    await expect(text(page, 'Stopped at 90 BPM')).toBeVisible();
    await button(page, 'Back').click();

    await openTab(page, 'Log');
    await byId(page, 'entry').click();
    await button(page, 'Repeat').click();
    await expect(button(page, 'Date: Today')).toBeVisible();
    await saveForm(page);
    await expect(byId(page, 'entry')).toHaveText([/35 min.*Flam Tap$/, /35 min.*Flam Tap.*Stopped/]);
});

test('a draft survives leaving the screen and a restart, until it is saved or dropped', async ({ page }) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await field(page, 'Note').fill('Half a thought');
    await button(page, 'Back').click();
    await button(page, 'Log practice').click();
    await expect(field(page, 'Note')).toHaveValue('Half a thought');
    await page.reload();
    await expect(field(page, 'Note')).toHaveValue('Half a thought');
    await inspectScreen(page, 'draft');
    await button(page, 'Start over').click();
    await expect(field(page, 'Note')).toHaveValue('');
    await field(page, 'Note').fill('A whole thought');
    await saveForm(page);
    await button(page, 'Log practice').click();
    await expect(field(page, 'Note')).toHaveValue('');
});

test('an entry can be edited, deleted and brought back with Undo', async ({ page }) => {
    await signIn(page, await createAccount({ entries: [anEntry({ note: 'Rolls' })] }));
    await openTab(page, 'Log');
    await byId(page, 'entry').click();
    await field(page, 'Minutes').fill('18');
    await saveForm(page);
    await byId(page, 'entry').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'No practice yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(byId(page, 'entry')).toHaveText([/18 min.*Rolls/]);
});

test('the note and Save stay in view when a keyboard takes half the screen', async ({ page }) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await field(page, 'Note').focus();
    await page.setViewportSize({ width: 390, height: 400 });
    await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('after a conflict the owner sees the other text and can restore it', async ({ page, context, newDevice }) => {
    const account = await createAccount({ entries: [anEntry({ note: 'First' })] });
    const tablet = await newDevice();
    for (const [device, note] of [
        [page, 'From the phone'],
        [tablet, 'From the tablet'],
    ] as const) {
        await signIn(device, account);
        if (device === page) await context.setOffline(true);
        await openTab(device, 'Log');
        await byId(device, 'entry').click();
        await field(device, 'Note').fill(note);
        await saveForm(device);
    }
    await expectSynced(tablet);
    await context.setOffline(false);
    await expect(byId(page, 'entry')).toHaveText([/From the tablet.*Two versions of the note/]);
    await byId(page, 'entry').click();
    await button(page, 'Use this text').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'conflict');
    await button(page, 'Use this text').click();
    await saveForm(page);
    await expectSynced(page);
    await syncNow(tablet);
    await expect(byId(tablet, 'entry')).toHaveText([/From the phone$/]);
});

test('an entry that the server refuses is marked, and can be found and fixed', async ({ page }) => {
    await page.clock.install({ time: Date.now() + 5 * 86_400_000 });
    await signIn(page, await createAccount({ entries: [anEntry()] }));
    await logPractice(page, 8);
    await page.clock.setSystemTime(Date.now());
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await button(page, 'Show').click();
    await expect(byId(page, 'entry')).toHaveText([/8 min.*Needs a fix/]);
    await inspectScreen(page, 'refused');
    await byId(page, 'entry').click();
    await expect(page.getByRole('alert')).toContainText('Choose today or an earlier day.');
    await button(page, /^Date:/).click();
    await pickDay(page, daysAgo(0), daysAgo(-5));
    await saveForm(page);
    await expectSynced(page);
});
