import { anEntry, daysAgo } from './support/accounts';
import { button, byId, choose, expect, field, inspectScreen, openTab, pickDay, test, text } from './support/app';
import { createClass, openGroup } from './support/groups';

const LONG_NAME = 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW';

test('a post stays text, survives a refusal and a lost reply, and is posted once', async ({ page }) => {
    const { teacher, path } = await createClass();
    const post = '<b>Bring sticks</b> {{name}} $t(common.back)\nand a pad';
    await openGroup(page, teacher);
    await button(page, 'Group admin').click();
    await button(page, 'Post to the board').click();
    await field(page, 'Message').fill('x'.repeat(1001));
    await button(page, 'Post').click();
    await expect(text(page, 'Use 1000 characters or fewer.')).toBeVisible();
    await field(page, 'Message').fill(post);
    await button(page, 'Back').click();
    await expect(text(page, 'Leave without finishing?')).toBeVisible();
    await button(page, 'Cancel').click();

    await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Post').click();
    await expect(text(page, /Could not reach the server/)).toBeVisible();
    await expect(field(page, 'Message')).toHaveValue(post);
    await inspectScreen(page, 'post-form');
    await button(page, 'Post').dblclick();
    await expect(field(page, 'Message')).toBeHidden();
    expect((await teacher.call('GET', `${path}/posts`)).items).toHaveLength(1);

    await page.goto(`/app${path}?view=board`);
    await expect(byId(page, 'post')).toContainText(post);
    await inspectScreen(page, 'group-board');
    await button(page, 'Post to the board').click();
    await field(page, 'Message').fill('Never mind');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await button(page, 'Remove post').click();
    await button(page, 'Remove').click();
    await expect(text(page, 'Nothing on the board yet')).toBeVisible();
});

test('the teacher adds and removes an event, which members see in their own zone', async ({ newDevice }) => {
    const { teacher, path, addStudent } = await createClass();
    const date = `${daysAgo(0).slice(0, 7)}-14`;
    const page = await newDevice({ timezoneId: 'UTC' });
    await page.clock.setFixedTime(`${date}T12:00Z`);
    await openGroup(page, teacher);
    await button(page, 'Group admin').click();
    await button(page, 'Add an event').click();
    await field(page, 'Title').fill('Winter concert');
    await page.getByRole('switch', { name: 'Set an end time' }).click();
    await button(page, /^Date:/).click();
    await pickDay(page, date.replace(/14$/, '20'), date);
    const setTime = async (label, time) => {
        await button(page, new RegExp(`^${label}:`)).click();
        await page.locator('input[type=time]').fill(time);
        await button(page, 'Done').click();
    };
    await setTime('Start time', '19:30');
    await expect(button(page, /^End date:.* 20/)).toBeVisible();
    await expect(button(page, /^End time: 8:30/)).toBeVisible();
    await setTime('End time', '18:00');
    await button(page, 'Add event').click();
    await expect(text(page, 'An event cannot end before it starts.')).toBeVisible();
    await inspectScreen(page, 'event-form');
    await setTime('End time', '21:00');
    await button(page, 'Add event').click();
    await button(page, 'Remove an event').click();
    await expect(byId(page, 'event')).toContainText(/Winter concert.* 20, 7:30\sPM to 9:00\sPM/);
    await inspectScreen(page, 'group-calendar');

    const tokyo = await newDevice({ timezoneId: 'Asia/Tokyo' });
    await tokyo.clock.setFixedTime(`${date}T12:00Z`);
    await openGroup(tokyo, await addStudent({}));
    await openTab(tokyo, 'Calendar');
    await tokyo.getByRole('radio', { name: / 20, \d{4}$/ }).click();
    await expect(text(tokyo, 'No events on this day')).toBeVisible();
    await tokyo.getByRole('radio', { name: / 21, \d{4}, 1 event$/ }).click();
    await expect(byId(tokyo, 'event')).toContainText(/4:30\sAM to 6:00\sAM/);
    await expect(button(tokyo, /^(Remove|Add an event)/)).toHaveCount(0);

    await button(page, 'Remove Winter concert').click();
    await button(page, 'Remove').click();
    await expect(text(page, 'No events this month')).toBeVisible();
    expect((await teacher.call('GET', `${path}/events`)).events).toEqual([]);

    await button(page, 'Next month').click();
    await button(page, 'Add an event').click();
    await field(page, 'Title').fill('Exams');
    await button(page, 'Add event').click();
    await expect(byId(page, 'event')).toContainText(/Exams.* 1\b.*5:00\sPM/);
});

