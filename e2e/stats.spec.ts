import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, inspectScreen, logPractice, openTab, signIn, test, text } from './support/app';
import { CATALOGUE } from '../src/domain/catalogue';
import { generateHistory } from '../tests/support/history';

const bars = (page: Page) => page.getByRole('radiogroup').getByRole('radio');
const filledBars = (page: Page) => page.getByRole('radio', { name: /on \d+ days?$/ });

async function openStats(page: Page): Promise<void> {
    await openTab(page, 'Log');
    await openTab(page, 'Stats');
}

/** Signs in on `today` with the given [date, minutes, exercise ids] entries. */
async function signInOn(page: Page, today: string, rows): Promise<void> {
    const entries = rows.map(([date, minutes, exerciseIds = []]) => anEntry({ date, minutes, exerciseIds }));
    const account = await createAccount({ entries });
    await page.clock.install({ time: new Date(`${today}T12:00`) });
    await signIn(page, account);
}

test('a first practice turns the empty view into charts', async ({ page }) => {
    await signIn(page, await createAccount());
    await openStats(page);
    await expect(text(page, 'Your stats start with your first practice')).toBeVisible();
    await inspectScreen(page, 'stats-empty');
    await logPractice(page, 15);
    await expect(byId(page, 'period-minutes')).toHaveText('15 min');
    await expect(bars(page)).toHaveCount(12);
    await expect(text(page, 'A good start: 15 min so far this week.')).toBeVisible();
    await inspectScreen(page, 'stats-first');
    await button(page, /^Longest streak/).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'stats-first-foot');
});

test('a week that spans New Year is one bar', async ({ page }) => {
    // These dates fall on the same weekdays as 31 December 2026 and 1 January 2027, and are past on any machine.
    await signInOn(page, '2021-01-01', [
        ['2020-12-31', 10],
        ['2021-01-01', 10],
    ]);
    await expect(byId(page, 'streak')).toHaveText('2');
    await openStats(page);
    await expect(filledBars(page)).toHaveAccessibleName('Dec 27 – Jan 2: 20 min on 2 days');
    await expect(byId(page, 'year-practice')).toHaveText('10 min on 1 day');
    await button(page, 'Previous year').click();
    await expect(button(page, 'December 2020: 10 min on 1 day')).toBeVisible();
    await expect(button(page, 'Previous year')).toBeDisabled();
});

for (const { locale, weekday, expected } of [
    {
        locale: 'en-GB',
        weekday: 'Mon',
        expected: ['23 Feb – 1 Mar: 10 min on 1 day', '2 Mar – 8 Mar: 20 min on 1 day'],
    },
    { locale: 'en-US', weekday: 'Sun', expected: ['Mar 1 – Mar 7: 30 min on 2 days'] },
]) {
    test(`weeks start on ${weekday} in ${locale}, in the bars and in the calendar`, async ({ newDevice }) => {
        const page = await newDevice({ locale });
        await signInOn(page, '2026-03-02', [
            ['2026-03-01', 10],
            ['2026-03-02', 20],
        ]);
        await openStats(page);
        await expect(filledBars(page)).toHaveCount(expected.length);
        for (const name of expected) await expect(page.getByRole('radio', { name })).toBeVisible();

        await button(page, /^March 2026/).click();
        await expect(byId(page, 'weekday').first()).toHaveText(weekday);
        const sunday = await page.getByRole('radio', { name: /10 min$/ }).boundingBox();
        const monday = await page.getByRole('radio', { name: /20 min$/ }).boundingBox();
        expect(sunday!.y === monday!.y).toBe(expected.length === 1);
    });
}

test('values can be read by tap and by keyboard, and a best leads to its day', async ({ page }) => {
    const [first, second] = CATALOGUE;
    await signInOn(page, '2026-03-10', [
        ['2025-11-20', 200, [second.id]],
        ['2026-03-02', 30, [first.id, second.id]],
        ['2026-03-06', 120],
        ['2026-03-09', 45, [first.id]],
    ]);
    await openStats(page);
    await expect(text(page, 'You are 15 min ahead of this point last week.')).toBeVisible();
    await expect(byId(page, 'period-goal')).toHaveText('Goal 2 h 20 min');
    await bars(page).nth(10).click();
    await expect(byId(page, 'period-minutes')).toHaveText('2 h 30 min');
    await expect(byId(page, 'period-days')).toHaveText('2 days practised');
    await expect(byId(page, 'period-goal')).toHaveText('Goal of 2 h 20 min met');
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(byId(page, 'period-name')).toHaveText('Feb 22 – Feb 28');
    await button(page, 'Later week').click();
    await expect(byId(page, 'period-name')).toHaveText('Last week');

    await openTab(page, 'Months');
    await expect(bars(page)).toHaveCount(12);
    await expect(page.getByRole('img', { name: 'Last 12 months: 6 h 35 min on 4 days' })).toBeVisible();

    await expect(byId(page, 'exercise-minutes')).toContainText([`${first.name}1 h 15 min`, `${second.name}30 min`]);
    await expect(text(page, 'Without a piece or exercise: 2 h')).toBeVisible();
    await openTab(page, 'All time');
    await expect(byId(page, 'exercise-minutes').first()).toContainText(`${second.name}3 h 50 min`);

    await button(page, /^Best day/).click();
    await expect(page).toHaveURL(/view=calendar&day=2025-11-20/);
    await expect(page.getByRole('radio', { name: /November 20, 2025/ })).toBeChecked();
});

test('the stats of a long log are accessible', async ({ page }) => {
    const entries = generateHistory({ entries: 900, days: 750, today: daysAgo(0) });
    await signIn(page, await createAccount({ entries }));
    await openStats(page);
    await inspectScreen(page, 'stats-weeks');
    await openTab(page, 'Months');
    await bars(page).nth(7).click();
    await inspectScreen(page, 'stats-months');
    await button(page, 'Previous year').click();
    await button(page, /^December/).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'stats-year');
    await openTab(page, 'All time');
    await button(page, /^Longest streak/).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'stats-foot');
    await button(page, /^Show \d+ more/).click();
    await expect(byId(page, 'exercise-minutes')).toHaveCount(CATALOGUE.length);
});
