import { CATALOGUE, findExercise, LEVELS, RUNG_LABELS } from '@/src/domain/catalogue';
import { parsePattern } from '@/src/domain/catalogue/pattern';

import published from './publishedLadders.json';

const QUARTERS_PER_CLICK = { quarter: 1, dottedQuarter: 1.5, eighth: 0.5 };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const wholeNotesOf = ({ value, triplet }) => (triplet ? 2 / 3 : 1) / value;
const spell = ({ strokeGroups }) =>
    strokeGroups
        .flat()
        .map(({ grace, hand, buzz, accent }) => grace + hand + (buzz ? 'z' : '') + (accent ? '>' : ''))
        .join(' ');

// Each rudiment once, with the right hand leading, in the standard order.
const STANDARD = [
    'R L',
    'R L R L',
    'R L R L R L R',
    'Rz Lz',
    'R R R L L L',
    'R R L L',
    'R R L L R>',
    'R> L L R R L>',
    'R R L L R R L>',
    'R R L L R R L L R>',
    'R R L L R R L L R> L>',
    'R R L L R R L L R R L>',
    'R R L L R R L L R R L L R>',
    'R R L L R R L L R R L L R R L>',
    'R R L L R R L L R R L L R R L L R>',
    'R> L R R',
    'R> L R L R R',
    'R> L R L R L R R',
    'R> L R R L L',
    'lR rL',
    'lR> L R',
    'lR> R rL> L',
    'lR L> R L lR',
    'lR> L R R',
    'lR> R L R',
    'lR> L R R L L',
    'lR> L R rL>',
    'lR> R L',
    'lR> L rL> R',
    'lR> L L R',
    'llR rrL',
    'llR L>',
    'llR llR L>',
    'llR L R>',
    'R> R L R R',
    'R> llR L R R',
    'R> llR llR L R R',
    'llR L R L>',
    'llR llR L R L>',
    'llR llR llR L R L>',
];

describe('the catalogue', () => {
    test('keeps its ids and ladders, to which stored attempts refer', () => {
        expect(Object.fromEntries(CATALOGUE.map(({ id, ladder }) => [id, ladder.join(' ')]))).toEqual(published);
        expect(new Set(CATALOGUE.map(({ id }) => id)).size).toBe(CATALOGUE.length);
    });

    test('starts with the single stroke roll at 60 BPM', () => {
        expect(CATALOGUE[0]).toBe(findExercise('single-stroke-roll'));
        expect(CATALOGUE[0].ladder[0]).toBe(60);
        expect(findExercise('constructor')).toBeUndefined();
    });

    test('has 40 rudiments, with further exercises at every level', () => {
        const further = CATALOGUE.filter(({ rudiment }) => !rudiment);
        expect(CATALOGUE.length - further.length).toBe(40);
        expect(further.length).toBeGreaterThanOrEqual(8);
        expect([...new Set(further.map(({ level }) => level))]).toEqual(LEVELS);
    });

    test.each(STANDARD.map((cell, index) => [index + 1, cell]))('rudiment %i is %s', (number, cell) => {
        const mirror = cell.replace(/[RLrl]/g, (hand) => ({ R: 'L', L: 'R', r: 'l', l: 'r' })[hand]);
        const exercise = CATALOGUE.find(({ rudiment }) => rudiment === number);
        expect(spell(exercise)).toMatch(new RegExp(`^${cell}(( ${cell})*| ${mirror})$`));
    });

    test.each(CATALOGUE)('$id fills whole bars, which its clicks fill too', (exercise) => {
        const [count, unit] = exercise.timeSignature.split('/').map(Number);
        expect(exercise.bars.length).toBeGreaterThan(0);
        for (const bar of exercise.bars) expect(sum(bar.flat().map(wholeNotesOf))).toBeCloseTo(count / unit, 9);
        expect((exercise.beatsPerBar * QUARTERS_PER_CLICK[exercise.beatNote]) / 4).toBe(count / unit);
    });

    test.each(CATALOGUE)('$id climbs from a pace that a child can play to one that an expert can', (exercise) => {
        const shortest = Math.min(...exercise.bars.flat(2).map((note) => wholeNotesOf(note) / note.strokes.length));
        const strokesPerSecond = (bpm) => ((bpm / 60) * QUARTERS_PER_CLICK[exercise.beatNote]) / (4 * shortest);
        expect(exercise.ladder).toHaveLength(RUNG_LABELS.length);
        expect(strokesPerSecond(exercise.ladder[0])).toBeLessThan(6);
        expect(strokesPerSecond(exercise.ladder.at(-1))).toBeLessThan(18);
        expect(exercise.ladder.at(-1) / exercise.ladder[0]).toBeGreaterThanOrEqual(2.5);
    });

    test.each([
        ['single-paradiddle', 'RLRR LRLL'],
        ['flam-accent', 'lRLR rLRL'],
        ['multiple-bounce-roll', 'RzLzRzLz RzLzRzLz'],
        ['fifteen-stroke-roll', 'RRLLRRLL RRLLRRL LLRRLLRR LLRRLLR'],
    ])('writes the sticking of %s as %s', (id, sticking) => {
        expect(findExercise(id).sticking).toBe(sticking);
    });
});

describe('a pattern', () => {
    test.each([
        ['8: R L R', 'does not fill'],
        ['8: R L R L R', 'does not fill'],
        ['8: R 4: L 8: R', 'does not fill'],
        ['8:', 'does not fill'],
        ['R L', 'must start with a note value'],
        ['4: rR L', '"rR" is not a stroke'],
        ['4: RL L', '"RL" is not a stroke'],
    ])('"%s" is refused in 2/4', (pattern, reason) => {
        expect(() => parsePattern(pattern, '2/4')).toThrow(reason);
    });
});
