import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo, newUsername, PASSWORD } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    byId,
    expect,
    field,
    inspectScreen,
    onboard,
    openTab,
    signIn,
    signUp,
    submitSignIn,
    text,
} from './support/app';
import { test } from './support/otherServer';
import { browserStorage } from './support/storage';

test.use({ serviceWorkers: 'allow' });

const NOTE = 'marker-note-7f3a';
const CONFIRMATION = /Your account is deleted.*Other devices clear it when they next connect/;

const word = (page: Page) => field(page, 'Type DELETE to confirm');
const deleteButton = (page: Page) => button(page, 'Delete my account');

async function openDeletion(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
}

async function confirm(page: Page): Promise<void> {
    await word(page).fill('DELETE');
    await deleteButton(page).click();
}

test('deleting ends on Sign-in, leaves nothing on either device, and the name starts afresh', async ({
    page,
    newDevice,
}) => {
    const entries = [anEntry({ minutes: 65, note: NOTE }), anEntry({ date: daysAgo(1) })];
    const account = await createAccount({ firstName: 'Zephyrine', entries });
    const secrets = [account.userId, account.username, 'Zephyrine', NOTE, entries[0].id];
    const traces = async (device: Page) => {
        const storage = await browserStorage(device);
        return secrets.filter((secret) => storage.includes(secret));
    };
    const tablet = await newDevice();
    await signIn(tablet, account);
    await signIn(page, account);
    await awaitOfflineCopy(page);
    await expect.poll(() => traces(page)).toEqual(secrets);

    await openDeletion(page);
    await expect(text(page, `Delete “${account.username}”?`)).toBeVisible();
    for (const [kind, value] of Object.entries({
        entries: '2',
        notes: '1',
        minutes: '1 h 15 min',
        milestones: '2',
        memberships: '0',
    }))
        await expect(byId(page, `goes-${kind}`)).toHaveText(value);
    await inspectScreen(page, 'delete');
    await Promise.all([page.waitForEvent('download'), button(page, /^Export everything/).click()]);

    await word(page).fill('DELET');
    await expect(deleteButton(page)).toBeDisabled();
    await word(page).fill(' Delete ');
    await deleteButton(page).click();
    await expect(text(page, CONFIRMATION)).toBeVisible();
    await expect(page).toHaveURL(/\/app\/sign-in$/);
    await expect(page.getByText(/Delete account|Zephyrine/)).toHaveCount(0);
    await inspectScreen(page, 'deleted');
    await expect.poll(() => traces(page)).toEqual([]);

    await page.goBack();
    await expect(text(page, CONFIRMATION)).toBeVisible();

    await tablet.reload();
    await expect(text(tablet, /This account was deleted/)).toBeVisible();
    await expect.poll(() => traces(tablet)).toEqual([]);

    await signUp(page, account.username);
    await onboard(page, 'Sam', 1990);
    await expect(button(page, 'Back')).toBeHidden();
    await openTab(page, 'Log');
    await expect(text(page, 'No practice yet — log your first session')).toBeVisible();
});

test('the stable address explains itself, offers no new account, and survives a reload', async ({ page }) => {
    const account = await createAccount();
    await page.goto('/app/delete-account');
    await expect(text(page, /with or without your phone/)).toBeVisible();
    await inspectScreen(page, 'delete-signed-out');
    await submitSignIn(page, `${account.username}x`);
    await expect(page.getByRole('alert')).toHaveText('There is no account with this username. Check the spelling.');
    await expect(page.getByText(/new account|Create an account/)).toHaveCount(0);
    await page.reload();
    await submitSignIn(page, account.username);
    await expect(word(page)).toBeVisible();
    await page.reload();
    await expect(word(page)).toBeVisible();
    await expect(page).toHaveURL(/\/app\/delete-account$/);
    await button(page, 'Keep my account').click();
    await expect(byId(page, 'streak')).toBeVisible();

    await page.goto('/app/delete-account');
    await confirm(page);
    await expect(text(page, CONFIRMATION)).toBeVisible();
});

for (const proof of ['password', 'recovery code']) {
    test(`after ten minutes it also takes the ${proof}, and the name starts afresh`, async ({ page, otherServer }) => {
        const account = await createAccount({ origin: otherServer.origin, entries: [anEntry()] });
        const secret = field(page, 'Password or recovery code');
        const growOld = () => (otherServer.clock.ahead = 11 * 60_000);
        await otherServer.takeOver();
        await signIn(page, account);
        if (proof === 'password') growOld();
        await openDeletion(page);
        await word(page).fill('DELETE');
        if (proof === 'recovery code') {
            await expect(deleteButton(page)).toBeEnabled();
            growOld();
            await deleteButton(page).click();
            await expect(page.getByRole('alert')).toHaveText('Enter your password or your recovery code.');
        }
        await expect(secret).toBeVisible();
        await expect(deleteButton(page)).toBeDisabled();
        await secret.fill('a sibling’s guess');
        await deleteButton(page).click();
        await expect(page.getByRole('alert')).toContainText('That is not your password');
        if (proof === 'password') await inspectScreen(page, 'delete-old-sign-in');

        await secret.fill(proof === 'password' ? PASSWORD : account.recoveryCode);
        await deleteButton(page).click();
        await expect(text(page, CONFIRMATION)).toBeVisible();
        await signUp(page, account.username);
        await onboard(page, 'Sam', 1990);
        await openTab(page, 'Log');
        await expect(text(page, 'No practice yet — log your first session')).toBeVisible();
    });
}

