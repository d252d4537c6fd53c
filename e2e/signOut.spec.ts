import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { anEntry, createAccount, newUsername, PASSWORD } from './support/accounts';
import {
    button,
    byId,
    expect,
    field,
    goOfflineWithAllSent,
    inspectScreen,
    logPractice,
    openTab,
    signIn,
    submitSignIn,
    text,
} from './support/app';
import { test } from './support/otherServer';
import { browserStorage } from './support/storage';

const NOTE = 'marker-note-51c9';

async function signOut(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
}

test('the question names what is unconfirmed, and follows the sync while it is open', async ({ page, context }) => {
    const account = await createAccount();
    await signIn(page, account);
    await goOfflineWithAllSent(page, account);
    await logPractice(page, 15);
    await signOut(page);
    await expect(text(page, '1 change is not sent yet')).toBeVisible();
    await expect(text(page, 'Your whole log')).toBeVisible();
    await inspectScreen(page, 'sign-out-unsent');

    await context.setOffline(false);
    await expect(text(page, 'Everything is sent')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(text(page, 'Kept on this device')).toBeHidden();
});

test('a kept draft opens only with its password, and anyone can erase it', async ({ page }) => {
    const account = await createAccount();
    await signIn(page, account);
    await button(page, 'Log practice').click();
    await field(page, 'Note').fill(NOTE);
    await button(page, 'Back').click();
    await signOut(page);
    await expect(text(page, '1 entry that you have not saved')).toBeVisible();
    await button(page, 'Keep it and sign out').click();
    await expect(button(page, /^Log of d•••/)).toBeVisible();
    await expect(page.getByText(account.username)).toHaveCount(0);
    await inspectScreen(page, 'sign-in-kept');

    await button(page, /^Log of d•••/).click();
    await field(page, 'Password').fill('not the password');
    await button(page, 'Open it').click();
    await expect(page.getByRole('alert')).toHaveText('That password is not right.');
    await inspectScreen(page, 'kept-log');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Open it').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export everything/).click()]);
    expect(readFileSync(await download.path(), 'utf8')).toContain(NOTE);
    await button(page, 'Back').click();
    await button(page, /^Log of d•••/).click();
    await expect(button(page, 'Open it')).toBeVisible();
    await button(page, 'Erase from this device').click();
    await button(page, 'Erase it').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => browserStorage(page)).not.toMatch(new RegExp(`${NOTE}|${account.username}`));
});

test.describe('when the server has lost the account', () => {
    async function loseAccount(page: Page, otherServer) {
        const account = await createAccount({ entries: [anEntry({ note: NOTE })] });
        await signIn(page, account);
        await otherServer.takeOver();
        await page.evaluate(() => window.dispatchEvent(new Event('online')));
        await expect(text(page, /Please sign in again/)).toBeVisible();
        return account;
    }

    async function expectLogBack(page: Page): Promise<void> {
        await button(page, 'I have written it down').click();
        await openTab(page, 'Log');
        await expect(text(page, NOTE)).toBeVisible();
        await expect(byId(page, 'sync-status').last()).toContainText('Synced');
    }

    test('signing in offers to start it again with the log', async ({ page, otherServer }) => {
        await submitSignIn(page, (await loseAccount(page, otherServer)).username);
        await expect(text(page, 'Your log is safe on this device')).toBeVisible();
        await inspectScreen(page, 'lost-account');
        await button(page, 'Start again with my log').click();
        await expectLogBack(page);
    });

    test('its owner can open the log, export it and move it to another name', async ({ page, otherServer }) => {
        await loseAccount(page, otherServer);
        await button(page, /^Log of d•••/).click();
        await field(page, 'Password').fill(PASSWORD);
        await button(page, 'Open it').click();
        await expect(text(page, 'This device holds 1 entry of it.')).toBeVisible();
        await inspectScreen(page, 'kept-log-open');
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            button(page, /^Export everything/).click(),
        ]);
        expect(readFileSync(await download.path(), 'utf8')).toContain(NOTE);
        await field(page, 'Username').fill(newUsername());
        await field(page, 'Password').fill('otter violin puddle');
        await button(page, 'Move my log').click();
        await expectLogBack(page);
    });
});

/** Adds random rows, smaller and smaller, until the browser takes no more. */
function fillStorage(page: Page): Promise<void> {
    return page.evaluate(async () => {
        const opening = indexedDB.open('filler');
        opening.onupgradeneeded = () => opening.result.createObjectStore('rows', { autoIncrement: true });
        await new Promise((resolve) => (opening.onsuccess = resolve));
        for (let size = 65_536; size >= 1;) {
            const transaction = opening.result.transaction('rows', 'readwrite');
            transaction.objectStore('rows').add(crypto.getRandomValues(new Uint8Array(size)));
            const fitted = await new Promise((resolve) => {
                transaction.oncomplete = () => resolve(true);
                transaction.onabort = () => resolve(false);
            });
            if (!fitted) size /= 4;
        }
    });
}

test.describe(() => {
    // The app's offline copy would use up the quota at a moment of its own.
    test.use({ serviceWorkers: 'block' });

    test('with the storage full, the app opens to read and export, and saves again once there is room', async ({
        page,
        context,
        baseURL,
    }) => {
        await page.addInitScript(() => {
            navigator.storage.persist = async () => ((window as any).askedToPersist = true);
        });
        // Set before the first write, since Chromium remembers how much room it found.
        const browser = await context.newCDPSession(page);
        await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 500_000 });
        await signIn(page, await createAccount({ entries: [anEntry({ note: NOTE })] }));
        expect(await page.evaluate(() => (window as any).askedToPersist)).toBe(true);
        await expect.poll(() => browserStorage(page)).toContain(NOTE);

        await fillStorage(page);
        await page.goto(`${baseURL}/app/log`);
        await expect(text(page, NOTE)).toBeVisible();
        await button(page, 'Log practice').click();
        await field(page, 'Minutes').fill('5');
        await button(page, 'Save').click();
        await expect(text(page, /Could not save on this device/).first()).toBeVisible();
        await button(page, 'Back').click();
        await openTab(page, 'Settings');
        await button(page, /^Your data/).click();
        await Promise.all([page.waitForEvent('download'), button(page, /^Export everything/).click()]);

        await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
        await openTab(page, 'Home');
        await logPractice(page, 15, { note: 'saved after all' });
        await expect.poll(() => browserStorage(page)).toContain('saved after all');
    });
});
