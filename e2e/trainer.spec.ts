import type { Page } from '@playwright/test';

import { createAccount, type TestAccount } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    byId,
    expect,
    inspectScreen,
    openTab,
    reloadAt,
    signIn,
    test,
    text,
} from './support/app';
import { audioStates, openExercise, play, playAndRate, watchAudio } from './support/trainer';
import { SESSION_ENDED } from '../src/domain/contract/apiError';

test.use({ serviceWorkers: 'allow' });

const rung = (page: Page, bpm: number) => page.getByRole('radio', { name: new RegExp(`^${bpm} BPM`) });
const onServer = (account: TestAccount) =>
    account.call<{ attempts: { rating: string | null }[]; entries: { minutes: number }[]; points: object }>(
        'POST',
        '/sync',
        { since: 0 },
    );

async function expectOneEntry(page: Page, minutes: number): Promise<void> {
    await openTab(page, 'Log');
    await expect(byId(page, 'entry')).toHaveText([new RegExp(`(?=.*Single Stroke Roll)(.*\\D)?${minutes} min`)]);
}

test.beforeEach(({ page }) => watchAudio(page));

test('acceptance 5: 90 s at the first tempo rated OK unlocks rung 2 and logs 1 minute', async ({ page }) => {
    await signIn(page, await createAccount());
    await openExercise(page);
    await expect(rung(page, 80)).toBeDisabled();
    await playAndRate(page, 90, 'OK');
    await expect(text(page, 'Tempo unlocked')).toBeVisible();
    await expect(rung(page, 80)).toBeEnabled();
    await expect(rung(page, 100)).toBeDisabled();
    await expectOneEntry(page, 1);
});

test('the tempo stays until the drummer moves up, so Easy twice masters it', async ({ page }) => {
    const account = await createAccount();
    await signIn(page, account);
    await openExercise(page);
    await playAndRate(page, 70, 'Easy');
    await expect(byId(page, 'mastery')).toHaveText('Easy: 1 of 2');
    await expect.poll(async () => (await onServer(account)).attempts).toHaveLength(1);
    await page.reload();
    await expect(byId(page, 'tempo')).toHaveText('60 BPM');
    await inspectScreen(page, 'half-mastered');
    await playAndRate(page, 5, 'Easy');
    await expect(text(page, 'Tempo mastered')).toBeVisible();
    await expect(byId(page, 'mastery')).toHaveText('Mastered');
    await expect(rung(page, 60)).toContainText('Mastered');
    await button(page, 'Try 80 BPM').click();
    await expect(byId(page, 'tempo')).toHaveText('80 BPM');
    await expect(rung(page, 80)).toBeChecked();
});

test('a double tap on Stop gives no answer, and one on an answer starts no run', async ({ page }) => {
    const account = await createAccount();
    await signIn(page, account);
    await openExercise(page);
    await play(page, 70);
    await button(page, 'Stop').dblclick({ delay: 60 });
    await expect(text(page, 'How did it feel?')).toBeVisible();
    await button(page, 'OK').dblclick({ delay: 60 });
    await expect.poll(async () => (await onServer(account)).attempts).toMatchObject([{ rating: 'ok' }]);
    await expect(button(page, 'Start')).toBeVisible();
    expect(await audioStates(page)).toEqual(['closed']);
});

test('acceptance 6: at 14 with Drum Points on, 3 min 50 s earns 3 points', async ({ page }) => {
    const account = await createAccount({ age: 14, drumPointsEnabled: true });
    await signIn(page, account);
    await openExercise(page);
    await playAndRate(page, 230, 'Hard');
    await expect(text(page, 'You earned 3 Drum Points')).toBeVisible();
    await expect.poll(async () => (await onServer(account)).points).toMatchObject({ points: 3, allTimePoints: 3 });
    await openTab(page, 'Settings');
    await expect(text(page, '3 this year, 3 in all')).toBeVisible();
    await inspectScreen(page, 'settings-points');

    await page.getByRole('switch', { name: 'Drum Points' }).click();
    await openTab(page, 'Trainer');
    await playAndRate(page, 130, 'Hard');
    await expect.poll(async () => (await onServer(account)).attempts).toHaveLength(2);
    expect((await onServer(account)).points).toMatchObject({ allTimePoints: 3 });
});

