import { randomUUID } from 'node:crypto';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    expect,
    field,
    inspectScreen,
    openTab,
    pickDay,
    saveForm,
    signIn,
    test,
    text,
} from './support/app';
import { accountWithSongs } from './support/songs';
import { generateHistory } from '../tests/support/history';

const entries = () => [
    anEntry({ date: daysAgo(1), minutes: 25, note: 'Flams für Jörg', source: 'timer' }),
    anEntry({ date: daysAgo(2), minutes: 10, exerciseIds: ['flam-tap'] }),
    anEntry({ date: daysAgo(40), minutes: 40, note: 'Brushes', exerciseIds: ['flam-tap'] }),
    anEntry({ date: daysAgo(41), minutes: 5, note: 'Bossa' }),
];

test('search ignores case and accents, highlights matches and totals them', async ({ page }) => {
    await signIn(page, await createAccount({ entries: entries() }));
    await openTab(page, 'Log');
    await expect(byId(page, 'day').first()).toHaveText(/Yesterday.*Goal met25 min/);
    const search = field(page, 'Search your log');
    await search.pressSequentially('JORG');
    await expect(byId(page, 'found')).toHaveText(['Jörg']);
    await search.fill('flam');
    await expect(byId(page, 'match-total')).toHaveText('3 entries · 1 h 15 min');
    await search.fill('.*');
    await expect(text(page, 'Nothing matches')).toBeVisible();
    await button(page, 'Clear').click();
    await expect(byId(page, 'entry')).toHaveCount(4);
});

test('filters narrow the log by source, exercise and dates', async ({ page }) => {
    await signIn(page, await createAccount({ entries: entries() }));
    await openTab(page, 'Log');
    await button(page, 'Filters').click();
    await page.getByRole('radio', { name: 'By hand' }).click();
    await expect(byId(page, 'match-total')).toHaveText('3 entries · 55 min');
    await button(page, /^Exercise or piece:/).click();
    await page.getByRole('radio', { name: /^Flam Tap/ }).click();
    await expect(byId(page, 'match-total')).toHaveText('2 entries · 50 min');
    await button(page, /^To:/).click();
    await pickDay(page, daysAgo(40));
    await expect(byId(page, 'match-total')).toHaveText('1 entry · 40 min');
    await button(page, /^From:/).click();
    await pickDay(page, daysAgo(2));
    await expect(page.getByRole('alert')).toHaveText('This is before the first date.');
});

test('filters and the search outlast a change of view, and each filter clears alone', async ({ page }) => {
    await signIn(page, await accountWithSongs());
    await openTab(page, 'Log');
    await expect(text(page, /The end\.$/)).toBeInViewport({ ratio: 1 });
    await inspectScreen(page, 'log-pieces');
    await button(page, 'Filters').click();
    await page.getByRole('radio', { name: 'By hand' }).click();
    await button(page, /^Exercise or piece:/).click();
    await page.getByRole('radio', { name: /^Rosanna/ }).click();
    await expect(byId(page, 'match-total')).toHaveText('2 entries · 32 min');
    await field(page, 'Search your log').fill('hihat stick-control');
    await expect(byId(page, 'found')).toHaveText(['Stick Control', 'hi hat']);

    await openTab(page, 'Calendar');
    await openTab(page, 'Entries');
    await expect(byId(page, 'day')).toHaveText(['Yesterday20 min']);
    await inspectScreen(page, 'log-filtered');
    await button(page, 'Clear the filter Rosanna').click();
    await expect(byId(page, 'day')).toHaveText(['Yesterday45 min']);
    await expect(button(page, 'Clear the filter By hand')).toBeVisible();
});

test('a day’s trainer runs on one exercise fold into one card with their tempos', async ({ page }) => {
    const exerciseId = 'single-stroke-roll';
    const run = (bpm?: number) =>
        anEntry({
            minutes: 2,
            source: 'trainer',
            exerciseIds: [exerciseId],
            parts: bpm ? [{ exerciseId, bpm }] : undefined,
        });
    const withoutParts = run();
    const account = await createAccount({ entries: [run(80), run(100), run(80), withoutParts] });
    const { createdAt: at, date } = withoutParts;
    const attempt = { id: randomUUID(), exerciseId, bpm: 60, rating: 'ok', seconds: 120, at, date, updatedAt: at };
    await account.upload([attempt], 'attempts');
    await signIn(page, account);
    await openTab(page, 'Log');
    await expect(byId(page, 'runs')).toHaveText([/^Single Stroke Roll60 · 80 · 100 BPM8 min.*4 trainer runs/]);
    await expect(byId(page, 'entry')).toHaveCount(0);
    await byId(page, 'runs').click();
    await expect(byId(page, 'entry')).toHaveCount(4);
    await inspectScreen(page, 'log-runs');
});

test('tapping a day in the calendar shows its entries, or fills it in', async ({ page }) => {
    await signIn(page, await createAccount({ entries: entries() }));
    await openTab(page, 'Log');
    await openTab(page, 'Calendar');
    await pickDay(page, daysAgo(40));
    await expect(byId(page, 'entry')).toHaveText([/Brushes/]);
    await pickDay(page, daysAgo(39), daysAgo(40));
    await button(page, 'Add practice for this day').click();
    await field(page, 'Minutes').fill('33');
    await saveForm(page);
    await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/33 min$/);
    await expect(byId(page, 'entry')).toHaveText([/33 min/]);
});

test('a long log draws only the rows near the screen, and scrolls to its end', async ({ page }) => {
    const history = [
        anEntry({ date: daysAgo(500), note: 'The very first' }),
        ...generateHistory({ entries: 300, days: 150, today: daysAgo(0) }),
    ];
    await signIn(page, await createAccount({ entries: history }));
    await openTab(page, 'Log');
    await page.mouse.move(150, 500);
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(text(page, 'The very first')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50], timeout: 90_000 });
    expect(await byId(page, 'entry').count()).toBeLessThan(100);
});
