import { randomUUID } from 'node:crypto';

import {
    addPiece,
    deletePiece,
    editPiece,
    mergePiece,
    piecesForTitles,
    selectMergedPieces,
    separatePiece,
    setPin,
} from '@/src/db/pieces/editPieces';
import { selectItemPractice, selectRecentItemIds } from '@/src/db/pieces/itemIndex';
import { selectPieces, selectPiecesByTitle, selectPin } from '@/src/db/pieces/pieces';
import { markBreak } from '@/src/db/profile/breaks';
import { selectFirstWeekday, selectGoalToday } from '@/src/db/profile/goals';
import { changeSettings, suggestSettings } from '@/src/db/profile/profile';
import { changeWeeklyGoal, selectWeekStreaks } from '@/src/db/profile/weeks';
import { rowsWritten } from '@/src/db/store/tables';
import { removalsSettled } from '@/src/db/sync/undoable';
import { CATALOGUE } from '@/src/domain/catalogue';
import { MAX_PIECES } from '@/src/domain/contract/pieces';
import { toDay } from '@/src/domain/dates/calendar';

import { generatePieces } from '../support/history';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, tablet;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    const username = randomUUID();
    phone = await new TestDevice(server.url).signIn(username);
    tablet = await new TestDevice(server.url).signIn(username);
});

async function syncBoth() {
    phone.online = tablet.online = true;
    for (const device of [phone, tablet, phone]) {
        device.dispatch(removalsSettled());
        await device.account.sync();
    }
}

function goOffline() {
    phone.online = tablet.online = false;
}

const titlesOn = (device) => selectPiecesByTitle(device.state).map(({ title }) => title);
const minutesOf = (device, id) => selectItemPractice(device.state, id).minutes;

async function play(device, title, minutes, bpm?) {
    const exerciseId = await device.dispatch(addPiece({ title }));
    await device.log({ minutes, exerciseIds: [exerciseId], parts: [{ exerciseId, bpm }] });
    return exerciseId;
}

describe('the same title, added on two devices while offline', () => {
    let ids;
    beforeEach(async () => {
        goOffline();
        ids = [await play(phone, 'Rosanna', 10, 80), await play(tablet, ' rosanna', 20, 84)];
        await syncBoth();
    });

    it('is one piece with the practice of both', () => {
        for (const device of [phone, tablet]) {
            expect(titlesOn(device)).toHaveLength(1);
            expect(selectItemPractice(device.state, ids[0])).toMatchObject({ minutes: 30, bestBpm: 84 });
        }
    });

    it('stays one when it is renamed on one device and archived on the other', async () => {
        goOffline();
        await phone.dispatch(editPiece(ids[0], { title: 'Rosanna shuffle' }));
        await tablet.dispatch(editPiece(ids[1], { archived: true }));
        await syncBoth();
        expect(selectPiecesByTitle(tablet.state)).toMatchObject([{ title: 'Rosanna shuffle', archived: true }]);
        expect([minutesOf(tablet, ids[1]), selectRecentItemIds(tablet.state)]).toEqual([30, []]);
    });

    it('is deleted whole, with its line and without its practice, and Undo brings it all back', async () => {
        await phone.dispatch(setPin(ids[0], 'Ghost notes'));
        const removal = await phone.dispatch(deletePiece(ids[1]));
        await syncBoth();
        expect([removal.count, titlesOn(tablet), tablet.entries.length]).toEqual([1, [], 2]);
        expect(JSON.stringify(tablet.state)).not.toMatch(/rosanna|Ghost notes/i);
        await removal.undo();
        await syncBoth();
        expect([minutesOf(tablet, ids[0]), selectPin(tablet.state, ids[1])]).toEqual([30, 'Ghost notes']);
    });
});

test('adding a title twice, or the name of an exercise, adds nothing', async () => {
    const add = (title) => phone.dispatch(addPiece({ title }));
    const [first, second, exercise] = await Promise.all(['Africa', 'AFRICA ', CATALOGUE[0].name].map(add));
    expect([second, exercise, titlesOn(phone)]).toEqual([first, CATALOGUE[0].id, ['Africa']]);
});

