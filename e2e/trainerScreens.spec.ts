import { randomUUID } from 'node:crypto';

import { createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, inspectScreen, openTab, signIn, test, text } from './support/app';
import { openExercise, play, watchAudio } from './support/trainer';
import { CATALOGUE } from '../src/domain/catalogue';
import { DAY_MS } from '../src/domain/dates/calendar';

test.beforeEach(({ page }) => watchAudio(page));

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
