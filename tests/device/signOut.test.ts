import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { authCalls } from '@/src/api/authCalls';
import { draftKept } from '@/src/db/log/drafts';
import { deleteEntries } from '@/src/db/log/entries';
import { selectUnconfirmed } from '@/src/db/session/unconfirmed';
import { commit } from '@/src/db/store/commit';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { newRows } from '@/src/db/sync/edits';
import { startTimer } from '@/src/db/timer/timer';
import { checkpointRun, newRun } from '@/src/db/trainer/trainerRun';
import { CATALOGUE } from '@/src/domain/catalogue';

import { openDatabase } from '../../server/db/open';
import { IN_MEMORY } from '../../server/db/sqlite';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let database, server, tablet, mia;

beforeAll(async () => {
    database = await openDatabase({ file: IN_MEMORY });
    server = await startStandIn({ database });
});
afterAll(async () => {
    await server.close();
    await database.db.destroy();
});
beforeEach(async () => {
    server.heal();
    mia = randomUUID();
    tablet = await new TestDevice(server.url).signIn(mia);
    await tablet.log({ note: 'already sent' });
    await tablet.account.sync();
});

const NOTHING = { log: 0, changes: 0, drafts: 0, timer: 0, runs: 0 };
const storedText = () => [...tablet.rows].join();
const serverEntries = async () => (await new TestDevice(server.url).signIn(mia)).entries;
const isRevoked = (token) =>
    expect(tablet.host.transport(authCalls.signOutOthers(), token)).rejects.toMatchObject({ status: 401 });
const writeDraft = () =>
    tablet.dispatch(draftKept({ form: 'new', draft: { id: randomUUID(), note: 'half a thought' } }));

/** Leaves the server as a restore from before the first entry would. */
async function restoreEmpty() {
    await sql`delete from notes`.execute(database.db);
    await sql`delete from entries`.execute(database.db);
    await sql`update meta set value = ${randomUUID()} where name = 'epoch'`.execute(database.db);
}

test('with everything confirmed, it asks nothing, revokes the token and leaves no trace', async () => {
    const { token, account } = tablet.session;
    expect(await tablet.device.signOut()).toEqual({ signedOut: true, synced: true });
    await tablet.device.wakeUp();
    for (const trace of ['already sent', token, account.userId, mia]) expect(storedText()).not.toContain(trace);
    expect(tablet.host.cancelNotifications).toHaveBeenCalled();
    expect(tablet.host.clearExportFiles).toHaveBeenCalledWith(account.userId);
    await isRevoked(token);
});

test('just after a restore, it gives the server the 30 entries that it lost', async () => {
    for (let i = 1; i < 30; i++) await tablet.log();
    await tablet.account.sync();
    await restoreEmpty();
    expect((await tablet.device.signOut()).signedOut).toBe(true);
    expect(await serverEntries()).toHaveLength(30);
});

test('a deletion that could still be undone is sent', async () => {
    await tablet.dispatch(deleteEntries([tablet.entries[0].id]));
    expect((await tablet.device.signOut()).signedOut).toBe(true);
    expect(await serverEntries()).toEqual([]);
});

test('offline, it names the whole log and keeps it, from a sibling too', async () => {
    await restoreEmpty();
    tablet.online = false;
    await tablet.dispatch(commit(tablet.dispatch(newRows('breaks', [{ id: randomUUID(), date: '2026-03-04' }]))));
    expect(await tablet.device.signOut()).toEqual({ signedOut: false, synced: false });
    expect(selectUnconfirmed(tablet.state, false)).toEqual({ ...NOTHING, log: 1, changes: 1 });
    await tablet.device.signOut('keep');

    tablet.online = true;
    await (await tablet.start()).signIn(randomUUID());
    expect(tablet.entries).toEqual([]);
    await tablet.device.signOut();
    await tablet.signIn(mia);
    expect(await serverEntries()).toMatchObject([{ note: 'already sent' }]);
});

test.each([
    ['drafts', writeDraft],
    ['timer', () => tablet.dispatch(startTimer(randomUUID()))],
    ['runs', () => tablet.dispatch(checkpointRun(tablet.dispatch(newRun(CATALOGUE[0], 0, randomUUID)), 90))],
])('it names and keeps %s, and clears what the server confirmed', async (sort, make) => {
    await make();
    expect(await tablet.device.signOut()).toEqual({ signedOut: false, synced: true });
    expect(selectUnconfirmed(tablet.state, true)).toEqual({ ...NOTHING, [sort]: 1 });
    await tablet.device.signOut('keep');
    expect(storedText()).not.toContain('already sent');

    await (await tablet.start()).signIn(mia);
    expect(selectUnconfirmed(tablet.state, true)).toEqual({ ...NOTHING, [sort]: 1 });
    expect(tablet.entries).toMatchObject([{ note: 'already sent' }]);
});

test('discarding a draft does not discard a log that has since become unconfirmed', async () => {
    writeDraft();
    tablet.online = false;
    expect(await tablet.device.signOut('discardUnsent')).toEqual({ signedOut: false, synced: false });
    tablet.online = true;
    expect((await tablet.device.signOut('discardUnsent')).signedOut).toBe(true);
    expect(storedText()).not.toContain('half a thought');
});

test('discarding offline clears all but the token at once, and revokes that at the next contact', async () => {
    const { token } = tablet.session;
    tablet.online = false;
    await tablet.device.signOut('discardAll');
    expect(storedText()).not.toMatch(new RegExp(`already sent|${mia}|verifier`));
    tablet.online = true;
    await (await tablet.start()).device.wakeUp();
    await isRevoked(token);
});

test('on a full disk, keeping stays signed in until what is in memory has been saved', async () => {
    tablet.online = false;
    tablet.diskFails = 'writes';
    await expect(tablet.log({ note: 'only in memory' })).rejects.toThrow(StorageWriteError);
    await expect(tablet.device.signOut('keep')).rejects.toThrow(StorageWriteError);
    expect(tablet.entries).toHaveLength(2);

    tablet.diskFails = false;
    await tablet.device.signOut('keep');
    tablet.online = true;
    await (await tablet.start()).signIn(mia);
    expect(await serverEntries()).toHaveLength(2);
});

test('a kill after any write of a sign-out that keeps a draft loses nothing', async () => {
    writeDraft();
    await tablet.account.flush();
    const disks = [];
    const { write } = tablet.host.disk;
    tablet.host.disk.write = (rows) => write(rows).then(() => void disks.push(new Map(tablet.rows)));
    await tablet.device.signOut('keep');
    expect(disks.length).toBeGreaterThan(2);
    for (const disk of [...disks]) {
        const restarted = new TestDevice(server.url);
        disk.forEach((value, key) => restarted.rows.set(key, value));
        await restarted.signIn(mia);
        expect([restarted.entries.length, restarted.state.drafts.forms.new.note]).toEqual([1, 'half a thought']);
    }
});
