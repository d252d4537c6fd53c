import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    awaitOfflineCopy,
    button,
    byId,
    choose,
    expect,
    field,
    inspectScreen,
    logPractice,
    openTab,
    signIn,
    syncNow,
    test,
    text,
} from './support/app';
import { createClass, GROUP_NAME, openGroup } from './support/groups';

test.use({ serviceWorkers: 'allow' });

const SECRET = 'my left hand is hopeless';

async function join(page, code) {
    await openTab(page, 'Groups');
    await button(page, 'Join with code').click();
    await field(page, 'Invite code').fill(code);
    await button(page, 'Join').click();
}

test('acceptance 8: the teacher sees the first name and streak of a student who joined, and no notes', async ({
    page,
    newDevice,
}) => {
    const replies: Promise<string>[] = [];
    page.on('response', (response) => {
        if (response.request().resourceType() === 'fetch') replies.push(response.text().catch(() => ''));
    });
    await signIn(page, await createAccount({ firstName: 'Tess' }));
    await openTab(page, 'Groups');
    await expect(text(page, 'You are not in a group yet')).toBeVisible();
    await inspectScreen(page, 'groups-empty');
    await button(page, 'Create group').click();
    await field(page, 'Group name').fill(GROUP_NAME);
    await inspectScreen(page, 'group-create');
    await button(page, 'Create').click();
    const code = await byId(page, 'invite-code').innerText();
    await inspectScreen(page, 'group-new');

    const student = await createAccount({
        firstName: 'Mia',
        age: 11,
        entries: [anEntry({ date: daysAgo(1), note: SECRET })],
    });
    const phone = await newDevice();
    await signIn(phone, student);
    await logPractice(phone, 5, { note: SECRET });
    await join(phone, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
    await expect(byId(phone, 'member').last()).toContainText('Mia (you)');
    await expect(button(phone, 'Group admin')).toBeHidden();

    await button(page, 'Back').click();
    await expect(text(page, 'Teacher · 2 members')).toBeVisible();
    await inspectScreen(page, 'groups');
    await button(page, /^Tuesday drums/).click();
    await expect(byId(page, 'member').last()).toContainText('Mia2-day streak · 15 min');
    for (const [view, empty] of [
        ['Board', 'Nothing on the board yet'],
        ['Challenges', 'No challenges yet'],
        ['Calendar', 'No events this month'],
        ['Hall of Fame', 'Nobody in the Hall of Fame yet'],
        ['Cheers', 'No cheers yet'],
    ]) {
        await openTab(page, view);
        await expect(text(page, empty)).toBeVisible();
    }
    await inspectScreen(page, 'group-empty-feed');
    const seen = [await page.content(), ...(await Promise.all(replies))].join();
    expect(seen).toContain('Mia');
    expect(seen).not.toContain(SECRET);
    expect(seen).not.toContain(student.username);
});

test('acceptance 9: joining with ZZZZZZ shows "Code not found"', async ({ page }) => {
    await signIn(page, await createAccount());
    await join(page, 'ZZZZZZ');
    await expect(text(page, 'Code not found')).toBeVisible();
    await expect(field(page, 'Invite code')).toHaveValue('ZZZZZZ');
    await expect(text(page, /Nobody in a group can see your notes/)).toBeVisible();
    await inspectScreen(page, 'join');
});

test('a student cheers with a preset, pages through the feed and leaves', async ({ page }) => {
    const { teacher, path, addStudent } = await createClass();
    for (let i = 0; i < 31; i++) await teacher.call('POST', `${path}/cheers`, { presetId: 'keepGoing' });
    await openGroup(page, await addStudent({ firstName: 'Mia' }));
    await openTab(page, 'Cheers');
    await expect(byId(page, 'cheer')).toHaveCount(30);
    await button(page, 'Show older').click();
    await expect(byId(page, 'cheer')).toHaveCount(31);
    await button(page, 'Send a cheer').click();
    await expect(page.getByRole('radio')).toHaveCount(5);
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await choose(page, 'Tempo boss!');
    await inspectScreen(page, 'cheer-form');
    await button(page, 'Send').dblclick();
    await expect(byId(page, 'cheer').first()).toContainText('Tempo boss!Mia');
    await expect(byId(page, 'cheer')).toHaveCount(32);
    await inspectScreen(page, 'group-cheers');

    await openTab(page, 'Members');
    await button(page, 'Report this group').click();
    await expect(text(page, 'Whoever runs your server')).toBeVisible();
    await inspectScreen(page, 'group-report');
    await page.keyboard.press('Escape');
    await button(page, 'Leave group').click();
    await button(page, 'Leave').click();
    await expect(text(page, 'You are not in a group yet')).toBeVisible();
});

test('offline, cached groups show under the banner with joining and sending off, until the reconnect', async ({
    page,
    context,
}) => {
    const { teacher, path, addStudent } = await createClass();
    await teacher.call('POST', `${path}/posts`, { text: 'Bring sticks' });
    await openGroup(page, await addStudent({ firstName: 'Mia' }));
    await openTab(page, 'Board');
    await expect(byId(page, 'post')).toHaveCount(1);
    await awaitOfflineCopy(page);
    await openTab(page, 'Home');
    await logPractice(page, 3);
    await context.setOffline(true);
    await page.goto('/app/groups');

    await expect(text(page, /^Offline\./)).toBeVisible();
    await expect(button(page, 'Join with code')).toBeDisabled();
    await expect(button(page, 'Create group')).toBeDisabled();
    await inspectScreen(page, 'groups-offline');
    await button(page, /^Tuesday drums/).click();
    await expect(byId(page, 'member')).toHaveCount(2);
    await expect(button(page, 'Leave group')).toBeDisabled();
    await openTab(page, 'Cheers');
    await expect(button(page, 'Send a cheer')).toBeDisabled();
    await expect(text(page, 'This is not on your device yet')).toBeVisible();
    await inspectScreen(page, 'group-offline');
    await openTab(page, 'Board');
    await expect(byId(page, 'post')).toContainText('Bring sticks');

    await teacher.call('POST', `${path}/posts`, { text: 'And a pad' });
    await context.setOffline(false);
    await expect(byId(page, 'post')).toHaveCount(2);
    await expect(text(page, /^Offline\./)).toBeHidden();
});

test('a silent server shows as Offline after one wait, a failed read has one banner, and a tap retries', async ({
    page,
}) => {
    const { teacher, path, addStudent } = await createClass();
    await teacher.call('POST', `${path}/posts`, { text: 'Bring sticks' });
    await page.clock.install();
    await openGroup(page, await addStudent({ firstName: 'Mia' }));
    await openTab(page, 'Board');
    await expect(byId(page, 'post')).toHaveCount(1);
    await teacher.call('POST', `${path}/posts`, { text: 'And a pad' });
    await page.clock.fastForward(20_000);
    await expect(byId(page, 'post')).toHaveCount(2);

    const calls = (url) => !url.pathname.startsWith('/app');
    await page.route(calls, () => {});
    await Promise.all([page.waitForRequest('**/cheers'), openTab(page, 'Cheers')]);
    await page.clock.fastForward(10_000);
    await expect(text(page, /^Offline\./)).toHaveCount(1, { timeout: 5000 });
    await expect(button(page, 'Send a cheer')).toBeDisabled();

    await page.route(calls, (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Busy.' } }));
    await button(page, 'Try again').click();
    await openTab(page, 'Board');
    await expect(text(page, /Busy\./)).toHaveText(['This may be out of date. Busy.']);
    await inspectScreen(page, 'group-outdated');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await button(page, 'Try again').click();
    await expect(text(page, /out of date|^Offline\./)).toBeHidden();
    await expect(byId(page, 'post')).toHaveCount(2);
});

test('when a teacher deletes their account, a student loses the group and its challenge, and keeps the log', async ({
    page,
    context,
}) => {
    const { teacher, path, addStudent } = await createClass();
    const mia = await addStudent({ entries: [anEntry({ note: SECRET })] });
    await teacher.call('POST', `${path}/challenges`, { minutesPerDay: 5, days: 7 });
    await openGroup(page, mia);
    await expect(byId(page, 'member')).toHaveCount(2);
    await openTab(page, 'Home');
    await expect(text(page, '5 min a day for 7 days')).toBeVisible();

    await teacher.call('DELETE', '/account', { confirm: 'DELETE', deleteGroups: true });
    await syncNow(page);
    await expect(page.getByText(/Tess|Tuesday drums/)).toHaveCount(0);
    await context.setOffline(true);
    await button(page, /^Set yourself a challenge/).click();
    await openTab(page, 'Cancelled');
    await expect(byId(page, 'challenge-cancelled')).toContainText('5 min a day for 7 days');
    await expect(byId(page, 'challenge-cancelled')).not.toContainText('teacher');
    await openTab(page, 'Log');
    await expect(text(page, SECRET)).toBeVisible();
});
