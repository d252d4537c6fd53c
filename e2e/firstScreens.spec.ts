import { createAccount, daysAgo, newUsername } from './support/accounts';
import { button, byId, field, inspectScreen, onboard, openTab, signIn, submitSignIn, test } from './support/app';
import { generateHistory } from '../tests/support/history';

test('the screens of a new account are accessible', async ({ page }) => {
    await page.goto('/app/');
    await button(page, 'Forgot your password?').click();
    await inspectScreen(page, 'recover');
    await button(page, 'Back').click();
    await inspectScreen(page, 'sign-in');
    await submitSignIn(page, newUsername());
    await button(page, 'Start a new account').waitFor();
    await inspectScreen(page, 'new-account');
    await button(page, 'Start a new account').click();
    await byId(page, 'recovery-code').waitFor();
    await inspectScreen(page, 'recovery-code');
    await button(page, 'I have written it down').click();
    await inspectScreen(page, 'onboarding');
    await onboard(page, 'Mia', new Date().getFullYear() - 12);
    await inspectScreen(page, 'points-question');
    await button(page, 'No, thanks').click();
    await byId(page, 'streak').waitFor();
    await inspectScreen(page, 'home-empty');
    await openTab(page, 'Log');
    await inspectScreen(page, 'log-empty');
    await openTab(page, 'Settings');
    await inspectScreen(page, 'settings');
    await button(page, /Daily goal/).click();
    await inspectScreen(page, 'goal');
    await button(page, 'Close').click();
    await button(page, 'Change password').click();
    await inspectScreen(page, 'password');
});

test('the screens of a full log are accessible', async ({ page }) => {
    await signIn(
        page,
        await createAccount({ entries: generateHistory({ entries: 160, days: 90, today: daysAgo(0) }) }),
    );
    await inspectScreen(page, 'home');
    await openTab(page, 'Log');
    await inspectScreen(page, 'log');
    await field(page, 'Search your log').fill('cafe');
    await inspectScreen(page, 'search');
    await button(page, 'Filters').click();
    await inspectScreen(page, 'filters');
    await openTab(page, 'Calendar');
    await inspectScreen(page, 'calendar');
    await openTab(page, 'Entries');
    await byId(page, 'entry').first().click();
    await inspectScreen(page, 'entry');
    await button(page, /^Link an exercise/).click();
    await inspectScreen(page, 'exercise-picker');
    await button(page, 'Done').click();
    await button(page, /^Date:/).click();
    await inspectScreen(page, 'date-picker');
});
