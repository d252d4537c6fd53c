import { anEntry, createAccount } from './support/accounts';
import { button, byId, choose, expect, expectSynced, inspectScreen, openTab, signIn, test } from './support/app';
import { addDays } from '../src/domain/dates/calendar';

const MONDAY = '2026-02-02';

test('six days a week keep a week streak through a break, and every device starts the week alike', async ({
    newDevice,
}) => {
    const dates = [0, 1, 2, 4].flatMap((week) => [0, 1, 2, 3, 4, 5].map((day) => addDays(MONDAY, week * 7 + day)));
    const account = await createAccount({ entries: [...dates, '2026-03-09'].map((date) => anEntry({ date })) });
    const [page, american] = [await newDevice({ locale: 'en-GB' }), await newDevice({ locale: 'en-US' })];
    await page.clock.install({ time: new Date('2026-03-10T12:00') });
    await signIn(page, account);
    await openTab(page, 'Log');
    await openTab(page, 'Stats');
    await expect(byId(page, 'stats-week-streak')).toHaveText('1');

    await button(page, 'Change the goal or mark a break').click();
    await page.getByRole('switch', { name: /^23 Feb – 1 Mar/ }).click();
    await choose(page, '1 day a week');
    await expect(page.getByRole('switch', { name: /^This week/ })).toContainText('Goal met: 1 day');
    await inspectScreen(page, 'week-sheet');
    await button(page, 'Done').click();
    await expect(byId(page, 'stats-week-streak')).toHaveText('5');
    await expect(page.getByRole('img', { name: '23 Feb – 1 Mar: Break' })).toBeVisible();
    await inspectScreen(page, 'stats-week-goal');
    await expectSynced(page);

    await signIn(american, account);
    await openTab(american, 'Settings');
    await inspectScreen(american, 'settings-week');
    await button(american, /^Week starts on Monday/).click();
    await inspectScreen(american, 'settings-first-weekday');
    await choose(american, 'Saturday');
    await openTab(american, 'Log');
    await openTab(american, 'Calendar');
    await expect(byId(american, 'weekday').first()).toHaveText('Sat');
});
