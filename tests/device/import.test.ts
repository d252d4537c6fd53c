import { randomUUID } from 'node:crypto';

import { selectMilestones } from '@/src/db/milestones/progress';
import { selectPieces } from '@/src/db/pieces/pieces';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { Cancelled } from '@/src/db/transfer/pacing';
import { selectLastImport, undoImport } from '@/src/db/transfer/undoImport';

import { content, importFile, previewOf } from '../support/importing';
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
const BARE = 'Date,Minutes\n2024-03-14,25\n2024-03-15,40\n';
const FULLER =
    'Date,Minutes,Piece,BPM,Note\n2024-03-14,25,Jig,90,Loose\n2024-03-15,40,Reel,,Tight\n2024-03-16,5,Polka,,\n';
const manyRows = (count) =>
    `Date,Minutes,Note\n${Array.from({ length: count }, (_, i) => `20${10 + (i % 10)}-01-01,${20 + (i % 7)},${i % 2 ? `n${i}` : ''}`).join('\n')}`;

let server;
beforeAll(async () => (server = await startStandIn()));
afterEach(() => server.heal());
afterAll(() => server.close());

const newDrummer = () => new TestDevice(server.url).signIn(`user-${randomUUID().slice(0, 8)}`);
const secondDevice = (phone) => new TestDevice(server.url).signIn(phone.session.username);
const titles = (phone) => [...selectPieces(phone.state).byId.values()].map(({ title }) => title).sort();

async function syncAll(...devices) {
    for (const device of devices) {
        device.online = true;
        await device.account.sync();
    }
}

describe('import', () => {
    test('keeps the order within a day on every device, and earns milestones quietly', async () => {
        const phone = await newDrummer();
        expect(await importFile(phone, FILE)).toEqual({
            added: 6,
            completed: 0,
            milestones: selectMilestones(phone.state).length,
        });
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
        await Promise.all([importFile(phone, FILE), importFile(phone, FILE)]);
        expect([phone.entries.length, selectLastImport(phone.state).added]).toEqual([6, 6]);
        await phone.log({ id: phone.entries[0].id, minutes: 31, note: 'edited' });
        await phone.account.sync();
        const tablet = await secondDevice(phone);
        expect((await previewOf(tablet, FILE)).plan.alreadyThere).toHaveLength(6);
        expect((await importFile(tablet, `${FILE}2024-03-14,10,second\n`)).added).toBe(1);
    });

    test('brings back an entry that was deleted', async () => {
        const phone = await newDrummer();
        await importFile(phone, FILE);
        await phone.remove(phone.entries[0].id);
        await phone.account.sync();
        expect((await importFile(phone, FILE)).added).toBe(1);
        await phone.account.sync();
        expect((await secondDevice(phone)).entries).toHaveLength(6);
    });

    test('two devices that import offline end with one copy, and lose no note', async () => {
        const phone = await newDrummer();
        const tablet = await secondDevice(phone);
        tablet.online = false;
        tablet.clockSkew = 5000;
        await importFile(phone, FULLER);
        await phone.log({ id: phone.entries[1].id, note: 'written by hand' });
        await phone.account.sync();
        await importFile(tablet, FULLER);
        await syncAll(tablet, phone);
        expect([phone.entries.length, titles(phone)]).toEqual([3, ['Jig', 'Polka', 'Reel']]);
        expect(content(tablet)).toEqual(content(phone));
        expect([phone.entries[1].note, ...phone.entries[1].otherNotes]).toContain('written by hand');
    });

    test('that is cancelled midway leaves the log as it was', async () => {
        const phone = await newDrummer();
        await phone.log();
        const [before, control] = [content(phone), new AbortController()];
        phone.account.store.subscribe(() => phone.entries.length > 1 && control.abort());
        await expect(importFile(phone, manyRows(2000), {}, { signal: control.signal })).rejects.toThrow(Cancelled);
        await phone.account.sync();
        expect([content(phone), content(await secondDevice(phone)), selectLastImport(phone.state)]).toEqual([
            before,
            before,
            undefined,
        ]);
    });

    test('20,000 rows get distinct ids, go in and come out again', async () => {
        const phone = await newDrummer();
        phone.online = false;
        await importFile(phone, manyRows(20_000));
        expect(phone.entries).toHaveLength(20_000);
        expect(Math.max(...[...phone.rows.values()].map(({ length }) => length))).toBeLessThan(500_000);
        expect((await phone.dispatch(undoImport())).added).toBe(20_000);
    });
});

