import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 } from 'uuid';

import { CATALOGUE } from '../../src/domain/catalogue';
import type { Entry } from '../../src/domain/contract/entries';
import type { Piece } from '../../src/domain/contract/pieces';
import { type DateKey, DAY_MS, toDateKey, toDay } from '../../src/domain/dates/calendar';

const PHRASES = [
    'Kept the left hand loose.',
    'Rushed the fill into the chorus.',
    'Slow and even with the click.',
    'Ghost notes are getting quieter.',
    'Worked on the bossa for the café gig.',
    'Next time: start ten BPM lower.',
    'Heel-up felt better today.',
    'Accents clean, taps still too loud.',
];

export interface HistoryShape {
    entries: number;
    /** The entries fall on the last so many days. */
    days: number;
    today: DateKey;
    seed?: number;
    /** Pads every note to this length. */
    noteLength?: number;
    /** With these, most entries that are not the trainer's link one to three of them, with minutes and tempos. */
    pieces?: readonly Piece[];
}

const TITLE_WORDS = [
    ['Midnight', 'Paper', 'Electric', 'Slow', 'Harbour', 'Copper', 'Northern', 'Café'],
    ['Shuffle', 'Train', 'Samba', 'Blues', 'March', 'Waltz', 'Funk'],
];

interface Dice {
    between(min: number, max: number): number;
    pick<Item>(items: readonly Item[]): Item;
    id(): string;
}

function diceFor(seed: number): Dice {
    const generator = xoroshiro128plus(seed);
    const between = (min: number, max: number): number => uniformInt(generator, min, max);
    return {
        between,
        pick: (items) => items[between(0, items.length - 1)],
        id: () => v4({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
    };
}

/** Seeded pieces with different titles, such as "Paper Samba 12". Most have a folder, and half a target. */
export function generatePieces(count: number, seed = 1): Piece[] {
    const { between, pick, id } = diceFor(-seed);
    return Array.from({ length: count }, (_, index) => ({
        id: id(),
        title: `${TITLE_WORDS.map(pick).join(' ')} ${index + 1}`,
        folder: pick(['Songs', 'Songs', 'Books', 'Grooves', null]),
        targetBpm: pick([null, between(10, 16) * 10]),
        earlierTargets: [],
        archived: false,
        mergedInto: null,
        updatedAt: 1,
    }));
}

function withPieces(entry: Entry, pieces: readonly Piece[], { between, pick }: Dice): Entry {
    if (entry.source === 'trainer' || between(0, 3) === 0) return entry;
    const exerciseIds = [...new Set(Array.from({ length: between(1, 3) }, () => pick(pieces).id))];
    const minutes = Math.floor(entry.minutes / exerciseIds.length);
    const parts = exerciseIds.map((exerciseId) => ({ exerciseId, minutes, bpm: between(60, 130) }));
    return { ...entry, exerciseIds, parts };
}

/** A seeded practice log, oldest first, with rest days wherever chance leaves them. */
export function generateHistory({ entries, days, today, seed = 1, noteLength, pieces }: HistoryShape): Entry[] {
    const dice = diceFor(seed);
    const { between, pick } = dice;
    const log = Array.from({ length: entries }, (): Entry => {
        const day = toDay(today) - between(0, days - 1);
        const note = Array.from({ length: between(0, 3) }, () => pick(PHRASES)).join(' ');
        const stamp = (day - 1) * DAY_MS + between(0, DAY_MS / 4);
        return {
            id: dice.id(),
            date: toDateKey(day),
            minutes: between(5, 45),
            note: noteLength ? note.padEnd(noteLength, ` ${pick(PHRASES)}`) : note,
            exerciseIds: [...new Set(Array.from({ length: between(0, 2) }, () => pick(CATALOGUE).id))],
            source: pick(['manual', 'manual', 'timer', 'trainer'] as const),
            createdAt: stamp,
            updatedAt: stamp,
        };
    }).sort((a, b) => a.createdAt - b.createdAt);
    return pieces?.length ? log.map((entry) => withPieces(entry, pieces, dice)) : log;
}
