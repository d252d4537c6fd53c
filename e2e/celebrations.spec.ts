import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    expect,
    expectSynced,
    field,
    logPractice,
    openTab,
    saveForm,
    signIn,
    syncNow,
    test,
} from './support/app';
import { audioStates, openExercise, playAndRate, watchAudio } from './support/trainer';

const celebration = (page: Page) => page.getByTestId('celebration');

/** Waits longer than a celebration takes to appear, and less than it stays. */
async function expectNoCelebration(page: Page): Promise<void> {
    await page.waitForTimeout(1200);
    expect(await celebration(page).count()).toBe(0);
}

async function expectTimeline(page: Page, names: string[]): Promise<void> {
    await openTab(page, 'Home');
    await byId(page, 'milestones-panel').click();
    await openTab(page, 'Timeline');
    await expect(byId(page, 'timeline-row')).toContainText(names);
    await expect(byId(page, 'timeline-row')).toHaveCount(names.length);
    await button(page, 'Back').click();
}

async function openFirstEntry(page: Page): Promise<void> {
    await openTab(page, 'Log');
    await byId(page, 'entry').first().click();
}

test('a milestone is celebrated once: not after a reload, on a second device, or when re-added', async ({
    page,
    newDevice,
}) => {
    const account = await createAccount();
    const second = await newDevice();
    await signIn(second, account);
    await signIn(page, account);
    await logPractice(page, 60);
    await expect(celebration(page)).toContainText('First hour');
    await expect(celebration(page)).toContainText('First goal day · Daily goal reached · Streak started');
    await expect(celebration(page)).toBeHidden();

    await page.reload();
    await expect(byId(page, 'milestones-panel')).toContainText('Latest milestone');
    await expectNoCelebration(page);

    await expectSynced(page);
    await syncNow(second);
    await expect(byId(second, 'milestones-panel')).toContainText('Latest milestone');
    await expectNoCelebration(second);

    await openFirstEntry(page);
    await button(page, /^Delete/).click();
    await openTab(page, 'Home');
    await expect(byId(page, 'milestones-panel')).toContainText('Your first milestones');
    await logPractice(page, 60);
    await expect(byId(page, 'milestones-panel')).toContainText('Latest milestone');
    await expectNoCelebration(page);
});

test('correcting 600 minutes to 60 withdraws the false milestones on both devices', async ({ page, newDevice }) => {
    const account = await createAccount({ entries: [anEntry({ minutes: 600 })] });
    const second = await newDevice();
    await signIn(second, account);
    await expectTimeline(second, ['10 hours', '5 hours', 'First goal day', 'First hour']);

    await signIn(page, account);
    await openFirstEntry(page);
    await field(page, 'Minutes').fill('60');
    await saveForm(page);
    await expectTimeline(page, ['First goal day', 'First hour']);
    await expectSynced(page);
    await syncNow(second);
    await expectTimeline(second, ['First goal day', 'First hour']);
});

test("raising the goal takes no milestone away, today's included", async ({ page, newDevice }) => {
    const entries = Array.from({ length: 7 }, (_, days) => anEntry({ date: daysAgo(days), minutes: 20 }));
    const account = await createAccount({ entries });
    await signIn(page, account);
    await openTab(page, 'Settings');
    await button(page, /Daily goal/).click();
    await field(page, 'Daily goal in minutes').fill('90');
    await saveForm(page);

    const earned = ['7 goal days', '7-day streak', 'First hour', '3-day streak', 'First goal day'];
    await expectTimeline(page, earned);
    await expectSynced(page);
    const second = await newDevice();
    await signIn(second, account);
    await expect(second.getByLabel('20 of 20 minutes today')).toBeVisible();
    await openTab(second, 'Settings');
    await expect(button(second, /Daily goal/)).toContainText('1 h 30 min');
    await expectTimeline(second, earned);
});

test('a celebration is clear of the main button, respects reduced motion, and goes at a tap', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await signIn(page, await createAccount());
    await logPractice(page, 25);
    await expect(celebration(page)).toBeInViewport({ ratio: 1 });
    if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/celebration.png` });
    const layout = await celebration(page).evaluate((card) => ({
        bottom: card.getBoundingClientRect().bottom,
        announced: card.closest('[aria-live=polite]') !== null,
        drawnParts: [...card.querySelectorAll('[data-testid^=animation] > *')].filter(
            (part) => getComputedStyle(part).opacity !== '0',
        ).length,
    }));
    // With reduced motion there is only the badge, and no confetti.
    expect(layout).toMatchObject({ announced: true, drawnParts: 1 });
    expect(layout.bottom).toBeLessThan((await button(page, 'Log practice').boundingBox())!.y);
    // "Saved" would lie over the ring and the streak.
    const savedInSight = await page
        .getByText('Saved', { exact: true })
        .evaluateAll((toasts) => toasts.some((toast) => toast.checkVisibility({ opacityProperty: true })));
    expect(savedInSight).toBe(false);
    await celebration(page).click();
    await expect(celebration(page)).toBeHidden({ timeout: 2500 });
});

test('a milestone that comes from lowering the goal is celebrated', async ({ page }) => {
    await signIn(page, await createAccount({ entries: [anEntry({ minutes: 10 })] }));
    await openTab(page, 'Settings');
    await button(page, /Daily goal/).click();
    await field(page, 'Daily goal in minutes').fill('10');
    await saveForm(page);
    await expect(celebration(page)).toContainText('First goal day');
});

test('on the Exercise screen the card is clear of Start and the tempo, and a tap on it starts nothing', async ({
    page,
}) => {
    await watchAudio(page);
    await page.setViewportSize({ width: 320, height: 640 });
    await signIn(page, await createAccount());
    await openExercise(page);
    await playAndRate(page, 90, 'OK');
    await expect(celebration(page)).toBeInViewport({ ratio: 1 });
    if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/celebration-trainer.png` });
    const card = (await celebration(page).boundingBox())!;
    expect(card.y + card.height).toBeLessThan((await button(page, 'Start').boundingBox())!.y - 100);
    await celebration(page).click();
    await expect(celebration(page)).toBeHidden({ timeout: 2500 });
    expect(await audioStates(page)).not.toContain('running');
});
