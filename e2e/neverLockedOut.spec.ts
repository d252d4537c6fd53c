import type { Page } from '@playwright/test';

import { createAccount, newUsername, PASSWORD } from './support/accounts';
import { button, byId, expect, field, inspectScreen, onboard, openTab, signIn, test, text } from './support/app';

const NEW_PASSWORD = 'otter violin puddle';

async function loseNextReply(page: Page, path: string): Promise<void> {
    await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

async function reset(page: Page, username: string, recoveryCode: string): Promise<void> {
    await page.goto('/app/recover');
    await field(page, 'Username').fill(username);
    await field(page, 'Recovery code').fill(recoveryCode);
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Reset password').click();
}

test('a newcomer is told of a taken name and an easy password, and sees the code after a lost reply', async ({
    page,
}) => {
    const { username: taken } = await createAccount();
    await page.goto('/app/');
    await button(page, 'Create an account').click();
    async function create(username: string, password: string): Promise<void> {
        await field(page, 'Username').fill(username);
        await field(page, 'Password').fill(password);
        await button(page, 'Create my account').click();
    }
    await create(taken, NEW_PASSWORD);
    await expect(page.getByRole('alert')).toHaveText('That name is taken. Try another one.');
    await inspectScreen(page, 'create-account');
    const username = newUsername();
    await create(username, '12345678');
    await expect(page.getByRole('alert')).toContainText('too easy to guess');
    await loseNextReply(page, '/auth/signin');
    await create(username, NEW_PASSWORD);
    await expect(page.getByRole('alert')).toContainText('Could not reach the server');
    await button(page, 'Create my account').click();
    await button(page, 'I have written it down').click();

    const year = new Date().getFullYear();
    await field(page, 'First name').fill('\u200b');
    await field(page, 'Year you were born').fill(String(year));
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText([/Enter your first name/, /Enter the year you were born/]);
    await onboard(page, 'Mia', year - 12);
    await button(page, 'Change my answers').click();
    await expect(field(page, 'Year you were born')).toHaveValue(String(year - 12));
    await onboard(page, 'Mia', year - 21);
    await expect(byId(page, 'streak')).toBeVisible();
});

test('a new recovery code is behind the password, can be copied, and ends the old one', async ({
    page,
    context,
    newDevice,
}) => {
    const account = await createAccount();
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, account);
    await openTab(page, 'Settings');
    await button(page, 'New recovery code').click();
    await field(page, 'Password').fill('not the password');
    await button(page, 'Show a new code').click();
    await expect(page.getByRole('alert')).toHaveText('That password is not right.');
    await inspectScreen(page, 'new-code');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Show a new code').click();
    await button(page, 'Copy').click();
    await expect(text(page, 'Copied')).toBeVisible();
    const code = await page.evaluate(() => navigator.clipboard.readText());
    await expect(byId(page, 'recovery-code')).toHaveText(code);
    await button(page, 'I have written it down').click();
    await expect(text(page, /The old one no longer works/)).toBeVisible();

    const phone = await newDevice();
    await reset(phone, account.username, account.recoveryCode);
    await expect(phone.getByRole('alert')).toContainText('does not go with this username');
    await loseNextReply(phone, '/auth/recover');
    await reset(phone, account.username, code);
    await expect(phone.getByRole('alert')).toContainText('Could not reach the server');
    await button(phone, 'Reset password').click();
    await expect(text(phone, /Your old code no longer works/)).toBeVisible();
    await inspectScreen(phone, 'code-after-reset');
});

test('a change of password that is sent again after a lost reply says that it worked', async ({ page }) => {
    await signIn(page, await createAccount());
    await page.goto('/app/settings/password');
    await field(page, 'Current password').fill(PASSWORD);
    await field(page, 'New password').fill(NEW_PASSWORD);
    await loseNextReply(page, '/auth/password');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Could not reach the server');
    await button(page, 'Save').click();
    await expect(text(page, 'Password changed')).toBeVisible();
});

test('Sign-in links the privacy page, and someone locked out is given the operator’s contact', async ({ page }) => {
    const about = { operatorName: 'Example Drum School', operatorContact: 'office@example.org' };
    await page.route('**/about', (route) => route.fulfill({ json: about }));
    await page.goto('/app/');
    const [privacy] = await Promise.all([
        page.context().waitForEvent('page'),
        page.getByRole('link', { name: 'Privacy' }).click(),
    ]);
    await expect(privacy).toHaveURL(/\/privacy$/);
    await privacy.close();
    await button(page, 'Forgot your password?').click();
    await expect(page.getByRole('link', { name: /Example Drum School.*office@example.org/ })).toBeVisible();
    await inspectScreen(page, 'locked-out');
});
