import { cellOf, type Column, everyValue, MANY_VALUES, mostValues, pickColumn, type Sheet, someValue } from './columns';
import { holdsTimesOfDay } from './durationSources';
import { bestNamed, FIT, fitOf, isGeneric, type Meaning, namesEnd, namesHighest, namesStart } from './headers';
import { ENTRY_SOURCES } from '../../contract/entries';
import { foldText } from '../../text/search';
import { hasFullDate, isWeekday, readTimeOfDay, withoutTime } from '../cells/dates';
import { exerciseNamed } from '../cells/exerciseNames';
import { readTempos } from '../cells/items';
import type { Interview } from '../interview';
import { RECORDS_HEADER } from '../ownFormat';
import type { LeftOutReason, Role } from '../types';

const FLAG = /^(true|false|yes|no|y|n|x|ja|nein|oui|non|si|wahr|falsch|[01✓✔✅☑-]\uFE0F?)$/;
const SMALL_NUMBER = /^(\d|10)([.,]\d)?$/;
const MARKED_SCORE = /^((\d|10) ?\/ ?(5|10)|[★☆⭐*]+)$/;
const ID = /^[\da-f]{8}-[\da-f-]{27}$|^[\da-f]{16,}$/;

const hasWords = (column: Column): boolean => mostValues(column, (cell) => /\p{L}/u.test(cell));
const holdsTempos = (column: Column): boolean => someValue(column, (cell) => readTempos(cell).values.length);
const holdsSources = (column: Column): boolean =>
    mostValues(column, (cell) => ENTRY_SOURCES.some((source) => source === cell.toLowerCase()));

/** Sentences that hardly ever repeat would each make a piece of their own. */
function isProse(column: Column): boolean {
    const { values, filled } = column;
    const isSentence = (cell: string): boolean => cell.split(/\s+/).length > 4;
    return (
        values.length > MANY_VALUES || (filled >= 10 && values.length > filled * 0.7 && mostValues(column, isSentence))
    );
}

/** Those that could give the tempo that was reached. */
function playedTempos(named: Column[]): Column[] {
    const tempos = named.filter(holdsTempos);
    const highest = tempos.filter(({ name }) => namesHighest(name));
    return highest.length > 0 ? highest : tempos;
}

function countsRows({ sample }: Sheet, column: Column): boolean {
    return sample.length > 2 && sample.every((row, index) => Number(cellOf(row, column)) === index + 1);
}

function reasonToLeaveOut(sheet: Sheet, column: Column): LeftOutReason | undefined {
    const { name, filled } = column;
    const all = (pattern: RegExp): boolean => everyValue(column, (cell) => pattern.test(foldText(cell)));
    if (filled === 0) return 'empty';
    if (all(ID) || (fitOf(name, 'id') && all(/^\d+$/)) || (/^#?$/.test(name) && countsRows(sheet, column)))
        return 'ids';
    if (all(FLAG)) return 'flags';
    if (all(MARKED_SCORE) || (fitOf(name, 'score') && all(SMALL_NUMBER))) return 'scores';
    const namesDay = !name || fitOf(name, 'date') || fitOf(name, 'period');
    if (namesDay && everyValue(column, (cell) => isWeekday(foldText(cell).replace(/\.$/, '')))) return 'repeats';
    if (everyValue(column, isGeneric)) return 'generic';
    const isMoment = (cell: string): boolean =>
        withoutTime(cell) ? hasFullDate(cell) : readTimeOfDay(cell) !== undefined;
    const namesTime = namesStart(name) || namesEnd(name) || holdsTimesOfDay(column);
    return namesTime && mostValues(column, isMoment) ? 'timeOfDay' : undefined;
}

/** Places the columns that are neither the date nor a duration. Those that are left with no role join the note. */
export function placeOtherColumns(
    sheet: Sheet,
    columns: Column[],
    roles: Map<Column, Role>,
    reasons: Map<Column, LeftOutReason>,
    interview: Interview,
): void {
    const free = (): Column[] => columns.filter((column) => !roles.has(column) && !reasons.has(column));
    const named = (meaning: Meaning, least: number = FIT.good): Column[] =>
        free().filter(({ name }) => fitOf(name, meaning) >= least);
    const isGiven = (role: Role): boolean => [...roles.values()].includes(role);
    /** To the first of them, unless a column has the role already. */
    function give(role: Role, [first]: Column[]): void {
        if (first && !isGiven(role)) roles.set(first, role);
    }

    // By a sure name
    const records = free().filter(({ name }) => name === RECORDS_HEADER);
    give('records', records);
    give('source', named('source').filter(holdsSources));
    give('note', bestNamed(named('note'), 'note'));
    const tempos = isGiven('tempo') ? [] : playedTempos(named('tempo'));
    give('tempo', tempos);
    give('folder', named('folder'));
    for (const column of named('piece')) {
        if (sheet.isOwnExport || (hasWords(column) && !fitOf(column.name, 'note'))) roles.set(column, 'piece');
    }

    for (const column of free()) {
        const reason = reasonToLeaveOut(sheet, column);
        if (reason) reasons.set(column, reason);
    }

    // By a vague name, or by content
    const played = named('piece', FIT.weak).filter((column) => hasWords(column) && !fitOf(column.name, 'note'));
    const exercises = free().filter((column) => mostValues(column, exerciseNamed));
    give('piece', [...played.filter((column) => !isProse(column)), ...exercises]);
    const prose = free().filter((column) => played.includes(column) && isProse(column));
    const unnamed = free().filter((column) => !column.name && hasWords(column));
    give('note', [...named('note', FIT.weak), ...prose, ...unnamed]);

    // A record's tempo beside the drummer's own would give false bests. With no piece, every tempo joins the note.
    if (tempos.length > 1 && isGiven('piece')) {
        roles.delete(tempos[0]);
        roles.set(pickColumn(tempos, 'tempoColumn', interview), 'tempo');
    }
}
