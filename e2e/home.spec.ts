import { randomUUID } from 'node:crypto';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, field, inspectScreen, openTab, saveForm, signIn, test, text } from './support/app';
import { accountWithSongs } from './support/songs';

/** A phone's status bar and home bar, less the 20 points by which its header is lower than a browser's. */
const SYSTEM_BARS = 47 + 34 - 20;

test('Home shows today, this week, Log practice and the active challenges without scrolling', async ({ page }) => {
    const account = await accountWithSongs();
    const terms = { exerciseId: null, days: 7, startDate: daysAgo(1), cancelled: false, updatedAt: Date.now() };
    await account.upload(
        [5, 10].map((minutesPerDay) => ({ ...terms, id: randomUUID(), minutesPerDay })),
        'challenges',
    );
    await signIn(page, account);
    await inspectScreen(page, 'home-full');
    await page.setViewportSize({ width: 390, height: 844 - SYSTEM_BARS });
    for (const part of [
        page.getByRole('progressbar', { name: '0 of 20 minutes today' }),
        byId(page, 'week-streak'),
        byId(page, 'this-week'),
        button(page, 'Log practice'),
        button(page, /^5 min/),
        button(page, /^10 min/),
    ])
        await expect(part).toBeInViewport({ ratio: 1 });
    await expect(byId(page, 'recent').filter({ hasText: 'Rosanna at 76' })).toHaveCount(1);
    await expect(text(page, /Ghost notes/)).toHaveCount(0);
});

test('the week’s goal is set from Home, and counts from this week', async ({ page }) => {
    const entries = [0, 7, 14].map((days) => anEntry({ date: daysAgo(days) }));
    await signIn(page, await createAccount({ entries }));
    await expect(byId(page, 'this-week')).toContainText('1 of 5 days');
    await expect(byId(page, 'week-streak')).toHaveText('0');
    await byId(page, 'this-week').click();
    await page.getByRole('radio', { name: '1 day a week' }).click();
    await button(page, 'Done').click();
    await expect(byId(page, 'this-week')).toContainText('Goal met: 1 day');
    await expect(byId(page, 'week-streak')).toHaveText('1');
    await inspectScreen(page, 'home-week');
});

test('a goal that was met stays met, in the ring and in words, when it is raised', async ({ page }) => {
    await signIn(page, await createAccount({ entries: [anEntry({ minutes: 46 })] }));
    await openTab(page, 'Settings');
    await button(page, /Daily goal/).click();
    await field(page, 'Daily goal in minutes').fill('60');
    await saveForm(page);

    await openTab(page, 'Home');
    await expect(page.getByRole('progressbar', { name: '46 of 20 minutes today' })).toContainText('Goal met');
    await expect(text(page, 'You reached your goal today.')).toBeVisible();
    await expect(text(page, 'more minutes')).toHaveCount(0);
});
