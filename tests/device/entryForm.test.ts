import { randomUUID } from 'node:crypto';

import { selectEntry } from '@/src/db/log/entries';
import { changeForm, editForm, formValues, saveForm, selectDraft, selectFormBase } from '@/src/db/log/entryForm';
import { selectMinutesToday } from '@/src/db/log/logIndex';
import { newForm, prepareRepeat, selectStrayDraftName, takeOverDraft } from '@/src/db/log/newEntry';
import { missedYesterday } from '@/src/db/log/recentPractice';
import { selectClockError } from '@/src/db/store/status';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { addDays, DAY_MS } from '@/src/domain/dates/calendar';
import { otherVersions } from '@/src/domain/log/entryDraft';
import { blankItem } from '@/src/domain/log/entryValues';
import { localInstant } from '@/src/utils/clockTime';

import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, phone, tablet, today;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    const username = randomUUID();
    phone = await new TestDevice(server.url).signIn(username);
    tablet = await new TestDevice(server.url).signIn(username);
    today = phone.state.status.today;
});

async function syncBoth() {
    for (const device of [phone, tablet, phone]) {
        device.online = true;
        await device.account.sync();
    }
}

/** Opens the form of an entry, or that of a new one, as its screen does. */
function open(device, target = {}) {
    const form =
        typeof target === 'string'
            ? editForm(selectEntry(device.state, target))
            : newForm(device.state, target, randomUUID());
    return {
        form,
        values: () => formValues(device.state, form),
        otherNotes: () => otherVersions(selectFormBase(device.state, form), selectDraft(device.state, form)),
        change: (change) => device.dispatch(changeForm(form, change)),
        save: () => device.dispatch(saveForm(form)),
    };
}

async function sharedEntry(content) {
    const id = await phone.log(content);
    await syncBoth();
    return id;
}

async function restart(device) {
    await device.account.flush();
    await device.start();
}

function expectEverywhere(content, otherNotes = []) {
    for (const { entries } of [phone, tablet]) {
        expect(entries).toMatchObject([content]);
        expect(entries[0].otherNotes ?? []).toEqual(otherNotes);
    }
}

describe('when two offline devices saved different notes', () => {
    let id;
    beforeEach(async () => {
        id = await sharedEntry({ note: 'first' });
        phone.online = tablet.online = false;
        await phone.log({ id, note: 'phone' });
        tablet.clockSkew = 50;
        await tablet.log({ id, note: 'tablet' });
    });

    test.each([
        ['is open', {}],
        ['has a draft', { minutes: '11' }],
    ])('and the entry %s, it shows both texts and keeps the chosen one', async (_, touched) => {
        const editor = open(phone, id);
        editor.change(touched);
        await syncBoth();
        expect([editor.values().note, ...editor.otherNotes()]).toEqual(['tablet', 'phone']);
        editor.change({ note: 'phone', dismissedNote: 'phone' });
        expect(editor.otherNotes()).toEqual([]);
        await editor.save();
        await syncBoth();
        expectEverywhere({ note: 'phone' });
    });

    test.each(['phone, and more', 'phone'])(
        'a note retyped as "%s" is saved, with the text that arrived',
        async (note) => {
            const editor = open(phone, id);
            editor.change({ note: 'phone, and' });
            await syncBoth();
            editor.change({ note });
            expect([editor.values().note, ...editor.otherNotes()]).toEqual([note, 'tablet']);
            await editor.save();
            await syncBoth();
            expectEverywhere({ note }, ['tablet']);
        },
    );

    test.each([
        ['phone, and more', []],
        ['tablet', ['phone']],
    ])('the text that arrived during a rewrite can be settled as "%s"', async (note, left) => {
        const editor = open(phone, id);
        editor.change({ note: 'phone, and more' });
        await syncBoth();
        editor.change({ note, dismissedNote: 'tablet' });
        expect(editor.otherNotes()).toEqual(left);
        await editor.save();
        await syncBoth();
        expectEverywhere({ note }, left);
    });

    test('a save that settles nothing keeps both', async () => {
        await syncBoth();
        const editor = open(phone, id);
        editor.change({ minutes: '12' });
        await editor.save();
        await syncBoth();
        expectEverywhere({ minutes: 12, note: 'tablet' }, ['phone']);
    });
});

