import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as z from 'zod';

import { startChallenge } from '@/src/db/challenges/challenges';
import { draftKept } from '@/src/db/log/drafts';
import { selectMilestones, selectStreaks } from '@/src/db/milestones/progress';
import { addPiece, setPin } from '@/src/db/pieces/editPieces';
import { markBreak } from '@/src/db/profile/breaks';
import { changeSettings, completeOnboarding, selectProfile } from '@/src/db/profile/profile';
import { changeWeeklyGoal, selectWeekStreaks } from '@/src/db/profile/weeks';
import { accountReducer } from '@/src/db/store/accountState';
import { liveRows, rowsWritten } from '@/src/db/store/tables';
import { newRows } from '@/src/db/sync/edits';
import { signedOutKeepingUnsent } from '@/src/db/sync/events';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { selectLadders } from '@/src/db/trainer/ladders';
import { selectPointsHeld } from '@/src/db/trainer/points';
import { exportFile, prepareExport } from '@/src/db/transfer/exportData';
import { undoImport } from '@/src/db/transfer/undoImport';
import { CATALOGUE } from '@/src/domain/catalogue';
import { toDay } from '@/src/domain/dates/calendar';
import { goalChanges } from '@/src/domain/transfer/goalHistory';
import { portableRow } from '@/src/domain/transfer/records';

import { climbs, passAt } from '../support/climbs';
import { generateHistory } from '../support/history';
import { content, importFile, previewOf } from '../support/importing';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server;
beforeAll(async () => (server = await startStandIn()));
afterEach(() => server.heal());
afterAll(() => server.close());

const newDrummer = () => new TestDevice(server.url).signIn(`user-${randomUUID().slice(0, 8)}`);
const secondDevice = (phone) => new TestDevice(server.url).signIn(phone.session.username);
const exported = (phone, format, withNotes = true) =>
    phone.dispatch(prepareExport({ format, withNotes, username: phone.session.username }));

