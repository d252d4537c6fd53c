import type { ItemDay } from './itemPractice';
import type { ResolvedPiece } from './resolvePieces';
import type { Attempt } from '../contract/attempts';
import { MAX_EARLIER_TARGETS } from '../contract/pieces';
import { type Day, toDay } from '../dates/calendar';

export interface TempoPoint {
    day: Day;
    bpm: number;
}

/** The fastest tempo of each day, oldest first, from the log and from trainer runs that were rated or lasted a minute. */
export function tempoHistory(
    days: readonly ItemDay[],
    runs: readonly Pick<Attempt, 'date' | 'bpm' | 'rating' | 'seconds'>[],
): TempoPoint[] {
    const fastest = new Map<Day, number>();
    for (const { day, bpm } of days) if (bpm) fastest.set(day, bpm);
    for (const { date, bpm, rating, seconds } of runs) {
        const day = toDay(date);
        if (rating !== null || seconds >= 60) fastest.set(day, Math.max(bpm, fastest.get(day) ?? 0));
    }
    return Array.from(fastest, ([day, bpm]) => ({ day, bpm })).sort((a, b) => a.day - b.day);
}

/** The first of the fastest points. */
export function fastestOf(points: readonly TempoPoint[]): TempoPoint {
    return points.reduce((best, point) => (point.bpm > best.bpm ? point : best));
}

/** At most `most` points for a chart: the first, the last, and the fastest of each stretch between them. */
export function thinTempos(points: readonly TempoPoint[], most: number): readonly TempoPoint[] {
    if (points.length <= most) return points;
    const inner = points.slice(1, -1);
    const size = Math.ceil(inner.length / (most - 2));
    const peaks = Array.from({ length: Math.ceil(inner.length / size) }, (_, index) =>
        fastestOf(inner.slice(index * size, (index + 1) * size)),
    );
    return [points[0], ...peaks, points[points.length - 1]];
}

/** A piece's earlier targets once its target is changed. One that was reached is kept, and so keeps its milestone. */
export function earlierTargetsAfterChange({ targetBpm, earlierTargets }: ResolvedPiece, bestBpm = 0): number[] {
    if (targetBpm === null || bestBpm < targetBpm || earlierTargets.includes(targetBpm)) return earlierTargets;
    return [...earlierTargets, targetBpm].slice(-MAX_EARLIER_TARGETS);
}
