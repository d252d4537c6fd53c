import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, daysAgo, type TestAccount } from './support/accounts';
import { awaitOfflineCopy, button, byId, expect, inspectScreen, openTab, signIn, test, text } from './support/app';
import { audioStates, openExercise, play, playAndRate, watchAudio } from './support/trainer';
import { CATALOGUE } from '../src/domain/catalogue';
import { SESSION_ENDED } from '../src/domain/contract/apiError';
import { DAY_MS } from '../src/domain/dates/calendar';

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
    await signIn(page, await createAccount());
    await openExercise(page);
    await playAndRate(page, 70, 'Easy');
    await expect(byId(page, 'mastery')).toHaveText('Easy: 1 of 2');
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

    await page.reload();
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

test('the web metronome keeps time for ten minutes, and the pulse follows it', async ({ page }) => {
    const account = await createAccount();
    const passed = (bpm: number) => ({
        id: randomUUID(),
        exerciseId: 'single-stroke-roll',
        bpm,
        rating: 'ok',
        seconds: 60,
        at: Date.now(),
    });
    await account.upload([60, 80, 100].map(passed), 'attempts');
    await signIn(page, account);
    await openExercise(page);
    await button(page, 'Try 120 BPM').click();
    await play(page, 0);

    // The browser's own engine renders what the app is looping.
    const clicks = await page.evaluate(async () => {
        const { buffer, loop } = (window as unknown as { audio: { sources: AudioBufferSourceNode[] } }).audio
            .sources[0];
        const rate = buffer!.sampleRate;
        const context = new OfflineAudioContext(1, 600.4 * rate, rate);
        const source = new AudioBufferSourceNode(context, { buffer, loop });
        source.connect(context.destination);
        source.start();
        const samples = (await context.startRendering()).getChannelData(0);
        const found: { at: number; peak: number }[] = [];
        for (let i = 0; i < samples.length; i++) {
            if (Math.abs(samples[i]) < 0.05) continue;
            found.push({ at: i / rate, peak: Math.max(...samples.subarray(i, i + 400)) });
            i += Math.floor(rate / 10);
        }
        return found;
    });
    expect(clicks).toHaveLength(1201);
    expect(Math.max(...clicks.map(({ at }, beat) => Math.abs(at - clicks[0].at - beat / 2)))).toBeLessThan(0.001);
    expect(clicks.every(({ peak }, beat) => peak > clicks[1].peak * 1.1 === (beat % 4 === 0))).toBe(true);

    const litBeats = () =>
        byId(page, 'beat').evaluateAll((dots) =>
            dots.flatMap((dot, beat) => (dot.style.opacity === '1' ? [beat] : [])),
        );
    for (const beat of [0, 3]) await expect.poll(litBeats, { intervals: [70] }).toEqual([beat]);
    await page.evaluate('audio.contexts[0].suspend()');
    await expect(text(page, /The sound was interrupted/)).toBeVisible();
    await expect.poll(litBeats).toEqual([]);
});

for (const [reducedMotion, swells] of [
    ['no-preference', true],
    ['reduce', false],
] as const) {
    test(`the pulse lights up, and ${swells ? 'swells' : 'with reduced motion keeps its size'}`, async ({ page }) => {
        await page.emulateMedia({ reducedMotion });
        await signIn(page, await createAccount());
        await openExercise(page);
        await play(page, 0);
        // Watches the second dot from dark to lit and back.
        const largest = await byId(page, 'beat')
            .nth(1)
            .evaluate(async (dot) => {
                const nextFrame = () => new Promise(requestAnimationFrame);
                const scales = [];
                while (dot.style.opacity === '1') await nextFrame();
                while (dot.style.opacity !== '1') await nextFrame();
                while (dot.style.opacity === '1') {
                    scales.push(new DOMMatrix(dot.style.transform).a);
                    await nextFrame();
                }
                return Math.max(...scales);
            });
        expect(largest > 1).toBe(swells);
    });
}

