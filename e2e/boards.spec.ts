import { randomUUID } from 'node:crypto';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, inspectScreen, openTab, signIn, test, text } from './support/app';
import { startServer } from './support/server';

// Boards span all accounts, so these tests have a server to themselves.
const withOwnServer = test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    baseURL: async ({}, provide) => {
        const server = await startServer();
        await provide(server.origin);
        await server.stop();
    },
});

async function openBoards(page, account) {
    await signIn(page, account);
    await openTab(page, 'Groups');
    await button(page, /^Boards/).click();
}

withOwnServer('the Drum Points boards show rank, first name and points', async ({ page, baseURL }) => {
    const young = async (firstName, minutes) => {
        const account = await createAccount({ origin: baseURL, firstName, age: 12, drumPointsEnabled: true });
        const run = { id: randomUUID(), exerciseId: 'single-stroke-roll', bpm: 60, at: Date.now() };
        await account.upload([{ ...run, seconds: minutes * 60 }], 'attempts');
        return account;
    };
    await young('Ava Smith', 9);
    await young('Maximiliana-Josephine-Featherb', 9);
    await openBoards(page, await young('Mia', 3));
    await expect(byId(page, 'place')).toHaveText([/^1[\w-]+9$/, /^1[\w-]+9$/, '3Mia (you)3']);
    await expect(byId(page, 'my-rank')).toHaveText('3');
    await expect(text(page, /A point is a full minute in the Trainer, up to 600 a day/)).toBeVisible();
    await inspectScreen(page, 'boards-points');
    await openTab(page, 'All time');
    await expect(text(page, 'Drum Points of all time')).toBeVisible();
    await expect(byId(page, 'place')).toHaveCount(3);
});

withOwnServer(
    'the worldwide board is off by default, and switching off removes the user at once',
    async ({ page, baseURL }) => {
        const rival = await createAccount({ origin: baseURL, firstName: 'Ravi', entries: [anEntry()] });
        await rival.call('PATCH', '/profile', { worldwideOptIn: true, updatedAt: Date.now() });
        const entries = [0, 5, 40, 400].map((ago) => anEntry({ date: daysAgo(ago) }));
        await openBoards(page, await createAccount({ origin: baseURL, entries }));
        await expect(text(page, 'You are not on the worldwide leaderboard')).toBeVisible();
        await expect(page.getByRole('tab', { name: 'This year' })).toBeHidden();
        await inspectScreen(page, 'boards-off');

        const toggle = page.getByRole('switch', { name: /^Worldwide leaderboard/ });
        await button(page, 'Open Settings').click();
        await toggle.click();
        await openTab(page, 'Groups');
        await expect(text(page, 'Practice days, ages 26 to 40')).toBeVisible();
        await expect(byId(page, 'place')).toHaveText(['1Sam (you)2', '2Ravi1']);
        await expect(text(page, /from 30 days before signing up/)).toBeVisible();

        await openTab(page, 'Settings');
        await toggle.click();
        await expect
            .poll(async () => (await rival.call('GET', '/boards/worldwide')).rows)
            .toMatchObject([{ rank: 1, firstName: 'Ravi' }]);
        await openTab(page, 'Groups');
        await expect(text(page, 'You are not on the worldwide leaderboard')).toBeVisible();
    },
);
