import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { deleteEntries, selectEntry } from '@/src/db/log/entries';
import { changeForm, editForm, saveForm, selectDraft } from '@/src/db/log/entryForm';
import { selectMilestones } from '@/src/db/milestones/progress';
import { commit } from '@/src/db/store/commit';
import { findLiveRow, liveRows } from '@/src/db/store/tables';
import { editedRows, newRows } from '@/src/db/sync/edits';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { removeRows } from '@/src/db/sync/removals';
import { removalsSettled } from '@/src/db/sync/undoable';
import { selectLastImport, undoImport } from '@/src/db/transfer/undoImport';
import { pieceSchema } from '@/src/domain/contract/pieces';
import { addDays } from '@/src/domain/dates/calendar';

import { importFile } from './importing';
import { TestDevice } from './testDevice';

// Three devices of one account, which do things in a generated order while their connections come and go.

export const FIELDS = { entries: ['date', 'minutes', 'note'], pieces: ['title', 'folder', 'targetBpm'] };

const HOUR = 3_600_000;
const FIRST_DATE = '2026-01-01';
const USER_TABLES = ['entries', 'notes', 'records', 'attempts', 'items', 'progress', 'milestones'];

/** No two turns give a field the same value. */
function valueOf(field: string, turn: number) {
    if (field === 'date') return addDays(FIRST_DATE, -turn);
    return ['minutes', 'targetBpm'].includes(field) ? 30 + turn : `${field} ${turn}`;
}

const valuesOf = (kind: string, turn: number) =>
    Object.fromEntries(FIELDS[kind].map((field) => [field, valueOf(field, turn)]));

/** A device still knows which notes its own last push replaced. */
const syncedEntries = ({ entries }: TestDevice) => entries.map(({ replacedNotes: _own, ...entry }) => entry);

const held = ({ device, kind, id }) => findLiveRow(device.state[kind], id);
const remove = ({ device, kind, id }) =>
    device.dispatch(kind === 'entries' ? deleteEntries([id]) : removeRows(kind, [id]));

async function backUp(db, userId) {
    const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
    const rows = [];
    for (const table of USER_TABLES) {
        rows.push(await db.selectFrom(table).selectAll().where('user_id', '=', userId).execute());
    }
    return () =>
        db.transaction().execute(async (trx) => {
            await trx.updateTable('users').set(user).where('id', '=', userId).execute();
            for (const [index, table] of USER_TABLES.entries()) {
                await trx.deleteFrom(table).where('user_id', '=', userId).execute();
                if (rows[index].length > 0) await trx.insertInto(table).values(rows[index]).execute();
            }
            await trx.updateTable('meta').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
        });
}

const STEPS = {
    async edit(step) {
        const { device, kind, id, field, value, history } = step;
        const row = held(step);
        if (!row) return;
        history.push({ saved: { [field]: value }, replaced: field === 'note' ? row.note : undefined });
        if (kind === 'entries') await device.log({ id, [field]: value });
        else await device.dispatch(commit(device.dispatch(editedRows(kind, [{ id, [field]: value }]))));
    },
    /** Types into an entry's form, and leaves it as a draft. */
    async type({ device, id, field, value }) {
        const entry = selectEntry(device.state, id);
        if (!entry) return;
        device.dispatch(changeForm(editForm(entry), { [field]: String(value) }));
        await device.account.flush();
    },
    async saveDrafts({ device, rows }) {
        for (const { id, history } of rows) {
            const entry = selectEntry(device.state, id);
            const draft = entry && selectDraft(device.state, editForm(entry));
            if (!draft) continue;
            expect(await device.dispatch(saveForm(editForm(entry)))).toBeUndefined();
            const typed = FIELDS.entries.filter((field) => field in draft);
            const saved = typed.map((field) => [field, field === 'minutes' ? Number(draft[field]) : draft[field]]);
            history.push({ saved: Object.fromEntries(saved), replaced: draft.startingNote });
        }
    },
    async delete(step) {
        if (!held(step)) return;
        await remove(step);
        step.device.dispatch(removalsSettled());
        step.history.push({ deleted: true });
    },
    /** Every device syncs between the deletion and its Undo. */
    async deleteAndUndo(step) {
        if (!held(step)) return;
        const { undo } = await remove(step);
        for (const device of [step.device, ...step.devices]) await device.account.sync();
        await undo();
        step.history.push({ broughtBack: true });
    },
    async importRow({ device, rows, turn }) {
        const saved = valuesOf('entries', turn);
        await importFile(device, `Date,Minutes,Note\n${Object.values(saved)}\n`);
        const { id } = device.entries.find(({ note }) => note === saved.note);
        rows.unshift({ kind: 'entries', id, importer: device, history: [{ saved }] });
    },
    async undoImport({ device, rows }) {
        if (!selectLastImport(device.state)) return;
        await device.dispatch(undoImport());
        rows.find(({ importer }) => importer === device).undone = true;
    },
    async signOutAndIn({ device, username }) {
        expect(await device.device.signOut('keep')).toMatchObject({ signedOut: true });
        await Object.assign(device, { online: true, losesReplies: false }).signIn(username);
    },
    restart: ({ device }) => device.start(),
    sync: () => {},
    offline: ({ device }) => Object.assign(device, { online: false }),
    loseReplies: ({ device }) => Object.assign(device, { online: true, losesReplies: true }),
    online: ({ device }) => Object.assign(device, { online: true, losesReplies: false }),
    resetClock: ({ device, skew }) => Object.assign(device, { clockSkew: skew }),
    async backUpServer({ server, db, device }) {
        server.restore = await backUp(db, device.account.userId);
    },
    restoreServer: ({ server }) => server.restore(),
};

