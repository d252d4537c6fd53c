import { anEntry, createAccount, daysAgo, newUsername, PASSWORD } from './support/accounts';
import {
    button,
    byId,
    expect,
    field,
    goOfflineWithAllSent,
    logPractice,
    onboard,
    openTab,
    saveForm,
    signIn,
    signUp,
    submitSignIn,
    test,
    text,
} from './support/app';

test('a forgotten password is reset with the recovery code, and can then be changed', async ({ page }) => {
    const username = newUsername();
    await page.goto('/app/');
    const recoveryCode = await signUp(page, username);
    await onboard(page, 'Sam', 1990);
    await logPractice(page, 5);
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();

    await submitSignIn(page, ` ${username.toUpperCase()} `, 'not my password');
    await expect(page.getByRole('alert')).toHaveText('That password is not right.');
    await button(page, 'Forgot your password?').click();
    await field(page, 'Username').fill(username);
    await field(page, 'Recovery code').fill(recoveryCode.toLowerCase());
    await field(page, 'New password').fill('flam-tap-2027');
    await button(page, 'Reset password').click();
    await expect(byId(page, 'recovery-code')).not.toHaveText(recoveryCode);
    await button(page, 'I have written it down').click();
    await expect(byId(page, 'streak')).toHaveText('1');

    await openTab(page, 'Settings');
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill('flam-tap-2027');
    await field(page, 'New password').fill(PASSWORD);
    await saveForm(page);
    await button(page, 'Sign out').click();
    await signIn(page, { username });
});

test('name, goal, sounds and appearance are kept, and yesterday stays met under a new goal', async ({ page }) => {
    await signIn(page, await createAccount({ entries: [anEntry({ date: daysAgo(1), minutes: 20 })] }));
    await openTab(page, 'Settings');
    await button(page, /First name/).click();
    await field(page, 'First name').fill('<b>Zoë</b>');
    await saveForm(page);
    await button(page, /Daily goal/).click();
    await field(page, 'Daily goal in minutes').fill('241');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter whole minutes from 1 to 240.');
    await field(page, 'Daily goal in minutes').fill('30');
    await saveForm(page);
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('switch', { name: 'Sounds' }).click();
    await openTab(page, 'Log');
    await expect(byId(page, 'day')).toContainText('Goal met');

    await page.goto('/app/');
    await expect(text(page, 'Hi, <b>Zoë</b>')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: '0 of 30 minutes today' })).toBeVisible();
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
    await openTab(page, 'Settings');
    await expect(page.getByRole('switch', { name: 'Sounds' })).not.toBeChecked();
});

test('signing out offline says what is unsent, and keeps it for that account alone', async ({ page, context }) => {
    const [mia, leo] = await Promise.all([createAccount(), createAccount()]);
    await signIn(page, mia);
    await goOfflineWithAllSent(page, mia);
    await logPractice(page, 15);
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(text(page, '1 change is not sent yet')).toBeVisible();
    await button(page, 'Keep them and sign out').click();
    await submitSignIn(page, leo.username);
    await expect(page.getByRole('alert')).toContainText('Could not reach the server');

    await context.setOffline(false);
    await signIn(page, leo);
    await expect(byId(page, 'streak')).toHaveText('0');
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await signIn(page, mia);
    await expect(page.getByRole('progressbar', { name: '15 of 20 minutes today' })).toBeVisible();
});

test('a session ended elsewhere returns to Sign-in, even from an open form, and the draft is kept', async ({
    page,
}) => {
    const account = await createAccount();
    await signIn(page, account);
    await button(page, 'Log practice').click();
    await field(page, 'Note').fill('Half a thought');
    await account.call('POST', '/auth/signout-others');
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect(text(page, /Please sign in again/)).toBeVisible();
    await signIn(page, account);
    await button(page, 'Log practice').click();
    await expect(field(page, 'Note')).toHaveValue('Half a thought');
});