describe('export', () => {
    test('offline and with unsent entries, then import, gives the same log', async () => {
        const phone = await newDrummer();
        phone.online = false;
        await phone.dispatch(
            rowsWritten({ entries: generateHistory({ entries: 300, days: 40, today: phone.state.status.today }) }),
        );
        await phone.log({ note: '=Slow, then "fast"\nleft hand' });
        const { file, missing } = await exported(phone, 'csv');
        expect(missing).toEqual(['latest']);
        expect((await importFile(phone, file.text)).added).toBe(0);
        const other = await newDrummer();
        await importFile(other, file.text);
        expect(content(other)).toEqual(content(phone));
    });

    test('without notes, no note is anywhere in either file, and the token never is', async () => {
        const phone = await newDrummer();
        phone.online = false;
        const [entry] = generateHistory({ entries: 1, days: 1, today: phone.state.status.today });
        phone.dispatch(rowsWritten({ entries: [{ ...entry, note: 'secret note', otherNotes: ['secret conflict'] }] }));
        const draft = {
            ...entry,
            minutes: '5',
            note: 'secret draft',
            startingNote: 'secret start',
            dismissedNotes: ['secret'],
        };
        phone.dispatch(draftKept({ form: 'new', draft }));
        await phone.dispatch(setPin('flam', 'secret pin'));

        for (const format of ['csv', 'json'])
            expect((await exported(phone, format, false)).file.text).not.toContain('secret');
        const { text } = (await exported(phone, 'json')).file;
        expect(text).not.toContain(phone.session.token);
        expect(JSON.parse(text)).toMatchObject({
            entries: [{ note: 'secret note', otherNotes: ['secret conflict'] }],
            drafts: [{ note: 'secret draft' }],
            pins: [{ id: 'flam', text: 'secret pin' }],
            groups: null,
            missing: ['latest', 'groups'],
        });
    });

    test('the JSON holds every kind of data, and only the user’s own part of a group', async () => {
        const [teacher, student] = [await newDrummer(), await newDrummer()];
        const post = (phone, path, body) => phone.account.call({ method: 'POST', path, body, reply: z.any() });
        const { id, inviteCode } = await post(teacher, '/groups', { name: 'Monday' });
        await post(student, '/groups/join', { code: inviteCode });
        for (let i = 0; i < 31; i++) await post(teacher, `/groups/${id}/posts`, { text: `Post ${i}` });
        await post(teacher, `/groups/${id}/events`, { title: 'Concert', startsAt: Date.now() });
        await post(teacher, `/groups/${id}/awards`, { userId: student.account.userId, title: 'Best roll' });
        await post(teacher, `/groups/${id}/challenges`, { minutesPerDay: 5, days: 1 });
        await post(student, `/groups/${id}/cheers`, { presetId: 'onFire' });
        const [{ id: exerciseId, ladder }] = CATALOGUE;
        const [at, date] = [Date.now(), student.state.status.today];
        student.dispatch(
            rowsWritten({
                attempts: [
                    {
                        id: randomUUID(),
                        exerciseId,
                        bpm: ladder[0],
                        rating: 'ok',
                        seconds: 90,
                        at,
                        date,
                        updatedAt: at,
                    },
                ],
            }),
        );
        await student.log();

        expect(JSON.parse((await exported(student, 'json')).file.text)).toMatchObject({
            username: student.session.username,
            missing: [],
            profile: { firstName: 'Sam', birthYear: 1990 },
            points: { allTimePoints: 0 },
            entries: [{ minutes: 10 }],
            attempts: [{ seconds: 90 }],
            progress: [{ exerciseId, unlockedIndex: 1 }],
            milestones: [{ type: 'tempoUnlocked' }],
            challenges: [{ minutesPerDay: 5, groupId: id }],
            groups: [
                {
                    name: 'Monday',
                    role: 'student',
                    cheers: [{ presetId: 'onFire' }],
                    awards: [{ title: 'Best roll' }],
                    posts: [],
                },
            ],
        });
        const { text } = (await exported(teacher, 'json')).file;
        const [group] = JSON.parse(text).groups;
        expect(group).toMatchObject({ events: [{ title: 'Concert' }], challengesGiven: [{ days: 1 }], cheers: [] });
        expect(group.posts).toHaveLength(31);
        for (const hidden of [student.account.userId, inviteCode]) expect(text).not.toContain(hidden);
    });

    test('a device that has not caught up says so, in the file’s name too', async () => {
        const phone = await newDrummer();
        await phone.log();
        await phone.account.sync();
        server.fail({ path: '/sync' });
        const tablet = await secondDevice(phone);
        const { file, missing } = await exported(tablet, 'csv');
        expect([missing, file.name, file.text]).toEqual([
            ['history'],
            expect.stringMatching(/-incomplete\.csv$/),
            '\uFEFFDate,Minutes,Note,Exercises,Source\r\n',
        ]);
        server.heal();
        expect((await exported(tablet, 'csv')).missing).toEqual([]);
    });

    test('a store that was signed out, and holds only unsent rows, can still be exported', async () => {
        const phone = await newDrummer();
        phone.online = false;
        await phone.log({ note: 'unsent' });
        const state = accountReducer(phone.state, signedOutKeepingUnsent());
        const { file, missing } = await exportFile(
            state,
            { format: 'json', withNotes: true, username: 'sam' },
            { now: 5 },
        );
        expect(missing).toEqual(['history', 'groups']);
        expect(await importFile(await newDrummer(), file.text)).toMatchObject({ added: 1 });
    });
});

