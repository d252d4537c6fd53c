import type { Day } from '../dates/calendar';

/** What one entry counts for one item. */
export interface Play<Entry> {
    entry: Entry;
    day: Day;
    minutes: number;
    bpm?: number;
}

export interface ItemDay {
    day: Day;
    minutes: number;
    /** The fastest of the day. */
    bpm?: number;
}

export interface ItemPractice<Entry = unknown> {
    /** Newest first. */
    plays: readonly Play<Entry>[];
    /** Oldest first. */
    days: readonly ItemDay[];
    minutes: number;
    lastDay?: Day;
    bestBpm?: number;
    /** From the newest entry that gives a tempo. */
    latestBpm?: number;
}

/** `plays` are newest first. */
export function summarizePlays<Entry>(plays: readonly Play<Entry>[]): ItemPractice<Entry> {
    const days: ItemDay[] = [];
    const practice: ItemPractice<Entry> = { plays, days, minutes: 0, lastDay: plays.at(0)?.day };
    for (let index = plays.length - 1; index >= 0; index--) {
        const { day, minutes, bpm } = plays[index];
        if (days[days.length - 1]?.day !== day) days.push({ day, minutes: 0 });
        const itemDay = days[days.length - 1];
        itemDay.minutes += minutes;
        practice.minutes += minutes;
        if (bpm === undefined) continue;
        itemDay.bpm = Math.max(itemDay.bpm ?? 0, bpm);
        practice.bestBpm = Math.max(practice.bestBpm ?? 0, bpm);
        practice.latestBpm = bpm;
    }
    return practice;
}
