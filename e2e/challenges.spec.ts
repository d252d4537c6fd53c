import { randomUUID } from 'node:crypto';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, field, inspectScreen, logPractice, openTab, signIn, test, text } from './support/app';

const day = (page, name) => page.getByRole('img', { name, exact: true });
const aChallenge = (terms) => ({ id: randomUUID(), minutesPerDay: 10, updatedAt: Date.now(), ...terms });

test('acceptance 10: 3 minutes today checks day 1 of a 7-day challenge, which stays active', async ({
    page,
    context,
}) => {
    const account = await createAccount();
    await signIn(page, account);
    await context.setOffline(true);
    await button(page, /^Set yourself a challenge/).click();
    await inspectScreen(page, 'challenges-empty');
    await button(page, 'New challenge').click();
    await field(page, 'Minutes a day').fill('121');
    await field(page, 'Number of days').fill('0');
    await button(page, 'Start challenge').click();
    await expect(text(page, 'Enter whole minutes from 1 to 120.')).toBeVisible();
    await expect(text(page, 'Enter a number of days from 1 to 90.')).toBeVisible();
    await inspectScreen(page, 'challenge-form');
    await field(page, 'Minutes a day').fill('3');
    await field(page, 'Number of days').fill('7');
    await button(page, 'Start challenge').dblclick();
    await expect(day(page, 'Day 1: to do')).toBeVisible();

    await button(page, 'Back').click();
    await logPractice(page, 3);
    await button(page, /^3 min a day for 7 days.*1 of 7 days · Today is done/s).click();
    await expect(byId(page, 'challenge-active')).toHaveCount(1);
    await expect(day(page, 'Day 1: done')).toBeVisible();
    await expect(day(page, 'Day 2: to do')).toBeVisible();

    await context.setOffline(false);
    await expect
        .poll(async () => (await account.call('POST', '/sync', { since: 0 })).challenges)
        .toMatchObject([{ minutesPerDay: 3, days: 7, startDate: daysAgo(0) }]);
});

test('challenges are listed by status, a filled-in day undoes a failure, and cancelling asks first', async ({
    page,
}) => {
    const account = await createAccount({ entries: [0, 2, 3].map((ago) => anEntry({ date: daysAgo(ago) })) });
    await account.upload(
        [aChallenge({ days: 2, startDate: daysAgo(3) }), aChallenge({ days: 30, startDate: daysAgo(3) })],
        'challenges',
    );
    await signIn(page, account);
    await expect(text(page, '3 of 30 days · Failed')).toBeVisible();
    await button(page, /2 of 2 days · Completed/).click();
    await expect(byId(page, 'challenge-completed')).toContainText('2 of 2 days');
    await openTab(page, 'Failed');
    await expect(day(page, 'Day 3: missed')).toBeVisible();
    await inspectScreen(page, 'challenges-failed');

    await button(page, 'New challenge').click();
    await button(page, /^Exercise \(optional\)/).click();
    await page.getByRole('radio').first().click();
    await button(page, 'Start challenge').click();
    await expect(byId(page, 'challenge-active')).toContainText('0 of 7 days10 min to go today');
    await button(page, 'Back').click();
    await logPractice(page, 10, { date: daysAgo(1) });
    const revived = button(page, /^10 min a day for 30 days.*4 of 30 days/s);
    await revived.scrollIntoViewIfNeeded();
    await inspectScreen(page, 'challenges-home');
    await revived.click();
    await inspectScreen(page, 'challenges-active');
    await button(page, 'Cancel challenge').last().click();
    await button(page, 'Yes, cancel it').click();
    await expect(byId(page, 'challenge-active')).toHaveCount(1);
    await openTab(page, 'Cancelled');
    await expect(byId(page, 'challenge-cancelled')).toContainText('30 days');
    await inspectScreen(page, 'challenges-cancelled');
});
