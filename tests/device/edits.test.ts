import { randomUUID } from 'node:crypto';

import { deleteEntries } from '@/src/db/log/entries';
import { commit } from '@/src/db/store/commit';
import { selectClockError } from '@/src/db/store/status';
import { allRows, liveRows, rowsWritten } from '@/src/db/store/tables';
import { editedRows, newRows, retractedRows } from '@/src/db/sync/edits';
import { selectRefusedRows, selectUnsentCount } from '@/src/db/sync/queue';
import { discardRefused, mendRefused } from '@/src/db/sync/refused';
import { UNDO_WINDOW_MS } from '@/src/db/sync/undoable';
import { addDays, DAY_MS } from '@/src/domain/dates/calendar';

import { passAt } from '../support/climbs';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, tablet, id;
let ahead = 0;
const now = () => Date.now() + ahead;

beforeAll(async () => void (server = await startStandIn({ now })));
afterAll(() => server.close());
beforeEach(async () => {
    const username = randomUUID();
    phone = await new TestDevice(server.url, now).signIn(username);
    id = await phone.log({ minutes: 32, note: 'first' });
    await phone.account.sync();
    tablet = await new TestDevice(server.url, now).signIn(username);
});

async function sync(...devices) {
    for (const device of devices) {
        device.online = true;
        await device.account.sync();
    }
}

test('minutes and a link on one device and the note on another all survive, with no second version', async () => {
    phone.online = tablet.online = false;
    await tablet.log({ id, minutes: 75, exerciseIds: ['flam'] });
    ahead += 1000;
    await phone.log({ id, note: 'first, and more' });
    await sync(phone, tablet, phone);
    for (const { entries } of [phone, tablet]) {
        expect(entries).toMatchObject([{ minutes: 75, exerciseIds: ['flam'], note: 'first, and more' }]);
        expect(entries[0].otherNotes).toBeUndefined();
    }
});

test('of two edits made offline, each keeps its own time', async () => {
    phone.online = false;
    await phone.log({ id, minutes: 1 });
    ahead += 1000;
    await tablet.log({ id, minutes: 2 });
    ahead += 1000;
    await phone.log({ id, note: 'last' });
    await sync(tablet, phone);
    expect(phone.entries).toMatchObject([{ minutes: 2, note: 'last' }]);
});

test.each(['before the deletion', 'during Undo’s time', 'after the Undo'])(
    'a rewrite made offline survives a deletion and its Undo when it arrives %s',
    async (arrival) => {
        const arrive = (moment) => (moment === arrival ? sync(phone) : undefined);
        phone.online = false;
        await phone.log({ id, note: 'rewritten' });
        ahead += 1000;
        await arrive('before the deletion');
        const removal = await tablet.dispatch(deleteEntries([id]));
        await sync(tablet);
        await arrive('during Undo’s time');
        await removal.undo();
        await sync(tablet, phone, tablet);
        for (const { entries } of [phone, tablet]) expect(entries).toMatchObject([{ id, note: 'rewritten' }]);
    },
);

test('a deletion is sent once its Undo has lapsed, or after a restart', async () => {
    const other = await phone.log();
    await phone.dispatch(deleteEntries([id]));
    ahead += UNDO_WINDOW_MS;
    await sync(phone, tablet);
    expect(tablet.entries).toMatchObject([{ id: other }]);
    await phone.dispatch(deleteEntries([other]));
    await sync(await phone.start(), tablet);
    expect(tablet.entries).toEqual([]);
});

test('one Undo brings back two quick deletions', async () => {
    const other = await phone.log();
    await phone.dispatch(deleteEntries([id]));
    const removal = await phone.dispatch(deleteEntries([other]));
    await removal.undo();
    expect([removal.count, phone.entries.length]).toEqual([2, 2]);
});

test('taking back a row or a field loses to an edit that the device has not seen', async () => {
    const [edited, plain] = [await phone.log({ minutes: 7 }), await phone.log({ minutes: 8 })];
    await phone.log({ id, minutes: 60, exerciseIds: ['flam'] });
    await sync(phone, tablet);
    tablet.online = false;
    await tablet.log({ id: edited, note: 'my own work' });
    await tablet.log({ id, minutes: 61 });
    ahead += 1000;
    const edits = [
        { id: edited, deleted: true },
        { id: plain, deleted: true },
        { id, minutes: 32, exerciseIds: [] },
    ];
    await phone.dispatch(commit(phone.dispatch(retractedRows('entries', edits))));
    await sync(phone, tablet, phone);
    expect(phone.entries).toMatchObject([
        { id: edited, minutes: 7, note: 'my own work' },
        { id, minutes: 61, exerciseIds: [] },
    ]);
});

test('a piece’s title on one device and its target on another both survive', async () => {
    const piece = { id, title: 'Rosana', folder: null, targetBpm: null, earlierTargets: [], archived: false };
    await phone.dispatch(commit(phone.dispatch(newRows('pieces', [{ ...piece, mergedInto: null }]))));
    await sync(phone, tablet);
    phone.online = tablet.online = false;
    await phone.dispatch(commit(phone.dispatch(editedRows('pieces', [{ id, title: 'Rosanna' }]))));
    await tablet.dispatch(commit(tablet.dispatch(editedRows('pieces', [{ id, targetBpm: 86 }]))));
    await sync(tablet, phone);
    expect(liveRows(phone.state.pieces)).toMatchObject([{ title: 'Rosanna', targetBpm: 86 }]);
});

describe('with a clock that is a year ahead', () => {
    let trueToday;
    beforeEach(async () => {
        trueToday = phone.state.status.today;
        phone.clockSkew = 365 * DAY_MS;
        await phone.account.wakeUp();
    });

    test('the device knows the true date, until the clock is put right', async () => {
        expect(selectClockError(phone.state)).toEqual({ trueToday, daysAhead: 365 });
        phone.clockSkew = 0;
        await phone.account.wakeUp();
        expect(selectClockError(phone.state)).toBeUndefined();
    });

    test('a refused run can be moved to the true day', async () => {
        await phone.dispatch(commit(rowsWritten({ attempts: [passAt('flam', 0, addDays(trueToday, 365))] })));
        await sync(phone);
        expect(selectRefusedRows(phone.state)).toMatchObject([
            { kind: 'attempts', row: { refused: { field: 'date' } } },
        ]);
        await phone.dispatch(mendRefused(selectRefusedRows(phone.state)));
        await sync(phone, tablet);
        expect(selectUnsentCount(phone.state)).toBe(0);
        expect(allRows(tablet.state.attempts)).toMatchObject([{ date: trueToday }]);
    });

    test('discarding a refused edit brings back the server’s version, and a refused entry just goes', async () => {
        await phone.log({ id, date: addDays(trueToday, 365), note: 'wrong' });
        await phone.log();
        await sync(phone);
        for (const refused of selectRefusedRows(phone.state)) await phone.dispatch(discardRefused(refused));
        await sync(await phone.start());
        expect(phone.entries).toEqual(tablet.entries);
        expect(selectUnsentCount(phone.state)).toBe(0);
    });
});
