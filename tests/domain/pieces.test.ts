import fc from 'fast-check';

import { CATALOGUE } from '@/src/domain/catalogue';
import { minutesTowards } from '@/src/domain/challenges/progress';
import { newAssignmentSchema } from '@/src/domain/contract/assignments';
import { challengeSchema } from '@/src/domain/contract/challenges';
import { itemSharesOf } from '@/src/domain/log/shares';
import { itemTitle, itemWithTitle } from '@/src/domain/pieces/items';
import { pieceFormSchema } from '@/src/domain/pieces/pieceForm';
import { resolvePieces } from '@/src/domain/pieces/resolvePieces';
import { tempoHistory, thinTempos } from '@/src/domain/pieces/tempos';

import { generatePieces } from '../support/history';

const [EXERCISE] = CATALOGUE;
const BLANK = { folder: null, targetBpm: null, earlierTargets: [], archived: false, mergedInto: null };
const piece = (id, title, more = {}) => ({ ...BLANK, id, title, ...more });

test('pieces that differ only in case, accents or spacing are one, with the details of both', () => {
    const pieces = resolvePieces([
        piece('b', 'cafe  groove', { targetBpm: 90, archived: true }),
        piece('a', 'Café Groove', { folder: 'Grooves' }),
    ]);
    expect([...pieces.byId.values()]).toMatchObject([
        { id: 'a', title: 'Café Groove', folder: 'Grooves', targetBpm: 90, archived: false, twinIds: ['a', 'b'] },
    ]);
    expect([pieces.canonicalId('b'), pieces.memberIds('a')]).toEqual(['a', ['a', 'b']]);
});

test('pages 1-2, page 12 and page 1 2 are three pieces', () => {
    expect(resolvePieces([piece('a', 'p. 1-2'), piece('b', 'p. 12'), piece('c', 'p. 1 2')]).byId.size).toBe(3);
});

test('a merged piece counts as its target, under either title, until the target is gone', () => {
    const typo = piece('a', 'Rosana', { mergedInto: 'b' });
    const pieces = resolvePieces([typo, piece('b', 'Rosanna'), piece('c', 'Singles', { mergedInto: EXERCISE.id })]);
    expect(['a', 'c', 'unknown'].map((id) => itemTitle(pieces, id))).toEqual(['Rosanna', EXERCISE.name, undefined]);
    expect([' rosana', EXERCISE.name.toUpperCase(), 'Africa'].map((title) => itemWithTitle(pieces, title))).toEqual([
        'b',
        EXERCISE.id,
        undefined,
    ]);
    expect(itemTitle(resolvePieces([typo]), 'a')).toBe('Rosana');
});

test('any merges, circles included, give every piece one item that can be shown, in any order of arrival', () => {
    const ids = [...'abcdef'];
    const details = fc.tuple(fc.constantFrom(...'PpQRS'), fc.constantFrom(null, 'gone', EXERCISE.id, ...ids));
    const orders = fc
        .array(details, { maxLength: ids.length })
        .map((all) => all.map(([title, mergedInto], index) => piece(ids[index], title, { mergedInto })))
        .chain((stored) => fc.tuple(fc.constant(stored), fc.shuffledSubarray(stored, { minLength: stored.length })));
    fc.assert(
        fc.property(orders, ([stored, shuffled]) => {
            const [pieces, again] = [resolvePieces(stored), resolvePieces(shuffled)];
            expect([again.byId, again.aliases]).toEqual([pieces.byId, pieces.aliases]);
            for (const { id, title } of stored) {
                const canonical = pieces.canonicalId(id);
                expect(pieces.canonicalId(canonical)).toBe(canonical);
                expect(itemTitle(pieces, id)).toBeDefined();
                expect(itemWithTitle(pieces, title)).toBe(canonical);
                expect(pieces.memberIds(canonical)).toContain(id);
            }
        }),
        { seed: 42, numRuns: 500 },
    );
});

test.each([
    ['neither has minutes', [], 30],
    ['one has minutes', [{ exerciseId: 'a', minutes: 10 }], 30],
    ['both have minutes', ['a', 'b'].map((exerciseId) => ({ exerciseId, minutes: 10 })), 20],
])('an entry that links two merged pieces counts once for them when %s', (_case, parts, minutes) => {
    const shares = itemSharesOf({ minutes: 30, exerciseIds: ['a', 'b'], parts }, () => 'a');
    expect(shares).toMatchObject([{ exerciseId: 'a', minutes }]);
});

