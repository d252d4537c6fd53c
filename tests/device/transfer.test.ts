import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { draftKept } from '@/src/db/log/drafts';
import { selectMilestones } from '@/src/db/milestones/progress';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { rowsWritten } from '@/src/db/store/tables';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { prepareExport } from '@/src/db/transfer/exportData';
import { importRows, planRows, undoImport } from '@/src/db/transfer/importLog';
import { CATALOGUE } from '@/src/domain/catalogue';
import { readLog, withImportIds, writeLog } from '@/src/domain/transfer';

import { generateHistory } from '../support/history';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const FILE = `Date,Minutes,Note
2024-03-14,25,first
2024-03-15,40,
2024-03-14,10,second
2024-03-14,10,second
2024-03-16,30,"a ""groove"", and
a fill"
2024-03-14,5,last
`;

let server;
beforeAll(async () => (server = await startStandIn()));
afterEach(() => server.heal());
afterAll(() => server.close());

const newDrummer = () => new TestDevice(server.url).signIn(`user-${randomUUID().slice(0, 8)}`);
const secondDevice = (phone) => new TestDevice(server.url).signIn(phone.session.username);
const rowsOf = (phone, text) =>
    withImportIds(readLog(new TextEncoder().encode(text), phone.state.status.today).entries);
const content = (phone) =>
    phone.entries.map(({ date, minutes, note, exerciseIds, source }) => ({ date, minutes, note, exerciseIds, source }));
const exported = (phone, format, withNotes = true) =>
    phone.dispatch(prepareExport({ format, withNotes, username: phone.session.username }));

async function importText(phone, text = FILE) {
    let receipt;
    const result = await phone.dispatch(importRows(rowsOf(phone, text), (kept) => (receipt = kept)));
    return { ...result, receipt };
}

describe('import', () => {
    test('keeps the order within a day on every device, and earns milestones quietly', async () => {
        const phone = await newDrummer();
        expect(await importText(phone)).toMatchObject({ added: 6, milestones: 3 });
        expect(phone.state.celebrationQueue).toEqual([]);
        await phone.account.sync();
        expect(selectUnsentCount(phone.state)).toBe(0);
        for (const device of [phone, await secondDevice(phone)]) {
            const day = device.entries.filter(({ date }) => date === '2024-03-14').reverse();
            expect(day.map(({ note }) => note)).toEqual(['first', 'second', 'second', 'last']);
        }
    });

    test('adds nothing twice: after a double tap, an edit, or on a second device', async () => {
        const phone = await newDrummer();
        const taps = await Promise.all([importText(phone), importText(phone)]);
        expect(taps.map(({ added }) => added)).toEqual([6, 0]);
        await phone.log({ id: phone.entries[0].id, minutes: 31, note: 'edited' });
        await phone.account.sync();
        const tablet = await secondDevice(phone);
        expect(planRows(tablet.state, rowsOf(tablet, FILE))).toEqual({ fresh: [], alreadyLogged: 6 });
        expect((await importText(tablet, `${FILE}2024-03-14,10,second\n`)).added).toBe(1);
    });

    test('two devices that import offline end with one copy, and lose no note', async () => {
        const phone = await newDrummer();
        const tablet = await secondDevice(phone);
        tablet.online = false;
        tablet.clockSkew = 5000;
        await importText(phone);
        await phone.log({ id: phone.entries[0].id, note: 'written by hand' });
        await phone.account.sync();
        await importText(tablet);
        tablet.online = true;
        for (const device of [tablet, phone]) await device.account.sync();
        expect(phone.entries).toHaveLength(6);
        expect(content(tablet)).toEqual(content(phone));
        expect([phone.entries[0].note, ...phone.entries[0].otherNotes]).toContain('written by hand');
    });

    test('Undo removes only what that import added, and the file can be imported again', async () => {
        const phone = await newDrummer();
        await phone.log({ date: '2024-03-14', minutes: 25, note: 'first' });
        await importText(phone, 'Date,Minutes\n2023-01-24,5\n');
        const [before, milestones] = [content(phone), selectMilestones(phone.state)];
        const { added, receipt } = await importText(phone);
        await phone.account.sync();
        await phone.start();
        await phone.device.wakeUp();

        expect([added, await phone.dispatch(undoImport(receipt))]).toEqual([5, 5]);
        expect([content(phone), selectMilestones(phone.state)]).toEqual([before, milestones]);
        await phone.account.sync();
        expect(content(await secondDevice(phone))).toEqual(before);

        const again = await importText(phone);
        await phone.account.sync();
        expect((await secondDevice(phone)).entries).toHaveLength(7);
        await phone.log({ id: phone.entries[0].id, note: 'edited, so kept' });
        expect(await phone.dispatch(undoImport(again.receipt))).toBe(4);
        expect(phone.entries[0].note).toBe('edited, so kept');
    });

    test('a failed write is reported, and can still be undone', async () => {
        const phone = await newDrummer();
        let receipt;
        phone.diskFails = 'writes';
        await expect(phone.dispatch(importRows(rowsOf(phone, FILE), (kept) => (receipt = kept)))).rejects.toThrow(
            StorageWriteError,
        );
        phone.diskFails = false;
        expect(await phone.dispatch(undoImport(receipt))).toBe(6);
    });

    test('200,000 rows get distinct ids, go in and come out again', async () => {
        const phone = await newDrummer();
        phone.online = false;
        const rows = withImportIds(
            Array.from({ length: 200_000 }, (_, i) => ({
                date: `20${10 + (i % 10)}-01-01`,
                minutes: 1 + (i % 7),
                note: i % 2 ? `n${i}` : '',
                exerciseIds: [],
                source: 'manual',
            })),
        );
        let receipt;
        await phone.dispatch(importRows(rows, (kept) => (receipt = kept)));
        expect(phone.entries).toHaveLength(200_000);
        expect(await phone.dispatch(undoImport(receipt))).toBe(200_000);
    });
});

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
        expect((await importText(phone, file.text)).added).toBe(0);
        const other = await newDrummer();
        await importText(other, file.text);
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

        for (const format of ['csv', 'json'])
            expect((await exported(phone, format, false)).file.text).not.toContain('secret');
        const { text } = (await exported(phone, 'json')).file;
        expect(text).not.toContain(phone.session.token);
        expect(JSON.parse(text)).toMatchObject({
            entries: [{ note: 'secret note', otherNotes: ['secret conflict'], unsent: true }],
            drafts: [{ note: 'secret draft' }],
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
            writeLog([], { withNotes: true }),
        ]);
        server.heal();
        expect((await exported(tablet, 'csv')).missing).toEqual([]);
    });
});