test('a draft of the note takes the minutes and the link that another device set', async () => {
    const id = await sharedEntry({ minutes: 32, note: 'Rolls' });
    open(phone, id).change({ note: 'Rolls, slowly' });
    await tablet.log({ id, minutes: 75, exerciseIds: ['flam'] });
    await restart(phone);
    await syncBoth();
    await open(phone, id).save();
    await syncBoth();
    expectEverywhere({ minutes: 75, exerciseIds: ['flam'], note: 'Rolls, slowly' });
    expect(phone.state.drafts.forms).toEqual({});
});

test('minutes saved offline on one device and a note on the other both survive, with no second version', async () => {
    const id = await sharedEntry({ minutes: 32, note: 'Rolls' });
    for (const [device, change] of [
        [tablet, { minutes: '75' }],
        [phone, { note: 'Rolls, slowly' }],
    ]) {
        device.online = false;
        const editor = open(device, id);
        editor.change(change);
        await editor.save();
    }
    await syncBoth();
    expectEverywhere({ minutes: 75, note: 'Rolls, slowly' });
});

test('a tempo typed here joins a link and a tempo that arrive while the form is open', async () => {
    const id = await sharedEntry({ exerciseIds: ['flam'] });
    const editor = open(phone, id);
    editor.change({ items: [{ ...blankItem('flam'), bpm: '84' }] });
    await tablet.log({ id, exerciseIds: ['flam', 'drag'], parts: [{ exerciseId: 'drag', bpm: 60 }] });
    await syncBoth();
    await editor.save();
    await syncBoth();
    const parts = [
        { exerciseId: 'flam', bpm: 84 },
        { exerciseId: 'drag', bpm: 60 },
    ];
    expectEverywhere({ exerciseIds: ['flam', 'drag'], parts });
});

test('Repeat takes the minutes and items on screen, and leaves the entry as it was', async () => {
    const id = await phone.log({ date: addDays(today, -3), minutes: 30, note: 'Old', exerciseIds: ['flam'] });
    const editor = open(phone, id);
    editor.change({ minutes: '45', items: [{ ...blankItem('drag'), bpm: '70' }] });
    phone.dispatch(prepareRepeat(editor.form, randomUUID()));
    await open(phone, { repeat: id }).save();
    expect(phone.entries).toMatchObject([
        { date: today, minutes: 45, note: '', exerciseIds: ['drag'], parts: [{ exerciseId: 'drag', bpm: 70 }] },
        { id, minutes: 30, note: 'Old', exerciseIds: ['flam'] },
    ]);
});

describe('overnight', () => {
    beforeEach(() => void (phone.online = false));

    test('a draft whose date was not chosen follows today', async () => {
        open(phone).change({ minutes: '45' });
        phone.clockSkew = DAY_MS;
        await restart(phone);
        await open(phone).save();
        expect(phone.entries).toMatchObject([{ date: addDays(today, 1), minutes: 45 }]);
        expect(selectMinutesToday(phone.state)).toBe(45);
    });

    test('a draft keeps a date that was chosen', async () => {
        open(phone).change({ date: addDays(today, -1) });
        phone.clockSkew = DAY_MS;
        await restart(phone);
        expect(open(phone).values().date).toBe(addDays(today, -1));
    });

    test('a form that stays open keeps its date', async () => {
        const editor = open(phone);
        phone.clockSkew = DAY_MS;
        await phone.account.wakeUp();
        await editor.save();
        expect(phone.entries).toMatchObject([{ date: today }]);
    });

    test('yesterday is offered until 4, while it is empty', async () => {
        const offeredAt = (time) => {
            phone.clockSkew = localInstant(today, time) - Date.now() + 1000;
            return phone.dispatch(missedYesterday);
        };
        expect(['00:00', '03:59', '04:00', '23:59'].map(offeredAt)).toEqual([true, true, false, false]);
        await phone.log({ date: addDays(today, -1) });
        expect(offeredAt('01:00')).toBe(false);
    });
});