test('the teacher assigns challenges, follows them and fills the Hall of Fame', async ({ page, newDevice }) => {
    const name = 'Wednesday evening advanced snare drummer';
    const { teacher, addStudent } = await createClass(name);
    const mia = await addStudent({ firstName: 'Mia', entries: [anEntry({ minutes: 12 })] });
    await addStudent({ firstName: LONG_NAME });
    await openGroup(page, teacher, name);
    await expect(byId(page, 'member')).toHaveCount(3);
    await inspectScreen(page, 'group-members');
    await button(page, 'Group admin').click();
    await button(page, 'Assign a challenge').click();
    await inspectScreen(page, 'assign-form');
    const chip = page.getByRole('radio', { name: LONG_NAME });
    await expect(chip).toBeInViewport({ ratio: 1 });
    expect(await chip.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
    await button(page, 'Assign').click();
    await button(page, 'Assign a challenge').click();
    await choose(page, 'Mia');
    await button(page, /^First day:/).click();
    await pickDay(page, daysAgo(1), daysAgo(-1));
    await button(page, 'Assign').click();
    await expect(text(page, 'Choose today or a later day.')).toBeVisible();
    await button(page, /^First day:/).click();
    await pickDay(page, daysAgo(0), daysAgo(1));
    await field(page, 'Number of days').fill('1');
    await button(page, 'Assign').click();

    await button(page, 'Add to the Hall of Fame').click();
    await field(page, 'Title').fill('First clean paradiddle at 120');
    await button(page, 'Add entry').click();
    await expect(text(page, 'Choose a student.')).toBeVisible();
    await inspectScreen(page, 'award-form');
    await choose(page, 'Mia');
    await button(page, 'Add entry').click();
    await expect(byId(page, 'invite-code')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Hall of Fame');
    await expect(byId(page, 'award')).toContainText('First clean paradiddle at 120Mia');
    await inspectScreen(page, 'group-hall');
    await openTab(page, 'Challenges');
    await expect(byId(page, 'assignment').first()).toContainText('Mia1 of 1 day · Completed');
    await expect(byId(page, 'assignment').last()).toContainText(`${LONG_NAME}Starts tomorrow`);
    await inspectScreen(page, 'group-challenges');

    const phone = await newDevice();
    await openGroup(phone, mia, name);
    await openTab(phone, 'Challenges');
    await expect(byId(phone, 'assignment')).toHaveCount(2);
    await expect(text(phone, LONG_NAME)).toBeHidden();
});

test('the teacher changes the code, removes students and deletes the group', async ({ page, context, newDevice }) => {
    const { teacher, group, addStudent } = await createClass();
    const mia = await addStudent({ firstName: 'Mia' });
    await addStudent({ firstName: LONG_NAME });
    const phone = await newDevice();
    await openGroup(phone, mia);
    await openGroup(page, teacher);
    await button(page, 'Group admin').click();
    await inspectScreen(page, 'admin');
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Share').click();
    await expect(text(page, 'Invitation copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(group.inviteCode);
    await button(page, 'Get a new code').click();
    await button(page, 'Change the code').click();
    await expect(byId(page, 'invite-code')).not.toHaveText(group.inviteCode);
    const second = await byId(page, 'invite-code').innerText();

    await button(page, `Remove ${LONG_NAME}`).click();
    await inspectScreen(page, 'admin-remove');
    await button(page, 'Remove and keep the code').click();
    await expect(byId(page, 'member')).toHaveCount(1);
    await expect(byId(page, 'invite-code')).toHaveText(second);
    await button(page, 'Remove Mia').click();
    await button(page, 'Remove and change the code').click();
    await expect(text(page, /No students yet/)).toBeVisible();
    await expect(mia.call('POST', '/groups/join', { code: second })).rejects.toThrow('Code not found');

    await openTab(phone, 'Board');
    await expect(text(phone, 'You are not in this group')).toBeVisible();
    await inspectScreen(phone, 'group-lost');
    await button(phone, 'Go to my groups').click();
    await expect(text(phone, 'You are not in a group yet')).toBeVisible();

    await button(page, 'Delete group').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'You are not in a group yet')).toBeVisible();
});
