import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/server/db/open';
import { accountCalls } from '@/src/api/accountCalls';
import { changeSettings, selectProfile } from '@/src/db/profile/profile';
import { commit } from '@/src/db/store/commit';
import { liveRows } from '@/src/db/store/tables';
import { editedRows } from '@/src/db/sync/edits';
import { selectUnsentCount } from '@/src/db/sync/queue';

import formatOne from './fixtures/format-1.json';
import { NOON, overHttp, withToken } from '../server/harness';
import { loadFixture } from '../server/released';
import { onBothDatabases } from '../support/databases';
import { startStandIn } from '../support/standIn';
import { closeDevices, TestDevice } from '../support/testDevice';

// The recipes of docs/architecture.md, followed from a database and a device store that version 0.1.0 wrote.

// A kind that the app does not have: one schema, and one line in the table.
jest.mock('@/src/domain/sync/kinds', () => {
    const z = require('zod');
    const { idField } = require('@/src/domain/contract/fields');
    const { versionShape } = require('@/src/domain/contract/rows');
    const table = jest.requireActual('@/src/domain/sync/kinds');
    const schema = z.object({ id: idField, maker: z.string().min(1), inches: z.int(), ...versionShape });
    table.KINDS.cymbals = table.EDIT_RULES.cymbals = table.editable(schema, { limit: 100 });
    table.SYNCED_KINDS.push('cymbals');
    return table;
});

onBothDatabases((newDatabase) => {
    let database, server, elsewhere, phone;

    beforeEach(async () => {
        const { location, student, epoch } = await loadFixture(await newDatabase());
        database = await openDatabase(location);
        server = await startStandIn({ database, now: () => NOON });
        elsewhere = withToken(overHttp(server.url), student.token);

        const cymbals = [{ id: randomUUID(), maker: 'Hand-hammered', inches: 20, updatedAt: 1 }];
        const { until } = await elsewhere.sync({ cymbals });
        // The stored device becomes the student's, with a cursor that has passed the cymbal without keeping it.
        const [storedId] = Object.keys(formatOne['device/settings'].accounts);
        const rows = JSON.parse(
            JSON.stringify(formatOne).replaceAll(storedId, student.id).replace('a-token', student.token),
        );
        Object.assign(rows[`account/${student.id}/cursor`], { since: until, epoch });
        phone = new TestDevice(server.url, () => NOON);
        for (const [key, value] of Object.entries(rows)) {
            if (!/\/(entries|attempts|challenges)\//.test(key)) phone.rows.set(key, JSON.stringify(value));
        }
        await phone.start();
    });
    afterEach(async () => {
        await closeDevices();
        await server.close();
        await database.db.destroy();
    });

    test('a setting that is newer than the stored profile has its default on both sides, and syncs', async () => {
        expect(selectProfile(phone.state).weeklyGoalDays).toBe(5);
        expect(await elsewhere.ok('GET', '/profile')).toMatchObject({ weeklyGoalDays: 5 });
        await phone.dispatch(changeSettings({ weeklyGoalDays: 3 }));
        await phone.account.sync();
        const profile = await elsewhere.ok('GET', '/profile');
        expect(profile.weeklyGoalDays).toBe(3);
        // Version 0.1.0 takes a reply with any other key here for a Wi-Fi login page.
        expect(Object.keys(profile.stamps)).not.toContain('weeklyGoalDays');
    });

    test('a new kind is fetched, stored, queued, checked, kept at sign-out and counted', async () => {
        await phone.account.sync();
        const [{ id }] = liveRows(phone.state.cymbals);

        phone.online = false;
        await phone.dispatch(commit(phone.dispatch(editedRows('cymbals', [{ id, inches: 22 }]))));
        await phone.start();
        expect(selectUnsentCount(phone.state)).toBe(1);
        expect(await phone.device.signOut()).toMatchObject({ signedOut: false });

        phone.online = true;
        await phone.account.sync();
        expect(
            await elsewhere.sync({ only: ['cymbals'], cymbals: [{ id, maker: '', updatedAt: NOON }] }),
        ).toMatchObject({
            cymbals: [{ id, maker: 'Hand-hammered', inches: 22 }],
            rejected: [{ id, field: 'maker' }],
        });
        expect((await phone.account.call(accountCalls.overview())).counts.cymbals).toBe(1);
    });
});
