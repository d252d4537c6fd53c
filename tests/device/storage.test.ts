import { randomUUID } from 'node:crypto';

import { accountLayout } from '@/src/db/store/accountState';
import { commit } from '@/src/db/store/commit';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { DamagedRowsError, NewerFormatError, openRows } from '@/src/db/store/persistence/rows';
import { allRows, rowsWritten } from '@/src/db/store/tables';

import { generateHistory } from '../support/history';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, username, layout;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    username = randomUUID();
    phone = await new TestDevice(server.url).signIn(username);
    layout = accountLayout(phone.account.userId);
    for (const minutes of [1, 2, 3]) await phone.log({ minutes });
    await phone.account.sync();
    await phone.account.flush();
    phone.online = false;
});

test('a failed read overwrites nothing', async () => {
    const before = new Map(phone.rows);
    phone.diskFails = 'reads';
    await expect(phone.start()).rejects.toThrow();
    expect(phone.rows).toEqual(before);
    phone.diskFails = false;
    expect((await phone.start()).entries).toHaveLength(3);
});

test('a read that takes a minute is waited for, and nothing is written meanwhile', async () => {
    await phone.device.close();
    jest.useFakeTimers();
    const { read } = phone.host.disk;
    const write = jest.spyOn(phone.host.disk, 'write');
    phone.host.disk.read = (prefix) => new Promise((resolve) => setTimeout(() => resolve(read(prefix)), 60_000));
    const starting = phone.start();
    await jest.advanceTimersByTimeAsync(119_000);
    expect(write).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(2000);
    expect((await starting).entries).toHaveLength(3);
    jest.useRealTimers();
});

test.each(['{"cut', 'null', '{}'])(
    'the damaged row %s is not overwritten, and a repair fetches it again',
    async (damage) => {
        phone.rows.set(
            [...phone.rows.keys()].find((key) => key.includes('/entries/')),
            damage,
        );
        const before = new Map(phone.rows);
        const error = await phone.start().catch((thrown) => thrown);
        expect(error).toBeInstanceOf(DamagedRowsError);
        expect(phone.rows).toEqual(before);

        error.keysToRemove.forEach((key) => phone.rows.delete(key));
        phone.online = true;
        await (await phone.start()).account.sync();
        expect(phone.entries).toHaveLength(3);
    },
);

test('a store from a newer version is refused, not overwritten', async () => {
    phone.rows.set(`${layout.prefix}format`, '99');
    const before = new Map(phone.rows);
    await expect(phone.start()).rejects.toBeInstanceOf(NewerFormatError);
    expect(phone.rows).toEqual(before);
});

test('a store from the previous format gives the same three entries, once each', async () => {
    await phone.device.close();
    const intoOneBucket = (state) => ({ ...state, entries: { all: allRows(state.entries) } });
    const next = { ...layout, migrations: [...layout.migrations, jest.fn(intoOneBucket)] };
    for (let opening = 0; opening < 2; opening++) {
        const rows = await openRows(phone.host.disk, next);
        expect(
            allRows(rows.state.entries)
                .map(({ minutes }) => minutes)
                .sort(),
        ).toEqual([1, 2, 3]);
        await rows.write(rows.state);
    }
    expect(next.migrations.at(-1)).toHaveBeenCalledTimes(1);
});

test('a failed write is reported, and is made good by the next one', async () => {
    phone.diskFails = 'writes';
    await expect(phone.log({ minutes: 40 })).rejects.toBeInstanceOf(StorageWriteError);
    expect(phone.state.status.storageFailing).toBe(true);
    phone.diskFails = false;
    await phone.account.flush();
    expect(phone.state.status.storageFailing).toBe(false);
    expect((await phone.start()).entries).toHaveLength(4);
});

test('rows that were pulled but not stored are pulled again', async () => {
    const tablet = await new TestDevice(server.url).signIn(username);
    await tablet.log({ minutes: 50 });
    await tablet.account.sync();
    const { write } = phone.host.disk;
    phone.host.disk.write = async (rows) => {
        await write(new Map([...rows].filter(([key]) => !key.includes('/entries/'))));
        throw new Error('Only the small rows fitted.');
    };
    phone.online = true;
    await phone.account.sync();
    await expect(phone.account.flush()).rejects.toThrow();
    await phone.start();
    phone.host.disk.write = write;
    await phone.account.sync();
    expect(phone.entries).toHaveLength(4);
});

test('7,300 entries with 500-character notes persist in rows under 500 KB, and a save rewrites one of them', async () => {
    const entries = generateHistory({ entries: 7300, days: 3650, today: phone.state.status.today });
    await phone.dispatch(
        commit(rowsWritten({ entries: entries.map((entry) => ({ ...entry, note: '🥁'.repeat(500) })) })),
    );
    expect(Math.max(...[...phone.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(500_000);
    expect((await phone.start()).entries).toHaveLength(7303);

    const write = jest.spyOn(phone.host.disk, 'write');
    await phone.log();
    expect(
        write.mock.calls.flatMap(([rows]) => [...rows.keys()]).filter((key) => key.includes('/entries/')),
    ).toHaveLength(1);
});
