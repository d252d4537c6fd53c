import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { syncCalls } from '@/src/api/syncCalls';
import { commitPractice } from '@/src/db/milestones/celebrations';
import { selectAttempts, selectGoals, selectMilestones, selectNextTargets } from '@/src/db/milestones/progress';
import { addPiece, editPiece } from '@/src/db/pieces/editPieces';
import { changeSettings } from '@/src/db/profile/profile';
import { rowsWritten } from '@/src/db/store/tables';
import { addDays, toDay } from '@/src/domain/dates/calendar';
import { goalLookup } from '@/src/domain/log/goals';

import { passAt } from '../support/climbs';
import { datesById, referenceMilestones } from '../support/milestoneReference';
import { type StandIn, startStandIn } from '../support/standIn';
import { closeDevices, TestDevice } from '../support/testDevice';

let server: StandIn;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

const step = fc.record({
    device: fc.nat(2),
    action: fc.constantFrom('log', 'log', 'log', 'edit', 'delete', 'pass', 'pass', 'goal', 'connect', 'restart'),
    days: fc.nat(7),
    minutes: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constant(240)),
    pick: fc.nat(),
});

async function act(device: TestDevice, { action, days, minutes, pick }): Promise<unknown> {
    const date = addDays(device.state.status.today, -days);
    const id = device.entries[pick % device.entries.length]?.id;
    switch (action) {
        case 'log':
            return device.log({ date, minutes });
        case 'edit':
            return device.log({ id, date, minutes });
        case 'delete':
            return id && device.remove(id);
        case 'pass':
            return device.dispatch(commitPractice([rowsWritten({ attempts: [passAt('flam', pick % 3, date)] })]));
        case 'goal':
            return device.dispatch(changeSettings({ dailyGoalMin: minutes }));
        case 'connect':
            device.online = !device.online;
            return device.account.sync();
        default:
            return device.start();
    }
}

async function serversList(device: TestDevice): Promise<Record<string, string>> {
    const { milestones } = await device.account.call(syncCalls.sync({ since: 0 }));
    return datesById(milestones.filter((row) => !('deleted' in row)));
}

async function signedInDevices(count: number): Promise<TestDevice[]> {
    const username = `drummer-${randomUUID().slice(0, 8)}`;
    // The clocks stand still, so that midnight cannot fall inside a run.
    const now = Date.now();
    const devices = [];
    while (devices.length < count) devices.push(await new TestDevice(server.url, () => now).signIn(username));
    return devices;
}

test('every device and the server reach the list of the reference, whatever arrives when', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40, size: 'max' }), async (steps) => {
            const devices = await signedInDevices(3);
            devices[2].online = false;
            for (const next of steps) await act(devices[next.device], next);
            for (const device of [...devices, ...devices]) {
                device.online = true;
                await device.account.sync();
            }

            const [{ state, entries }] = devices;
            const goalFor = goalLookup(selectGoals(state));
            const expected = referenceMilestones({
                entries,
                attempts: selectAttempts(state),
                goalOn: (date) => goalFor(toDay(date)),
                today: state.status.today,
            });
            expect(datesById(selectMilestones(state))).toEqual(expected);
            for (const device of devices) expect(selectMilestones(device.state)).toEqual(selectMilestones(state));
            expect(await serversList(devices[0])).toEqual(expected);
            await closeDevices();
        }),
        { seed: 4, numRuns: 15, endOnFailure: true },
    );
});

test('a goal met and then raised while offline stays met, on the server too', async () => {
    const [phone] = await signedInDevices(1);
    phone.online = false;
    await phone.log({ minutes: 20 });
    await phone.dispatch(changeSettings({ dailyGoalMin: 60 }));
    const earned = { 'goalDays:1': phone.state.status.today };
    expect(datesById(selectMilestones(phone.state))).toEqual(earned);
    phone.online = true;
    await phone.account.sync();
    expect(datesById(selectMilestones(phone.state))).toEqual(earned);
    expect(await serversList(phone)).toEqual(earned);
});

test('one account never sees the tempos of the account before it', async () => {
    const [first] = await signedInDevices(1);
    const [second] = await signedInDevices(1);
    await first.dispatch(commitPractice([rowsWritten({ attempts: [passAt('flam', 0, first.state.status.today)] })]));
    expect(selectMilestones(first.state)).toHaveLength(1);
    expect(selectMilestones(second.state)).toEqual([]);
    expect(selectMilestones(first.state)).toHaveLength(1);
});

test('an archived piece keeps its milestones, on the server too, and leaves Next up', async () => {
    const [phone] = await signedInDevices(1);
    const exerciseId = await phone.dispatch(addPiece({ title: 'Rosanna', targetBpm: 90 }));
    await phone.log({ minutes: 300, exerciseIds: [exerciseId], parts: [{ exerciseId, bpm: 95 }] });
    await phone.dispatch(editPiece(exerciseId, { targetBpm: 120 }));
    const offered = () => selectNextTargets(phone.state).filter(({ badge }) => badge.exerciseId === exerciseId);
    expect(offered()).toHaveLength(2);

    await phone.dispatch(editPiece(exerciseId, { archived: true }));
    await phone.account.sync();
    expect(offered()).toEqual([]);
    const held = datesById(selectMilestones(phone.state));
    expect(Object.keys(held)).toEqual(
        expect.arrayContaining([`pieceMinutes:${exerciseId}:300`, `pieceTempo:${exerciseId}:90`]),
    );
    expect(await serversList(phone)).toEqual(held);
});
