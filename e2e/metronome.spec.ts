import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { button, byId, expect, signIn, test, text } from './support/app';
import { openExercise, play, watchAudio } from './support/trainer';

test.beforeEach(({ page }) => watchAudio(page));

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