test.each([-400, -3, 3, 365])('with the clock %i days out, the true date can be saved and is taken', async (days) => {
    phone.clockSkew = days * DAY_MS;
    await restart(phone);
    await phone.account.wakeUp();
    const editor = open(phone);
    editor.change({ date: selectClockError(phone.state).trueToday });
    expect(await editor.save()).toBeUndefined();
    await syncBoth();
    expectEverywhere({ date: today });
    expect(selectUnsentCount(phone.state)).toBe(0);
});

test('a problem blocks the save and keeps what was typed', async () => {
    const editor = open(phone, { item: 'flam' });
    editor.change({ date: addDays(today, 1), items: [{ ...blankItem('flam'), bpm: '900' }] });
    expect(Object.keys(await editor.save())).toEqual(['date', 'flam/bpm']);
    expect(phone.entries).toEqual([]);
    expect(open(phone, { item: 'flam' }).values().items[0].bpm).toBe('900');
});

test('saving twice, or again after a failed write, gives one entry with the latest values', async () => {
    const editor = open(phone);
    editor.change({ note: 'Flams' });
    phone.diskFails = 'writes';
    await expect(editor.save()).rejects.toThrow();
    phone.diskFails = false;
    editor.change({ minutes: '7' });
    await Promise.all([editor.save(), editor.save()]);
    await restart(phone);
    expect(phone.entries).toMatchObject([{ minutes: 7, note: 'Flams' }]);
    expect(phone.state.drafts.forms).toEqual({});
});

describe('words on an entry that another device deletes', () => {
    let editor;
    beforeEach(async () => {
        const id = await sharedEntry({ minutes: 32, note: 'Rolls' });
        editor = open(phone, id);
        editor.change({ note: 'Rolls, slowly' });
        await tablet.remove(id);
        await syncBoth();
    });

    test('bring it back if its open form is saved', async () => {
        await editor.save();
        await syncBoth();
        expectEverywhere({ minutes: 32, note: 'Rolls, slowly' });
    });

    test('are offered to the next new entry', () => {
        const { form, values } = open(phone);
        phone.dispatch(takeOverDraft(form, selectStrayDraftName(phone.state, form)));
        expect(values().note).toBe('Rolls, slowly');
        expect(Object.keys(phone.state.drafts.forms)).toEqual([form.name]);
    });
});

test('a note begun from a calendar day is offered to the next new entry, with that day', () => {
    const date = addDays(today, -5);
    open(phone, { date }).change({ note: 'Gig' });
    const { form, values } = open(phone);
    phone.dispatch(takeOverDraft(form, selectStrayDraftName(phone.state, form)));
    expect(values()).toMatchObject({ date, note: 'Gig' });
});

test('drafts stored as whole forms open with what was typed, and follow a sync in the rest', async () => {
    const stored = Object.entries(require('./fixtures/format-1.json'));
    const entry = stored.flatMap(([, value]) => value).find((row) => row.note === 'Bossa for the café gig');
    const [key, { forms }] = stored.find(([name]) => name.endsWith('/drafts'));
    const whole = { ...forms.new, exerciseIds: ['flam'] };
    const edit = {
        ...whole,
        ...entry,
        minutes: String(entry.minutes),
        note: 'Bossa, faster',
        startingNote: entry.note,
    };
    const drafts = {
        forms: { 'new/': whole, 'new/2027-01-02': { ...whole, id: randomUUID(), note: '' }, [entry.id]: edit },
    };
    const old = new TestDevice('', () => Date.parse('2027-01-08T12:00Z'));
    old.online = false;
    for (const [name, value] of [...stored, [key, drafts]]) old.rows.set(name, JSON.stringify(value));
    await old.start();

    expect(open(old).values()).toEqual({
        date: '2027-01-06',
        minutes: '15',
        note: 'Half typed',
        items: [blankItem('flam')],
    });
    expect(open(old, { date: '2027-01-02' }).values()).toMatchObject({ date: '2027-01-02', minutes: '15' });
    expect(old.state.drafts.forms[entry.id]).toEqual({ id: entry.id, note: 'Bossa, faster', startingNote: entry.note });
});
