import type { Locator, Page } from '@playwright/test';

import { createAccount } from './support/accounts';
import { button, expect, field, openTab, signIn, test, text } from './support/app';

/** The second tap comes once `outcome` shows. The animation clock, which times a double tap, stands still meanwhile. */
async function tapTwice(page: Page, control: Locator, outcome: Locator): Promise<void> {
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(outcome).toBeVisible();
    await page.mouse.click(x + width / 2, y + height / 2);
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('the second tap of a double tap does not fall on what appears beneath it', async ({ page }) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await field(page, 'Minutes').fill('٥');
    await tapTwice(page, button(page, 'Save'), text(page, '15 more minutes'));
    await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

    // The sheet's scrim comes up under the finger.
    await button(page, 'Log practice').click();
    await tapTwice(page, button(page, /^Date:/), button(page, 'Previous month'));
    await expect(button(page, 'Previous month')).toBeVisible();
});

test('quick taps on one control all count', async ({ page }) => {
    await page.clock.install({ time: '2026-07-15T12:00Z' });
    await signIn(page, await createAccount());
    await openTab(page, 'Log');
    await openTab(page, 'Calendar');
    await button(page, 'Previous month').click({ clickCount: 3, delay: 30 });
    await expect(text(page, 'April 2026')).toBeVisible();
});
