import type { Locator, Page } from '@playwright/test';

import { createAccount } from './support/accounts';
import { button, expect, field, openTab, signIn, test, text } from './support/app';

async function tapTwice(page: Page, control: Locator): Promise<void> {
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(100);
    await page.mouse.click(x + width / 2, y + height / 2);
}

test('the second tap of a double tap does not fall on what appears beneath it', async ({ page }) => {
    await signIn(page, await createAccount());
    await button(page, 'Log practice').click();
    await field(page, 'Minutes').fill('٥');
    await tapTwice(page, button(page, 'Save'));
    await expect(text(page, '15 more minutes')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

    // The sheet's scrim comes up under the finger.
    await button(page, 'Log practice').click();
    await tapTwice(page, button(page, /^Date:/));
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
