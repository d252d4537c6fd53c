import type { Page } from '@playwright/test';

import { button, expect, openTab } from './app';

/** Lets a test see the page's audio, and move its clock, which `page.clock` does not reach. Call it before loading. */
export async function watchAudio(page: Page): Promise<void> {
    await page.addInitScript(() => {
        const audio = {
            contexts: [] as AudioContext[],
            sources: [] as AudioBufferSourceNode[],
            skipped: 0,
            sounds: [],
        };
        Object.assign(window, { audio });
        const realTime = Object.getOwnPropertyDescriptor(BaseAudioContext.prototype, 'currentTime')!.get!;
        Object.defineProperty(AudioContext.prototype, 'currentTime', {
            get() {
                return realTime.call(this) + audio.skipped;
            },
        });
        const { start } = AudioBufferSourceNode.prototype;
        AudioBufferSourceNode.prototype.start = function (when = 0) {
            audio.contexts.push(this.context as AudioContext);
            audio.sources.push(this);
            start.call(this, Math.max(0, when - audio.skipped));
        };
        HTMLMediaElement.prototype.play = async function () {
            (audio.sounds as string[]).push(this.src);
        };
    });
}

export const audioStates = (page: Page): Promise<string[]> => page.evaluate('audio.contexts.map((c) => c.state)');
export const soundsPlayed = (page: Page): Promise<string[]> => page.evaluate('audio.sounds');

export async function openExercise(page: Page, name = 'Single Stroke Roll'): Promise<void> {
    await openTab(page, 'Trainer');
    await button(page, new RegExp(`^${name} \\d`)).click();
}

/** Starts the metronome, and leaves it playing with a little over `seconds` gone. */
export async function play(page: Page, seconds: number): Promise<void> {
    await button(page, 'Start').click();
    await expect.poll(async () => (await audioStates(page)).at(-1)).toBe('running');
    await page.evaluate(`audio.skipped += ${seconds}`);
    await expect(page.getByRole('main').getByRole('timer')).toHaveText(
        new RegExp(`^(?!0:00)${Math.floor(seconds / 60)}:`),
    );
}

export async function playAndRate(page: Page, seconds: number, answer: string): Promise<void> {
    await play(page, seconds);
    await button(page, 'Stop').click();
    await button(page, answer).click();
}
