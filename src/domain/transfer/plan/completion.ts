import { isImportId } from './importIds';
import { areAlike, plainWords } from './likeness';
import type { EntryContent, Part } from '../../contract/entries';
import { sharesOf } from '../../log/shares';

/** How far a row departs from an entry: it only adds to it, it mends a slip in it, or it says something else. */
export const DEPARTURE = { adds: 0, mends: 1, differs: 2 } as const;

export type Content = Required<EntryContent>;

export interface Completion {
    /** The entry as it would be with the row's content. */
    content: Content;
    departure: number;
}

export interface ItemNames {
    canonicalId(id: string): string;
    titleOf(id: string): string;
}

/** Each link with its own minutes and tempo, as far as they fit the entry. */
export function linksOf(entry: EntryContent): Part[] {
    return sharesOf(entry).map(({ exerciseId, minutes, timed, bpm }) => ({
        exerciseId,
        ...(timed && minutes > 0 && { minutes }),
        ...(bpm && { bpm }),
    }));
}

export function withLinks(links: Part[]): Pick<Content, 'exerciseIds' | 'parts'> {
    return {
        exerciseIds: links.map(({ exerciseId }) => exerciseId),
        parts: links.filter(({ minutes, bpm }) => minutes || bpm),
    };
}

/** Line by line: a new line is added, and one that extends or mends a line of the entry takes its place. */
function completeNote(logged: string, offered: string, titles: string[]): { note: string; departure: number } {
    const linesOf = (note: string): string[] => note.split('\n').filter((line) => line.trim());
    const holds = (text: string, line: string): boolean => plainWords(text).includes(plainWords(line));
    const news = linesOf(offered).filter((line) => !holds(logged, line));
    if (news.length === 0) return { note: logged || offered, departure: DEPARTURE.adds };

    const own = linesOf(logged).filter((line) => !holds(offered, line));
    const mended = new Map(own.map((line) => [line, news.find((other) => areAlike(line, other))]));
    const kept = own.filter((line) => !mended.get(line));
    const isOther = kept.some((line) => !titles.some((title) => areAlike(line, title)));
    const departure = isOther ? DEPARTURE.differs : kept.length < own.length ? DEPARTURE.mends : DEPARTURE.adds;
    return { note: [...kept, offered].join('\n'), departure };
}

/** In an imported entry, a link that the row lacks gives way to one that it brings, as when a name was mended. */
function completeLinks(
    entry: EntryContent & { id: string },
    row: EntryContent,
    { canonicalId, titleOf }: ItemNames,
): { links: Part[]; departure: number } {
    const offered = new Map(linksOf(row).map((link) => [canonicalId(link.exerciseId), link]));
    const logged = linksOf(entry);
    const known = new Set(logged.map(({ exerciseId }) => canonicalId(exerciseId)));
    const news = [...offered].flatMap(([id, link]) => (known.has(id) ? [] : link));
    const own = logged.filter(({ exerciseId }) => !offered.has(canonicalId(exerciseId)));
    const slips = own.filter((link) =>
        news.some((other) => areAlike(titleOf(link.exerciseId), titleOf(other.exerciseId))),
    );

    const isSwap = news.length > 0 && own.length > 0;
    const replaced = !isImportId(entry.id) ? [] : slips.length > 0 ? slips : own.length <= news.length ? own : [];
    const hasSameNote = entry.note !== '' && entry.note === row.note;
    let departure: number = !isSwap
        ? DEPARTURE.adds
        : slips.length > 0 || hasSameNote
          ? DEPARTURE.mends
          : DEPARTURE.differs;
    const kept = logged
        .filter((link) => !replaced.includes(link))
        .map((link) => {
            const merged = { ...link, ...offered.get(canonicalId(link.exerciseId)), exerciseId: link.exerciseId };
            if ((link.bpm ?? merged.bpm) !== merged.bpm || (link.minutes ?? merged.minutes) !== merged.minutes)
                departure = DEPARTURE.differs;
            return merged;
        });
    return { links: [...kept, ...news], departure };
}

/** An entry with what a row adds to it. Its date and minutes stay, and a row that is silent on something changes nothing. */
export function complete(entry: EntryContent & { id: string }, row: EntryContent, names: ItemNames): Completion {
    const { note, ...text } = completeNote(entry.note, row.note, row.exerciseIds.map(names.titleOf));
    const { links, ...items } = completeLinks(entry, row, names);
    const departure = Math.max(text.departure, items.departure);
    const overflows = links.reduce((sum, { minutes = 0 }) => sum + minutes, 0) > Math.max(entry.minutes, row.minutes);
    // What was typed in the app is never taken for a slip without asking.
    const isDoubtful = overflows || (departure === DEPARTURE.mends && !isImportId(entry.id));
    return {
        content: { date: entry.date, minutes: entry.minutes, note, ...withLinks(links) },
        departure: isDoubtful ? DEPARTURE.differs : departure,
    };
}