describe('restoring', () => {
    const facts = ({ state, entries }) => ({
        log: entries.map((entry) => portableRow('entries', entry)),
        others: ['pieces', 'pins', 'breaks', 'ownMilestones', 'challenges'].map((kind) =>
            liveRows(state[kind])
                .map((row) => portableRow(kind, row))
                .sort((a, b) => a.id.localeCompare(b.id)),
        ),
        goals: goalChanges(selectProfile(state)),
        streaks: [selectStreaks(state), selectWeekStreaks(state)],
        ladders: selectLadders(state),
        milestones: selectMilestones(state),
    });

    test('after the account is deleted, a new one is equal to it', async () => {
        const phone = await newDrummer();
        const { username } = phone.session;
        const { today } = phone.state.status;
        await phone.dispatch(changeSettings({ dailyGoalMin: 45, firstWeekday: 0 }));
        await phone.dispatch(changeWeeklyGoal(2));
        await phone.dispatch(markBreak(toDay(today) - 14, true));
        const jig = await phone.dispatch(addPiece({ title: 'Jig', folder: 'Folk', targetBpm: 100 }));
        await phone.dispatch(setPin(jig, 'Start at 80'));
        const gig = { id: randomUUID(), title: 'First gig', date: today, badge: 'star', exerciseId: jig };
        phone.dispatch(phone.dispatch(newRows('ownMilestones', [gig])));
        await phone.dispatch(startChallenge({ id: randomUUID(), exerciseId: jig, minutesPerDay: 5, days: 3 }));
        const entries = generateHistory({ entries: 500, days: 200, today });
        phone.dispatch(rowsWritten({ entries, attempts: climbs(CATALOGUE.slice(0, 3), today, 30) }));
        await phone.log({
            minutes: 30,
            exerciseIds: [jig, 'flam'],
            parts: [{ exerciseId: jig, minutes: 20, bpm: 100 }],
        });
        const { text } = (await exported(phone, 'json')).file;
        const before = facts(phone);
        expect(await phone.device.deleteAccount()).toBe('deleted');

        await phone.signIn(username);
        const ownGoals = goalChanges(selectProfile(phone.state));
        expect(await importFile(phone, text)).toMatchObject({ added: 501 });
        await phone.account.sync();
        expect(selectUnsentCount(phone.state)).toBe(0);
        for (const device of [phone, await secondDevice(phone)]) expect(facts(device)).toEqual(before);

        const again = await previewOf(phone, text);
        expect([again.plan.fresh, Object.values(again.plan.records).flat(), again.goals]).toEqual([[], [], undefined]);

        await phone.dispatch(undoImport());
        await phone.account.sync();
        const undone = facts(await secondDevice(phone));
        expect([undone.log, undone.goals.slice(1)]).toEqual([
            [],
            ownGoals.filter((change) => !('firstWeekday' in change)),
        ]);
        // The challenge stays, and with it its piece.
        expect(undone.others.map(({ length }) => length)).toEqual([1, 0, 0, 0, 1]);
    });

    test('a file of version 1 loads, and its runs earn no Drum Points', async () => {
        const text = readFileSync(join(__dirname, 'fixtures/export-1.json'), 'utf8');
        const old = JSON.parse(text);
        const phone = await new TestDevice(server.url).start();
        await phone.device.signIn({
            username: `user-${randomUUID().slice(0, 8)}`,
            password: 'paradiddle-88',
            create: true,
        });
        const birthYear = new Date().getFullYear() - 10;
        await phone.dispatch(
            completeOnboarding({ firstName: 'Sam', birthYear, dailyGoalMin: 60, drumPointsEnabled: true }),
        );
        await phone.account.sync();

        expect((await previewOf(phone, text)).skipped.map(({ reason }) => reason.code)).toEqual(['givenChallenge']);
        await importFile(phone, text);
        await phone.account.sync();
        const tablet = await secondDevice(phone);
        expect(tablet.entries.reverse()).toMatchObject(old.entries.map(({ updatedAt, unsent, ...entry }) => entry));
        expect([...selectLadders(tablet.state).values()]).toMatchObject(old.progress);
        expect(selectMilestones(tablet.state)).toEqual(
            expect.arrayContaining(old.milestones.map(expect.objectContaining)),
        );
        expect(liveRows(tablet.state.challenges)).toHaveLength(1);

        const { today } = phone.state.status;
        const run = passAt('drag', 0, today, { at: Date.now(), seconds: 180 });
        await importFile(phone, JSON.stringify({ ...old, attempts: [run] }));
        expect(selectPointsHeld(phone.state).allTimePoints).toBe(0);
        await phone.account.sync();
        expect([selectLadders(phone.state).has('drag'), selectPointsHeld(phone.state).allTimePoints]).toEqual([
            true,
            0,
        ]);
    });

    test('an entry that version 1 imported is still known by its row after an edit', async () => {
        const phone = await newDrummer();
        const [entry] = JSON.parse(readFileSync(join(__dirname, 'fixtures/export-1.json'), 'utf8')).entries;
        phone.dispatch(rowsWritten({ entries: [{ ...entry, minutes: 50, note: 'Edited' }] }));
        expect(await importFile(phone, 'Date,Minutes,Note\n2026-03-10,45,From my sheet')).toMatchObject({ added: 0 });
    });
});