describe('Undo', () => {
    test('removes only what that import added, also after a restart, and the file can be imported again', async () => {
        const phone = await newDrummer();
        await phone.log({ date: '2024-03-14', minutes: 25, note: 'first' });
        await importFile(phone, 'Date,Minutes\n2023-01-24,5\n');
        const [before, milestones] = [content(phone), selectMilestones(phone.state)];
        await importFile(phone, FILE);
        await phone.account.sync();
        await phone.start();
        await phone.device.wakeUp();

        expect(await phone.dispatch(undoImport())).toMatchObject({ added: 5, edited: 0 });
        expect([content(phone), selectMilestones(phone.state), selectLastImport(phone.state)]).toEqual([
            before,
            milestones,
            undefined,
        ]);
        await phone.account.sync();
        expect(content(await secondDevice(phone))).toEqual(before);

        await importFile(phone, FILE);
        await phone.account.sync();
        expect((await secondDevice(phone)).entries).toHaveLength(7);
        await phone.log({ id: phone.entries[0].id, note: 'edited, so kept' });
        expect(await phone.dispatch(undoImport())).toMatchObject({ added: 4, edited: 1 });
        expect(phone.entries[0].note).toBe('edited, so kept');
    });

    test('takes back completions, and the new pieces that nothing else uses', async () => {
        const phone = await newDrummer();
        await importFile(phone, BARE);
        const before = content(phone);
        expect(await importFile(phone, FULLER)).toMatchObject({ added: 1, completed: 2 });
        const id = await phone.log({ exerciseIds: [selectPieces(phone.state).byTitle.get('reel')] });
        await phone.account.sync();

        expect(await phone.dispatch(undoImport())).toEqual({ added: 1, completed: 2, pieces: 2, edited: 0 });
        await phone.remove(id);
        await phone.account.sync();
        const tablet = await secondDevice(phone);
        expect([content(tablet), titles(tablet), tablet.entries.flatMap(({ otherNotes = [] }) => otherNotes)]).toEqual([
            before,
            ['Reel'],
            [],
        ]);
    });

    test.each(['seen', 'not seen'])('keeps another device’s edits, %s, and the piece that they use', async (seen) => {
        const phone = await newDrummer();
        await importFile(phone, BARE);
        await importFile(phone, FULLER);
        await phone.account.sync();
        const tablet = await secondDevice(phone);
        await tablet.log({ id: tablet.entries[0].id, minutes: 6 });
        await tablet.log({ id: tablet.entries[1].id, note: 'Rewritten' });
        await tablet.account.sync();
        if (seen === 'seen') await phone.account.sync();

        phone.online = false;
        phone.clockSkew = 5000;
        await phone.dispatch(undoImport());
        await syncAll(phone, tablet);
        expect(tablet.entries).toMatchObject([{ minutes: 6 }, { note: 'Rewritten' }, { note: '', exerciseIds: [] }]);
        expect(content(phone)).toEqual(content(tablet));
        expect(titles(tablet)).toEqual(['Jig', 'Polka', 'Reel']);

        await phone.dispatch(undoImport());
        expect(titles(phone)).toEqual(seen === 'seen' ? ['Polka', 'Reel'] : ['Polka']);
    });

    test.each([1, 2, 3, 4, 5])(
        'covers every entry on the disk when the app is closed after %i writes',
        async (writes) => {
            const phone = await newDrummer();
            phone.online = false;
            const { disk } = phone.host;
            const { write } = disk;
            disk.write = (rows) => (writes-- > 0 ? write(rows) : Promise.reject(new Error('Closed')));
            await expect(importFile(phone, manyRows(2000))).rejects.toThrow(StorageWriteError);
            await phone.start();
            disk.write = write;
            await phone.dispatch(undoImport());
            expect(phone.entries).toEqual([]);
        },
    );

    test('is not on offer after a sign-out', async () => {
        const phone = await newDrummer();
        const { username } = phone.session;
        await importFile(phone, FILE);
        await phone.account.sync();
        await phone.device.signOut('discardAll');
        expect(selectLastImport((await phone.signIn(username)).state)).toBeUndefined();
    });
});
