import type { Page } from '@playwright/test';

import { createAccount, daysAgo } from './support/accounts';
import { button, byId, expect, inspectScreen, openTab, signIn, test, text } from './support/app';
import { CATALOGUE } from '../src/domain/catalogue';
import { climbs } from '../tests/support/climbs';
import { generateHistory } from '../tests/support/history';

async function inspectViews(page: Page, name: string): Promise<void> {
    await byId(page, 'milestones-panel').scrollIntoViewIfNeeded();
    await inspectScreen(page, `${name}-home`);
    await byId(page, 'milestones-panel').click();
    await inspectScreen(page, `${name}-next`);
    await openTab(page, 'Collection');
    await inspectScreen(page, `${name}-collection`);
    await openTab(page, 'Timeline');
    await inspectScreen(page, `${name}-timeline`);
}

async function scrollTo(page: Page, words: string | RegExp): Promise<void> {
    await page.mouse.move(195, 500);
    await expect(async () => {
        await page.mouse.wheel(0, 400);
        await expect(text(page, words).first()).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
}

test('a new account sees its first targets, and how to earn one', async ({ page }) => {
    await signIn(page, await createAccount());
    await expect(byId(page, 'milestones-panel')).toContainText('Your first milestones');
    await inspectViews(page, 'new');
    await button(page, 'See what is next').click();
    await byId(page, 'next-tempoUnlocked').click();
    await expect(text(page, 'How to earn it')).toBeVisible();
    await inspectScreen(page, 'new-locked');
    await page.reload();
    await expect(text(page, /play Single Stroke Roll at 60 BPM for a minute/)).toBeVisible();
});

test('three months of practice tell a story that links to the log', async ({ page, context }) => {
    const account = await createAccount({ entries: generateHistory({ entries: 150, days: 90, today: daysAgo(0) }) });
    await account.upload(climbs(CATALOGUE.slice(0, 5), daysAgo(2), 80, 3), 'attempts');
    await signIn(page, account);
    await inspectViews(page, 'months');
    await page.getByRole('radio', { name: 'Tempos' }).click();
    await button(page, /^2 tempos unlocked/)
        .first()
        .click();
    await page.mouse.wheel(0, 400);
    await inspectScreen(page, 'months-tempos');

    await page.getByRole('radio', { name: 'Hours' }).click();
    await byId(page, 'timeline-row').filter({ hasText: '50 hours' }).click();
    await expect(text(page, 'after “25 hours”')).toBeVisible();
    await inspectScreen(page, 'months-detail');
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Share').click();
    await expect(text(page, 'Copied, ready to paste')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('I have practised drums for 50 hours!');

    await button(page, '100 hours, Not earned yet').click();
    await inspectScreen(page, 'months-locked');
    await button(page, '50 hours, Emerald badge').click();
    await button(page, /See that day in the Log/).click();
    await expect(page).toHaveURL(/\/log\?view=calendar&day=\d{4}-\d\d-\d\d/);
    await expect(byId(page, 'entry').first()).toBeVisible();
});

test('ten years with every tempo unlocked draw only what is near the screen', async ({ page }) => {
    const entries = generateHistory({ entries: 7300, days: 3650, today: daysAgo(0) });
    const account = await createAccount({ entries });
    await account.upload(climbs(CATALOGUE, daysAgo(5), 3400), 'attempts');
    await signIn(page, account);
    await inspectViews(page, 'years');
    expect(await byId(page, 'timeline-row').count()).toBeLessThan(40);
    await openTab(page, 'Collection');
    await scrollTo(page, 'Foundation tempos');
    await inspectScreen(page, 'years-tempos');
});