test('a challenge on a piece counts its share of an entry, and follows a merge', () => {
    const date = '2027-01-06';
    const entries = [
        { date, minutes: 30, exerciseIds: ['a', 'c'], parts: [{ exerciseId: 'c', minutes: 20 }] },
        { date, minutes: 5, exerciseIds: ['b'] },
    ];
    const { canonicalId } = resolvePieces([piece('a', 'Rosana', { mergedInto: 'b' }), piece('b', 'Rosanna')]);
    expect([minutesTowards('a', entries), minutesTowards('a', entries, canonicalId)]).toEqual([10, 15]);
});

test('an own challenge takes a piece, and a teacher’s does not', () => {
    const id = '3f0e8a52-6f0b-4c55-9d0e-0d1c2b3a4f5e';
    const terms = { id, exerciseId: id, minutesPerDay: 5, days: 3, startDate: '2027-01-06', updatedAt: 1 };
    expect(challengeSchema.safeParse(terms).success).toBe(true);
    expect(newAssignmentSchema.safeParse(terms).error.issues).toMatchObject([{ path: ['exerciseId'] }]);
});

describe('the form of a piece', () => {
    const pieces = resolvePieces([piece('a', 'Rosanna'), piece('b', 'Africa')]);
    const blank = { title: 'Hold the Line', folder: '', targetBpm: '' };
    const check = (typed, shown?) => pieceFormSchema(pieces, shown).safeParse({ ...blank, ...typed });

    it.each([
        [{ title: ' ' }, 'Enter a title.'],
        [{ title: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
        [{ title: 'africa' }, 'You have a piece with this title already.'],
        [{ title: EXERCISE.name }, 'An exercise has this name already.'],
        [{ folder: 'x'.repeat(41) }, 'Use 40 characters or fewer.'],
        ...['19', '401', '9o', '90.5'].map((targetBpm) => [{ targetBpm }, 'Enter a tempo from 20 to 400 BPM.']),
    ])('refuses %j at its field', (typed, message) => {
        expect(check(typed).error.issues).toMatchObject([{ path: Object.keys(typed), message }]);
    });

    it('takes empty details, any keyboard’s digits, and a new spelling of the same title', () => {
        expect(check({ folder: ' ' }).data).toEqual({ title: 'Hold the Line', folder: null, targetBpm: null });
        expect(check({ targetBpm: '９６' }).data.targetBpm).toBe(96);
        expect(check({ title: 'ROSANNA ' }, pieces.byId.get('a')).data.title).toBe('ROSANNA');
    });

    it('refuses one piece too many, and still renames one', () => {
        const full = resolvePieces(generatePieces(5000));
        expect(pieceFormSchema(full).safeParse(blank).error.issues[0].message).toMatch(/up to 5000 pieces/);
        expect(pieceFormSchema(full, [...full.byId.values()][0]).safeParse(blank).success).toBe(true);
    });
});

test('a day’s tempo is its fastest, from entries and from trainer runs that were more than a stray tap', () => {
    const run = (date, bpm, seconds, rating = null) => ({ date, bpm, seconds, rating });
    const days = [1, 2, 4].map((day) => ({ day, minutes: 5, bpm: day === 4 ? undefined : 70 }));
    const runs = [run('1970-01-03', 80, 60), run('1970-01-01', 60, 9, 'ok'), run('1970-01-02', 200, 2)];
    expect(tempoHistory(days, runs)).toEqual([60, 70, 80].map((bpm, day) => ({ day, bpm })));
});

test('a thinned chart keeps the first, the last and the fastest tempo, in order', () => {
    fc.assert(
        fc.property(
            fc.array(fc.integer({ min: 20, max: 400 }), { minLength: 1, maxLength: 200, size: 'max' }),
            (tempos) => {
                const points = tempos.map((bpm, day) => ({ day, bpm }));
                const thinned = thinTempos(points, 10);
                expect(thinned.length).toBeLessThanOrEqual(10);
                expect(thinned).toEqual(points.filter((point) => thinned.includes(point)));
                expect(thinned).toEqual(
                    expect.arrayContaining([points[0], points.at(-1), points[tempos.indexOf(Math.max(...tempos))]]),
                );
            },
        ),
        { seed: 44 },
    );
});