test('Progress gives every attempt a dot of its own, and its axis a year', async ({ page }) => {
    const account = await createAccount();
    // Two practices of twenty runs, a year apart.
    const attempts = Array.from({ length: 40 }, (_, index) => ({
        id: randomUUID(),
        exerciseId: 'single-stroke-roll',
        bpm: index % 8 < 6 ? 60 : 80,
        rating: index % 5 === 0 ? 'hard' : 'easy',
        seconds: 70,
        at: Date.parse(index < 20 ? '2024-03-05T12:00Z' : '2025-03-05T12:00Z') + index * 90_000,
    }));
    await account.upload(attempts, 'attempts');
    await page.setViewportSize({ width: 320, height: 640 });
    await signIn(page, account);
    await openExercise(page);
    await openTab(page, 'Progress');
    await button(page, 'Earlier attempts').click();
    await expect(text(page, 'Attempts 9 to 24 of 40')).toBeVisible();
    const chart = page.getByRole('img', { name: /^16 rated attempts/ });
    await expect(chart).toContainText(/Mar 2024.*Mar 2025/);
    const dots = await chart.locator('circle').evaluateAll((all) => all.map((dot) => dot.getBoundingClientRect()));
    expect(dots).toHaveLength(16);
    expect(dots.filter((dot, index) => dot.left < dots[index - 1]?.right)).toEqual([]);
    await inspectScreen(page, 'progress-paged');
});

test('on the smallest phone, the whole sticking of every exercise is above the metronome', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, await createAccount());
    await openTab(page, 'Trainer');
    const hidden = [];
    for (const [index, { id }] of CATALOGUE.entries()) {
        await button(page, /BPM · Beginner/)
            .nth(index)
            .dispatchEvent('click');
        const sticking = (await page.getByRole('img', { name: /^Sticking/ }).boundingBox())!;
        const barTop = (await byId(page, 'tempo').boundingBox())!.y - 12;
        if (sticking.y + sticking.height > barTop) hidden.push([id, sticking.y + sticking.height - barTop]);
        await button(page, 'Back').dispatchEvent('click');
    }
    expect(hidden).toEqual([]);
});

test('the trainer screens are accessible in both themes', async ({ page }) => {
    const account = await createAccount();
    const tempos = [60, 60, 60, 80, 80, 60, 80, 100, 100];
    const ratings = ['hard', 'ok', 'easy', 'hard', 'ok', 'easy', 'easy', 'hard', 'hard'];
    const attempts = tempos.map((bpm, index) => ({
        id: randomUUID(),
        exerciseId: 'single-stroke-roll',
        bpm,
        rating: ratings[index],
        seconds: 75 + index * 9,
        at: Date.now() - (20 - index * 2) * DAY_MS,
        date: daysAgo(20 - index * 2),
    }));
    await account.upload(attempts, 'attempts');
    await signIn(page, account);
    await openTab(page, 'Trainer');
    await expect(button(page, /^Single Stroke Roll 100 BPM · Steady\sMastered at 60 BPM/)).toBeVisible();
    await inspectScreen(page, 'trainer');
    await openExercise(page);
    await inspectScreen(page, 'exercise');
    await openTab(page, 'Progress');
    await expect(page.getByRole('img', { name: /^9 rated attempts.*fastest 100 BPM/ })).toBeVisible();
    await inspectScreen(page, 'progress');

    await page.goto(`/app/trainer/${CATALOGUE.find(({ beatsPerBar }) => beatsPerBar === 7)!.id}`);
    await expect(text(page, 'In 7/8, each click is an eighth note.')).toBeVisible();
    await play(page, 5);
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(button(page, 'Stop')).toBeInViewport({ ratio: 1 });
    await inspectScreen(page, 'playing');
    await button(page, 'Stop').click();
    await inspectScreen(page, 'rating');
    await button(page, 'Skip').click();
    await openTab(page, 'Progress');
    await expect(text(page, 'No rated attempts yet')).toBeVisible();

    await page.goto('/app/trainer/triple-ratamacue');
    await expect(page.getByRole('img', { name: /^Sticking: right drag/ })).toBeVisible();
    await inspectScreen(page, 'graces');
    await page.goto('/app/trainer/no-such-exercise');
    await expect(text(page, 'There is nothing here any more')).toBeVisible();
});