test('the word that it needs a connection goes once there is one', async ({ page, context }) => {
    await signIn(page, await createAccount());
    await openDeletion(page);
    await word(page).fill('DELETE');
    await expect(deleteButton(page)).toBeEnabled();
    await context.setOffline(true);
    await deleteButton(page).click();
    await expect(text(page, /You need a connection/)).toBeVisible();
    await context.setOffline(false);
    await expect(text(page, /You need a connection/)).toBeHidden();
});

test('someone who has not finished onboarding can delete', async ({ page }) => {
    await page.goto('/app/');
    await signUp(page, newUsername());
    await expect(field(page, 'First name')).toBeVisible();
    await page.goto('/app/delete-account');
    await button(page, 'Keep my account').click();
    await button(page, /^Delete/).click();
    await expect(byId(page, 'goes-entries')).toHaveText('0');
    await confirm(page);
    await expect(text(page, CONFIRMATION)).toBeVisible();
});

test('a teacher confirms the groups separately, and again for a new one', async ({ page }) => {
    const [teacher, student] = [await createAccount(), await createAccount({ entries: [anEntry()] })];
    const { inviteCode } = await teacher.call('POST', '/groups', { name: 'Wednesday after-school marching band, B' });
    await student.call('POST', '/groups/join', { code: inviteCode });
    await signIn(page, teacher);
    await openDeletion(page);
    await expect(text(page, '2 members, including you')).toBeVisible();
    await word(page).fill('DELETE');
    await expect(deleteButton(page)).toBeDisabled();
    await page.getByRole('switch', { name: 'Delete this group too' }).click();

    await teacher.call('POST', '/groups', { name: 'Saturday' });
    await deleteButton(page).click();
    await expect(text(page, /You have a new group, so nothing was deleted/)).toBeVisible();
    await expect(deleteButton(page)).toBeDisabled();
    await inspectScreen(page, 'delete-teacher');
    await page.getByRole('switch', { name: 'Delete these 2 groups too' }).click();
    await deleteButton(page).click();
    await expect(text(page, CONFIRMATION)).toBeVisible();
    expect(await student.call('GET', '/account')).toMatchObject({ counts: { entries: 1, memberships: 0 } });
});

test('offline and on a server fault nothing changes, and the screen says so', async ({ page, context }) => {
    const account = await createAccount({ entries: [anEntry()] });
    await signIn(page, account);
    await context.setOffline(true);
    await openDeletion(page);
    await expect(text(page, /You need a connection/)).toBeVisible();
    await expect(byId(page, 'goes-entries')).toHaveText('1');
    await inspectScreen(page, 'delete-offline');
    await word(page).fill('DELETE');
    await expect(deleteButton(page)).toBeDisabled();

    await page.route('**/account', (route) =>
        route.request().method() === 'DELETE'
            ? route.fulfill({ status: 500, json: { code: 'server_error', message: 'No.' } })
            : route.continue(),
    );
    await context.setOffline(false);
    await deleteButton(page).click();
    await expect(text(page, /your account was not deleted/)).toBeVisible();
    expect(await account.call('GET', '/account')).toMatchObject({ counts: { entries: 1 } });
});

for (const arrives of [true, false]) {
    test(`with no answer, the next start finds that the request ${arrives ? 'arrived' : 'was lost'}`, async ({
        page,
    }) => {
        await signIn(page, await createAccount());
        await openDeletion(page);
        let cutOff = false;
        await page.route(/\/(account|sync)$/, async (route) => {
            if (!cutOff && route.request().method() !== 'DELETE') return route.continue();
            const first = !cutOff;
            cutOff = true;
            if (first && arrives) await route.fetch();
            return route.abort();
        });
        await confirm(page);
        await expect(text(page, 'We do not know yet if it worked')).toBeVisible();
        if (arrives) await inspectScreen(page, 'delete-unknown');

        await page.goto('about:blank');
        await page.unrouteAll();
        await page.goto('/app/');
        await expect(text(page, arrives ? CONFIRMATION : 'Your account was not deleted')).toBeVisible();
        if (arrives) return;
        await inspectScreen(page, 'not-deleted');
        await button(page, 'Keep my account').click();
        await expect(text(page, 'Your account was not deleted')).toBeHidden();
    });
}