test('a merge adds up the practice and keeps both lines, and separating gives each its own back', async () => {
    const [typo, song] = [await play(phone, 'Rosana', 10), await play(phone, 'Rosanna', 20)];
    await phone.dispatch(setPin(typo, 'Slower'));
    await phone.dispatch(setPin(song, 'Bar 17'));
    await phone.dispatch(mergePiece(typo, song));
    await syncBoth();
    expect([titlesOn(tablet), minutesOf(tablet, typo), selectPin(tablet.state, song)]).toEqual([
        ['Rosanna'],
        30,
        'Bar 17\nSlower',
    ]);
    await tablet.dispatch(separatePiece(typo));
    expect([minutesOf(tablet, typo), minutesOf(tablet, song), selectPin(tablet.state, typo)]).toEqual([
        10,
        20,
        'Slower',
    ]);
});

test('two devices that merge two pieces into each other end with one, which can be separated', async () => {
    const [a, b] = [await play(phone, 'A', 10), await play(phone, 'B', 20)];
    await syncBoth();
    goOffline();
    await phone.dispatch(mergePiece(a, b));
    await tablet.dispatch(mergePiece(b, a));
    await syncBoth();
    expect([titlesOn(phone), minutesOf(phone, a)]).toEqual([titlesOn(tablet), 30]);
    const [merged] = selectMergedPieces(phone.state, selectPieces(phone.state).canonicalId(a));
    await phone.dispatch(separatePiece(merged.id));
    expect(titlesOn(phone)).toEqual(['A', 'B']);
});

test('a changed target is remembered only if it was reached', async () => {
    const id = await play(phone, 'Africa', 10, 92);
    for (const targetBpm of [90, 120, 110, null]) await phone.dispatch(editPiece(id, { targetBpm }));
    expect(selectPieces(phone.state).targetsOf(id)).toEqual([90]);
});

test('removing a pinned line leaves one that another device has rewritten meanwhile', async () => {
    const { id } = CATALOGUE[0];
    await phone.dispatch(setPin(id, 'Slower'));
    await syncBoth();
    goOffline();
    await tablet.dispatch(setPin(id, 'Lead with the left'));
    await phone.dispatch(setPin(id, ''));
    expect(selectPin(phone.state, id)).toBe('');
    await syncBoth();
    expect(selectPin(phone.state, id)).toBe('Lead with the left');
    await phone.dispatch(setPin(id, ''));
    await syncBoth();
    expect(selectPin(tablet.state, id)).toBe('');
});

test('at the limit, a known title is still found and a new one gets no piece', () => {
    goOffline();
    const pieces = generatePieces(MAX_PIECES - 1);
    phone.dispatch(rowsWritten({ pieces }));
    const { ids, added } = phone.dispatch(piecesForTitles(['One', 'Two', 'one', pieces[0].title]));
    expect([[...ids.keys()], added.length]).toEqual([['One', 'one', pieces[0].title], 1]);
});

test('a week that both devices marked as a break is unmarked with one tap', async () => {
    const today = toDay(phone.state.status.today);
    goOffline();
    for (const device of [phone, tablet]) await device.dispatch(markBreak(today, true));
    await syncBoth();
    expect(selectWeekStreaks(tablet.state).thisWeek.state).toBe('break');
    await tablet.dispatch(markBreak(today, false));
    await syncBoth();
    expect(selectWeekStreaks(phone.state).thisWeek.state).toBe('open');
});

test('a day and a week that met their goals stay met on every device when the goals are raised', async () => {
    await phone.dispatch(changeWeeklyGoal(1));
    await phone.log({ minutes: 46 });
    await phone.dispatch(changeWeeklyGoal(6));
    await phone.dispatch(changeSettings({ dailyGoalMin: 60 }));
    await syncBoth();
    for (const { state } of [phone, tablet]) {
        expect(selectGoalToday(state)).toEqual({ minutes: 46, goal: 20, met: true, left: 0 });
        expect(selectWeekStreaks(state)).toMatchObject({ current: 1, thisWeek: { goal: 1, state: 'met' } });
    }
});

test('the first weekday of a device never overrides one that the user chose', async () => {
    goOffline();
    await phone.dispatch(changeSettings({ firstWeekday: 0 }));
    await tablet.dispatch(suggestSettings({ firstWeekday: 6 }));
    expect(selectFirstWeekday(tablet.state)).toBe(6);
    await syncBoth();
    expect([phone, tablet].map(({ state }) => selectFirstWeekday(state))).toEqual([0, 0]);
});
