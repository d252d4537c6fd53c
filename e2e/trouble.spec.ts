import { createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    expect,
    expectSynced,
    inspectScreen,
    logPractice,
    openTab,
    reloadAt,
    signIn,
    test,
    text,
} from './support/app';

test('refused entries are listed, and each is moved to today or discarded', async ({ page }) => {
    await page.clock.install({ time: Date.now() + 5 * 86_400_000 });
    const account = await createAccount();
    await signIn(page, account);
    await logPractice(page, 8, { note: 'Flams, slowly, with the left hand leading. '.repeat(10) });
    await logPractice(page, 9);
    await page.clock.setSystemTime(Date.now());
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await button(page, 'Show').click();
    const cards = byId(page, 'refused');
    await expect(cards).toHaveCount(2);
    await inspectScreen(page, 'refused-two');

    await cards.filter({ hasText: '8 min' }).getByRole('button', { name: 'Move to today' }).click();
    await expect(cards).toHaveCount(1);
    await button(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(text(page, 'Nothing needs a fix')).toBeVisible();
    await button(page, 'Back').click();
    await expectSynced(page);
    expect(await account.call('POST', '/sync', { since: 0 })).toMatchObject({
        entries: [{ date: daysAgo(0), minutes: 8 }],
    });
});

test('a fault is kept in the problem log, and copied without what the user wrote', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, await createAccount());
    await openTab(page, 'Settings');
    await button(page, 'Problem log').click();
    await expect(text(page, 'No problems so far')).toBeVisible();

    await context.route('**/sync', (route) =>
        route.fulfill({ status: 500, json: { code: 'internal', message: 'Could not store "A secret".' } }),
    );
    await openTab(page, 'Home');
    await logPractice(page, 8, { note: 'A secret' });
    await openTab(page, 'Settings');
    await expect(byId(page, 'fault')).toHaveText([/The server answered 500/]);
    await context.unrouteAll();
    await reloadAt(page, '/settings/problems');
    await expect(byId(page, 'fault')).toHaveCount(1);
    await inspectScreen(page, 'problems');
    await button(page, 'Copy the log').click();
    await expect(text(page, 'Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
        /^Drum Practice Log [\d.]+ \(web\)\n\n\S+Z sync\nThe server answered 500 internal$/,
    );
});