/** A repeated action is likelier. */
export const ACTIONS = [...Object.keys(STEPS), 'edit', 'edit', 'edit', 'edit', 'type', 'type', 'saveDrafts', 'offline'];

const skew = fc.integer({ min: -48 * HOUR, max: 48 * HOUR });

export const scenario = (actions: string[]) =>
    fc.record({
        skews: fc.tuple(skew, skew, skew),
        steps: fc.array(
            fc.record({
                device: fc.nat(2),
                action: fc.constantFrom(...actions),
                row: fc.nat(5),
                field: fc.nat(2),
                skew,
            }),
            { minLength: 20, maxLength: 45, size: 'max' },
        ),
    });

async function addRows(device: TestDevice) {
    const rows = ['entries', 'entries', 'pieces'].map((kind) => {
        const saved = valuesOf(kind, 0);
        return { kind, id: randomUUID(), history: [{ saved }] };
    });
    for (const { kind, id, history } of rows) {
        const content = { id, ...history[0].saved };
        if (kind === 'entries') await device.log(content);
        else
            await device.dispatch(
                commit(device.dispatch(newRows(kind, [pieceSchema.parse({ ...content, updatedAt: 0 })]))),
            );
    }
    await device.account.sync();
    return rows;
}

/** Plays a scenario, checks that all devices end up alike, and answers each row with its history. */
export async function play(world, { skews, steps }) {
    const { servers } = world;
    const [{ db }] = world.databases;
    const username = randomUUID();
    const newDevice = (index: number) => new TestDevice(servers[index % servers.length].url, () => world.clock);
    const devices = skews.map((clockSkew, index) => Object.assign(newDevice(index), { clockSkew }));
    await devices[0].signIn(username);
    const server = { restore: await backUp(db, devices[0].account.userId) };
    const rows = await addRows(devices[0]);
    for (const device of devices.slice(1)) await device.signIn(username);

    for (const [index, step] of steps.entries()) {
        world.clock += 1000;
        const [device, row] = [devices[step.device], rows[step.row % rows.length]];
        const field = FIELDS[row.kind][step.field];
        const turn = index + 1;
        const given = { device, devices, rows, field, turn, value: valueOf(field, turn), db, server, username };
        await STEPS[step.action]({ ...step, ...row, ...given });
        await device.account.sync();
    }

    for (const device of [...devices, ...devices]) {
        Object.assign(device, { online: true, losesReplies: false });
        expect(await device.account.sync()).toBe(true);
    }
    const newcomer = await newDevice(0).signIn(username);
    for (const device of devices) {
        expect(selectUnsentCount(device.state)).toBe(0);
        expect(syncedEntries(device)).toEqual(newcomer.entries);
        expect(liveRows(device.state.pieces)).toEqual(liveRows(newcomer.state.pieces));
        expect(selectMilestones(device.state)).toEqual(selectMilestones(newcomer.state));
    }
    return rows.map((row) => ({ ...row, row: held({ ...row, device: newcomer }) }));
}
