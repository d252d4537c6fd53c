import path from 'node:path';

import { anEntry, createAccount, daysAgo, type TestAccount } from './support/accounts';
import {
    button,
    byId,
    choose,
    expect,
    field,
    inspectScreen,
    logPractice,
    openTab,
    signIn,
    test as base,
    text,
} from './support/app';
import { GROUP_NAME } from './support/groups';
import { ROOT } from './support/server';
import { startStandIn } from '../tests/support/standIn';

// The week ends before today, on a server whose clock the test sets.
const dateOf = (day: number) => daysAgo(10 - day);
const nameOfDay = (day: number) =>
    new Date(dateOf(day)).toLocaleDateString('en-US', {
        weekday: 'short',
        month: 'short',
        day: 'numeric',
        timeZone: 'UTC',
    });
let clockOffset = 0;

const test = base.extend({
    async baseURL({ browserName: _browser }, provide) {
        const server = await startStandIn({ webDir: path.join(ROOT, 'dist/web'), now: () => Date.now() + clockOffset });
        await provide(server.url);
        await server.close();
    },
});
test.use({ timezoneId: 'UTC' });

test('a week of lessons, for a teacher and her students', async ({ page: tablet, newDevice, baseURL: origin }) => {
    test.slow();
    const phone = await newDevice();
    async function travelTo(day: number, time: string): Promise<void> {
        const instant = Date.parse(`${dateOf(day)}T${time}Z`);
        clockOffset = instant - Date.now();
        for (const page of [tablet, phone]) await page.clock.setSystemTime(instant);
    }
    const play = (student: TestAccount, days: number[]) =>
        student.upload(days.map((day) => anEntry({ date: dateOf(day), updatedAt: Date.now() + clockOffset })));

    // After Monday's lesson the teacher sets a challenge, mistypes it, and sets it again.
    await travelTo(0, '21:30');
    const tess = await createAccount({ origin, firstName: 'Tess' });
    const group = await tess.call('POST', '/groups', { name: GROUP_NAME });
    async function enrol(firstName: string): Promise<TestAccount> {
        const student = await createAccount({ origin, firstName, age: 12 });
        await student.call('POST', '/groups/join', { code: group.inviteCode });
        return student;
    }
    const [zed, mia, otherMia] = [await enrol('Zed'), await enrol('Mia'), await enrol('Mia')];
    await signIn(phone, mia);
    await signIn(tablet, tess);
    await tablet.goto(`/app/groups/${group.id}`);
    await expect(byId(tablet, 'member')).toContainText(['Tess', 'Mia #2', 'Mia #3', 'Zed']);
    await expect(byId(tablet, 'invite-code')).toHaveText(String(group.inviteCode));
    await inspectScreen(tablet, 'week-members');
    await openTab(tablet, 'Challenges');
    for (const minutes of ['100', '10']) {
        await button(tablet, 'Assign a challenge').click();
        await expect(tablet.getByRole('radio')).toHaveText(['The whole group', 'Mia #2', 'Mia #3', 'Zed']);
        await expect(button(tablet, new RegExp(`^First day: ${nameOfDay(1)}\\b`))).toBeVisible();
        await field(tablet, 'Minutes a day').fill(minutes);
        await button(tablet, 'Assign').click();
        await expect(byId(tablet, 'assignment').first()).toContainText(`${minutes} min a day for 7 days`);
    }
    await button(tablet, 'Withdraw').last().click();
    await inspectScreen(tablet, 'week-withdraw');
    await button(tablet, 'Yes, withdraw it').click();
    await expect(byId(tablet, 'assignment')).toHaveCount(1);

    // Mia looks at once, before her phone's next sync.
    await openTab(phone, 'Groups');
    await button(phone, /^Tuesday drums.*With Tess/s).click();
    await openTab(phone, 'Challenges');
    await button(phone, 'See my daily check-off').click();
    await expect(byId(phone, 'challenge-active')).toContainText(/From Tess · Tuesday drums.*Starts tomorrow/);
    await inspectScreen(phone, 'week-check-off');
    await button(phone, 'Back').click();
    await expect(byId(phone, 'assignment')).toBeVisible();
    await inspectScreen(phone, 'week-student-challenges');
    await openTab(phone, 'Home');
    await expect(button(phone, /^10 min a day for 7 days.*From Tess · Starts tomorrow/s)).toBeInViewport({ ratio: 1 });

    await travelTo(1, '08:00');
    await phone.goto('/app/');
    await expect(text(phone, 'From Tess · 0 of 7 days · 10 min to go today')).toBeVisible();
    await logPractice(phone, 10);
    await expect(text(phone, 'From Tess · 1 of 7 days · Today is done')).toBeVisible();

    // On Wednesday Noah joins, while the teacher has the group open, and Mia has a second teacher.
    await travelTo(2, '17:00');
    await tablet.goto(`/app/groups/${group.id}`);
    await expect(byId(tablet, 'member')).toHaveCount(4);
    const noah = await enrol('Noah');
    await openTab(tablet, 'Members');
    await expect(byId(tablet, 'member')).toHaveCount(5);
    await openTab(tablet, 'Challenges');
    await expect(byId(tablet, 'late-joiners')).toContainText('Noah joined after');
    await inspectScreen(tablet, 'week-late-joiner');
    await button(tablet, 'Add them to the challenges').dblclick();
    await expect(byId(tablet, 'progress').filter({ hasText: 'Noah' })).toContainText('Starts tomorrow');
    await expect(byId(tablet, 'late-joiners')).toBeHidden();

    const ravi = await createAccount({ origin, firstName: 'Ravi' });
    const band = await ravi.call('POST', '/groups', { name: 'School band' });
    await mia.call('POST', '/groups/join', { code: band.inviteCode });
    for (const days of [20, 30]) {
        await ravi.call('POST', `/groups/${band.id}/challenges`, { minutesPerDay: 5, days, startDate: dateOf(9) });
    }
    await phone.goto('/app/');
    await expect(text(phone, /^From Ravi · Starts/)).toBeVisible();
    await expect(button(phone, '1 more')).toBeVisible();
    await inspectScreen(phone, 'week-home');

    // At the next lesson, six days of seven do not look like none.
    await travelTo(8, '16:00');
    await play(mia, [2, 3, 4, 5, 6, 7]);
    await play(zed, [1, 2, 3, 5, 6, 7]);
    await play(noah, [3, 4, 5, 6, 7]);
    await tablet.goto(`/app/groups/${group.id}?view=challenges`);
    await expect(byId(tablet, 'progress')).toHaveText([
        'Mia #27 of 7 days · Completed',
        'Mia #30 of 7 days · Missed 7',
        'Noah5 of 7 days · On track',
        'Zed6 of 7 days · Missed 1',
    ]);
    await inspectScreen(tablet, 'week-results');

    await phone.goto('/app/');
    await button(phone, /From Tess · 7 of 7 days · Completed/).click();
    await expect(byId(phone, 'challenge-completed')).toBeVisible();
    await button(phone, 'Back').click();
    await expect(text(phone, /^From Ravi/)).toHaveCount(2);
    await expect(text(phone, /^From Tess/)).toBeHidden();

    // One Mia is honoured, and the other has left the school.
    await openTab(tablet, 'Hall of Fame');
    await button(tablet, 'Add to the Hall of Fame').click();
    await field(tablet, 'Title').fill('Seven days running');
    await choose(tablet, 'Mia #2');
    await button(tablet, 'Add entry').click();
    await expect(byId(tablet, 'award')).toContainText('Seven days runningMia #2');
    await button(tablet, 'Group admin').click();
    await button(tablet, 'Remove Mia #3').click();
    await button(tablet, 'Remove and change the code').click();
    await expect(byId(tablet, 'invite-code')).not.toHaveText(String(group.inviteCode));
    expect(await otherMia.call('GET', '/groups')).toEqual({ groups: [] });
    await button(tablet, 'Back').click();
    await expect(byId(tablet, 'award')).toContainText('Seven days runningMia ·');
});
