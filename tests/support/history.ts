import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 } from 'uuid';

import { CATALOGUE } from '../../src/domain/catalogue';
import type { Entry } from '../../src/domain/contract/entries';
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
}

/** A seeded practice log, oldest first, with rest days wherever chance leaves them. */
export function generateHistory({ entries, days, today, seed = 1, noteLength }: HistoryShape): Entry[] {
    const generator = xoroshiro128plus(seed);
    const between = (min: number, max: number): number => uniformInt(generator, min, max);
    const pick = <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)];
    return Array.from({ length: entries }, (): Entry => {
        const day = toDay(today) - between(0, days - 1);
        const note = Array.from({ length: between(0, 3) }, () => pick(PHRASES)).join(' ');
        const stamp = (day - 1) * DAY_MS + between(0, DAY_MS / 4);
        return {
            id: v4({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
            date: toDateKey(day),
            minutes: between(5, 45),
            note: noteLength ? note.padEnd(noteLength, ` ${pick(PHRASES)}`) : note,
            exerciseIds: [...new Set(Array.from({ length: between(0, 2) }, () => pick(CATALOGUE).id))],
            source: pick(['manual', 'manual', 'timer', 'trainer'] as const),
            createdAt: stamp,
            updatedAt: stamp,
        };
    }).sort((a, b) => a.createdAt - b.createdAt);
}
