import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    choose,
    expect,
    expectSynced,
    field,
    inspectScreen,
    openTab,
    saveForm,
    signIn,
    test,
    text,
} from './support/app';
import { CATALOGUE } from '../src/domain/catalogue';
import { addDays } from '../src/domain/dates/calendar';
import { climbs } from '../tests/support/climbs';
import { generateHistory, generatePieces } from '../tests/support/history';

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

/** Downloads the picture that is being shown, in both themes. */
async function downloadPicture(page: Page, name: string): Promise<void> {
    await inspectScreen(page, `${name}-sheet`);
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Download/).click()]);
        const png = await readFile(await download.path());
        expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 1080, 1350]);
        if (process.env.SCREENSHOTS) await download.saveAs(`${process.env.SCREENSHOTS}/${name}-${colorScheme}.png`);
    }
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

test('three months of practice tell a story that links to the log', async ({ page }) => {
    const pieces = generatePieces(3);
    const account = await createAccount({
        entries: generateHistory({ entries: 150, days: 90, today: daysAgo(0), pieces }),
    });
    await account.upload(pieces, 'pieces');
    await account.upload(climbs(CATALOGUE.slice(0, 5), daysAgo(2), 80, 3), 'attempts');
    await signIn(page, account);
    await inspectViews(page, 'months');
    await page.getByRole('radio', { name: 'Trainer' }).click();
    await button(page, /^2 tempos unlocked/)
        .first()
        .click();
    await page.mouse.wheel(0, 400);
    await inspectScreen(page, 'months-tempos');

    await page.getByRole('radio', { name: 'Hours' }).click();
    await byId(page, 'timeline-row')
        .filter({ hasText: /^50 hours/ })
        .click();
    await expect(text(page, 'after “25 hours”')).toBeVisible();
    await inspectScreen(page, 'months-detail');
    await button(page, 'Share').click();
    await downloadPicture(page, 'picture-badge');
    await button(page, 'Close').click();

    await button(page, '100 hours, Not earned yet').click();
    await inspectScreen(page, 'months-locked');
    await button(page, '50 hours, Emerald badge').click();
    await button(page, /See that day in the Log/).click();
    await expect(page).toHaveURL(/\/log\?view=calendar&day=\d{4}-\d\d-\d\d/);
    await expect(byId(page, 'entry').first()).toBeVisible();
});

test('ten years draw only what is near the screen, and have a look back to share', async ({ page }) => {
    const pieces = generatePieces(40);
    const entries = generateHistory({ entries: 7300, days: 3650, today: daysAgo(0), pieces });
    const account = await createAccount({ entries });
    await account.upload(pieces, 'pieces');
    await account.upload(climbs(CATALOGUE, daysAgo(5), 3400), 'attempts');
    await signIn(page, account);
    await inspectViews(page, 'years');
    expect(await byId(page, 'timeline-row').count()).toBeLessThan(40);
    await choose(page, 'Days');
    await scrollTo(page, daysAgo(6 * 365).slice(0, 4));
    await inspectScreen(page, 'years-folded');
    await openTab(page, 'Collection');
    await scrollTo(page, 'Target tempos');
    await inspectScreen(page, 'years-shelves');

    await openTab(page, 'Next up');
    await button(page, /^Look back/).click();
    await button(page, 'Previous month').click();
    await inspectScreen(page, 'look-back-month');
    await page.goto(`/app/look-back?period=${daysAgo(366).slice(0, 4)}`);
    await scrollTo(page, /^It was/);
    await inspectScreen(page, 'look-back-year');
    await button(page, 'Share').click();
    const namesAPiece = new RegExp(pieces.map(({ title }) => title).join('|'));
    await expect(byId(page, 'picture')).toContainText(namesAPiece);
    await downloadPicture(page, 'picture-year');
    await page.getByRole('switch', { name: 'Show piece titles' }).click();
    expect(await byId(page, 'picture').evaluate((picture) => picture.outerHTML)).not.toMatch(namesAPiece);
});

test('in the first days of a month, Home offers the look back once', async ({ page }) => {
    const today = `${daysAgo(31).slice(0, 8)}03`;
    await page.clock.setFixedTime(new Date(`${today}T12:00`));
    await signIn(page, await createAccount({ entries: [anEntry({ date: addDays(today, -5), minutes: 45 })] }));
    const offer = button(page, /Look back at .* 45 min on 1 day/);
    await offer.scrollIntoViewIfNeeded();
    await inspectScreen(page, 'offer');
    await offer.click();
    await expect(byId(page, 'days')).toHaveText('1');
    await button(page, 'Back').click();
    await expect(byId(page, 'milestones-panel')).toBeVisible();
    await expect(offer).toHaveCount(0);
});

test('an own milestone is added offline, synced, edited, and deleted with Undo', async ({
    page,
    context,
    newDevice,
}) => {
    const account = await createAccount();
    await signIn(page, account);
    await context.setOffline(true);
    await byId(page, 'milestones-panel').click();
    await button(page, 'New milestone').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Enter a title.')).toBeVisible();
    await field(page, 'What happened?').fill('First gig');
    await choose(page, 'Gig');
    await inspectScreen(page, 'own-form');
    await saveForm(page);
    await byId(page, 'celebration').click();
    await context.setOffline(false);

    await openTab(page, 'Timeline');
    await button(page, /^First gig/).click();
    await button(page, 'Edit milestone').click();
    await field(page, 'What happened?').fill('First gig with the school big band, at the town hall');
    await button(page, /^Piece or exercise/).click();
    await choose(page, 'Single Stroke Roll');
    await saveForm(page);
    await inspectScreen(page, 'own-detail');
    await button(page, 'Share').click();
    await downloadPicture(page, 'picture-own');
    await button(page, 'Close').click();

    await button(page, 'Delete milestone').click();
    await expect(byId(page, 'timeline-row')).toHaveCount(0);
    await button(page, 'Undo').click();
    await expect(byId(page, 'timeline-row')).toContainText('big band');
    await button(page, 'Back').click();
    await expectSynced(page);
    const second = await newDevice();
    await signIn(second, account);
    await expect(byId(second, 'milestones-panel')).toContainText('big band');
});

test('with text at twice its size, figures stay on one line and the chart’s axis is whole', async ({ page }) => {
    const entries = generateHistory({ entries: 400, days: 3650, today: daysAgo(0) });
    await page.setViewportSize({ width: 320, height: 640 });
    await signIn(page, await createAccount({ entries: entries.map((entry) => ({ ...entry, minutes: 550 })) }));
    await page.evaluate(() => {
        for (const sheet of document.styleSheets) {
            for (const { style } of [...sheet.cssRules] as CSSStyleRule[]) {
                for (const name of ['fontSize', 'lineHeight']) {
                    if (style?.[name].endsWith('px')) style[name] = `${2 * parseFloat(style[name])}px`;
                }
            }
        }
    });
    await page.addStyleTag({ content: '[style*="font-size: 12px"] { font-size: 24px !important }' });
    await byId(page, 'milestones-panel').click();
    const linesOf = (element) => Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight));
    expect(await text(page, '3,666').evaluate(linesOf)).toBe(1);
    if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-next.png` });

    await openTab(page, 'Timeline');
    const label = text(page, /^4,000$/);
    await expect(label).toBeInViewport({ ratio: 1 });
    await expect.poll(() => label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
    if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-timeline.png` });
});