test('two devices that play the same ten minutes earn them once', async ({ page, newDevice }) => {
    const account = await createAccount({ age: 14, drumPointsEnabled: true });
    const tablet = await newDevice();
    await watchAudio(tablet);
    const devices = [page, tablet];
    for (const device of devices) {
        await signIn(device, account);
        await openExercise(device);
    }
    await Promise.all(devices.map((device) => playAndRate(device, 600, 'Hard')));
    await expect.poll(async () => (await onServer(account)).attempts).toHaveLength(2);
    expect((await onServer(account)).points).toMatchObject({ allTimePoints: 10 });
});

test('acceptance 7: at 20 there is no Drum Points switch, and the trainer earns nothing', async ({ page }) => {
    const account = await createAccount({ age: 20 });
    await signIn(page, account);
    await openTab(page, 'Settings');
    await expect(page.getByRole('switch', { name: 'Worldwide leaderboard' })).not.toBeChecked();
    await expect(text(page, 'Drum Points')).toHaveCount(0);
    await openExercise(page);
    await playAndRate(page, 230, 'OK');
    await expect.poll(async () => (await onServer(account)).attempts).toHaveLength(1);
    expect((await onServer(account)).points).toMatchObject({ points: 0, allTimePoints: 0 });
});

test('leaving is silent and logs the minutes, and the question waits until it is answered or skipped', async ({
    page,
}) => {
    const account = await createAccount();
    await signIn(page, account);
    await openExercise(page);
    await play(page, 130);
    await expectOneEntry(page, 2);
    await openTab(page, 'Trainer');
    await expect(text(page, /You played for 2:1\d at 60 BPM/)).toBeVisible();
    await button(page, 'Skip').click();
    await play(page, 70);
    await button(page, 'Back').click();
    await expect.poll(() => audioStates(page)).toEqual(['closed', 'closed']);
    await expect.poll(async () => (await onServer(account)).entries).toHaveLength(2);

    await reloadAt(page, '/trainer');
    await button(page, /^Single Stroke Roll 60 BPM.*\sWaiting for your rating/).click();
    await button(page, 'OK').click();
    await expect(rung(page, 80)).toBeEnabled();
    const ratings = async () => (await onServer(account)).attempts.map(({ rating }) => rating);
    await expect.poll(ratings).toEqual([null, 'ok']);
});

test('a session that ends mid-run is silent, and the minutes are there at the next sign-in', async ({ page }) => {
    const account = await createAccount();
    await signIn(page, account);
    await openExercise(page);
    await play(page, 130);
    await page.route('**/sync', (route) => route.fulfill({ status: 401, json: { code: SESSION_ENDED, message: '' } }));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => audioStates(page)).toEqual(['closed']);
    await page.unroute('**/sync');
    await signIn(page, account);
    await expectOneEntry(page, 2);
});

test('offline, a run outlives the app being closed, once', async ({ page, context }) => {
    await signIn(page, await createAccount());
    await awaitOfflineCopy(page);
    await context.setOffline(true);
    await openExercise(page);
    await expect(page.getByAltText('Notation for Single Stroke Roll')).toHaveJSProperty('naturalWidth', 960);
    await play(page, 190);
    await expect(page.getByRole('timer')).toHaveText(/3:1[2-9]|3:[2-5]/);
    await page.reload();
    await expect(text(page, '3 min from your last Trainer run added to your log')).toBeVisible();
    await page.reload();
    await button(page, 'OK').click();
    await expect(rung(page, 80)).toBeEnabled();
    await expectOneEntry(page, 3);
});
