import fc from 'fast-check';

import { PARTS_EXCEED_ENTRY } from '@/src/domain/contract/entries';
import { applyDraft, joinNotes, redraft } from '@/src/domain/log/entryDraft';
import { blankItem, contentOf, problemsOf, splitEvenly, steppedTempo, valuesOf } from '@/src/domain/log/entryValues';
import { foldRuns } from '@/src/domain/log/foldRuns';
import { combinePractice, sameAgain } from '@/src/domain/log/repeatPractice';

const TODAY = '2027-01-06';
const NO_DRAFT = { id: 'entry' };
const item = (exerciseId, minutes = '', bpm = '') => ({ exerciseId, minutes, bpm });
const form = (values) => ({ date: TODAY, minutes: '30', note: '', items: [], ...values });

const anyValues = fc.record({
    date: fc.constantFrom('2027-01-05', TODAY),
    minutes: fc.constantFrom('30', '45', '60'),
    note: fc.constantFrom('', 'rolls', 'flams'),
    items: fc
        .subarray(['a', 'b', 'c'])
        .chain((ids) =>
            fc.tuple(
                ...ids.map((id) =>
                    fc
                        .tuple(fc.constantFrom('', '5', '10'), fc.constantFrom('', '80', '84'))
                        .map((n) => item(id, ...n)),
                ),
            ),
        ),
});
const byId = (items) => Object.fromEntries(items.map(({ exerciseId, ...typed }) => [exerciseId, typed]));

describe('a draft', () => {
    test('gives back what was typed, and is nothing once that matches the entry', () => {
        fc.assert(
            fc.property(anyValues, anyValues, (stored, typed) => {
                const base = contentOf(stored);
                const draft = redraft(base, NO_DRAFT, typed);
                const shown = applyDraft(base, draft);
                expect({ ...shown, items: byId(shown.items) }).toEqual({ ...typed, items: byId(typed.items) });
                expect(redraft(base, draft ?? NO_DRAFT, valuesOf(base))).toBeUndefined();
            }),
            { seed: 61 },
        );
    });

    test('keeps each field and number that was touched, and follows the entry in all others', () => {
        fc.assert(
            fc.property(anyValues, anyValues, anyValues, (before, typed, after) => {
                const shown = applyDraft(contentOf(after), redraft(contentOf(before), NO_DRAFT, typed));
                const winner = (old, own, other) => (own === old ? other : own);
                for (const field of ['date', 'minutes', 'note'])
                    expect(shown[field]).toBe(winner(before[field], typed[field], after[field]));

                const [old, own, other, result] = [before, typed, after, shown].map(({ items }) => byId(items));
                for (const id of ['a', 'b', 'c']) {
                    const number = (items, name) => items[id]?.[name] ?? '';
                    const retyped =
                        own[id] && ['minutes', 'bpm'].some((name) => number(own, name) !== number(old, name));
                    expect(id in result).toBe(retyped || winner(id in old, id in own, id in other));
                    for (const name of result[id] ? ['minutes', 'bpm'] : [])
                        expect(result[id][name]).toBe(
                            winner(number(old, name), number(own, name), number(other, name)),
                        );
                }
            }),
            { seed: 62, numRuns: 500 },
        );
    });
});

test.each([
    [item('a', '', '19'), { 'a/bpm': 'Enter a tempo from 20 to 400 BPM.' }],
    [item('a', '', '401'), { 'a/bpm': 'Enter a tempo from 20 to 400 BPM.' }],
    [item('a', '0'), { 'a/minutes': 'Enter whole minutes from 1 to 600.' }],
    [item('a', '31'), { 'a/minutes': PARTS_EXCEED_ENTRY }],
    [item('a', ' ٣٠ ', '４００'), {}],
    [item('a', ' ', ' '), {}],
])('%j in a practice of 30 minutes gives %j', (typed, problems) => {
    expect(problemsOf(form({ items: [typed] }), TODAY)).toEqual(problems);
});

test('the part that passes the total gets the error, and none does while the total is unreadable', () => {
    const items = [item('a', '20'), item('b', '15'), item('c', '5')];
    expect(problemsOf(form({ items }), TODAY)).toEqual({ 'b/minutes': PARTS_EXCEED_ENTRY });
    expect(Object.keys(problemsOf(form({ items, minutes: '' }), TODAY))).toEqual(['minutes']);
});

test('parts that two devices left above the total do not block the form', () => {
    const parts = [
        { exerciseId: 'a', minutes: 25 },
        { exerciseId: 'b', minutes: 25, bpm: 90 },
    ];
    const values = valuesOf({ date: TODAY, minutes: 20, note: '', exerciseIds: ['a', 'b'], parts });
    expect(values.items).toEqual([item('a', '20'), item('b', '', '90')]);
    expect(problemsOf(values, TODAY)).toEqual({});
});

test('an even split adds up, and a tempo steps within its limits', () => {
    expect(splitEvenly(['a', 'b', 'c'].map(blankItem), 20).map(({ minutes }) => minutes)).toEqual(['7', '7', '6']);
    expect([steppedTempo(80, 2), steppedTempo(399, 2), steppedTempo(21, -2)]).toEqual(['82', '400', '20']);
});

test('two notes are joined only if they fit in one', () => {
    expect([joinNotes('a', 'b'), joinNotes('', 'b'), joinNotes('a'.repeat(250), 'b'.repeat(250))]).toEqual([
        'a\nb',
        'b',
        undefined,
    ]);
});

test('a day’s entries repeat as one practice, whose split is dropped where it would not fit', () => {
    const day = combinePractice([
        { minutes: 5, exerciseIds: ['a'], parts: [{ exerciseId: 'a', bpm: 84 }] },
        { minutes: 20, exerciseIds: ['b', 'c'] },
        { minutes: 10, exerciseIds: ['a'], parts: [{ exerciseId: 'a', bpm: 80 }] },
    ]);
    expect(sameAgain(day)).toEqual({ minutes: '35', items: [item('a', '15', '84'), item('b'), item('c')] });
    expect(sameAgain(day, '15').items[0]).toEqual(item('a', '15', '84'));
    expect(sameAgain(day, '14')).toEqual({ minutes: '14', items: [item('a', '', '84'), item('b'), item('c')] });
});

test('trainer runs on one exercise fold, unless they have a note', () => {
    const run = (id, exerciseId, rest = {}) => ({
        id,
        source: 'trainer',
        exerciseIds: [exerciseId],
        note: '',
        ...rest,
    });
    const day = [run(1, 'a'), run(2, 'b'), run(3, 'a', { source: 'manual' }), run(4, 'a'), run(5, 'a', { note: 'x' })];
    expect(foldRuns(day).map((card) => card.map(({ id }) => id))).toEqual([[1, 4], [2], [3], [5]]);
});
