import type { MinutesReader } from './rowMinutes';
import { ENTRY_SOURCES } from '../../contract/entries';
import { folderField } from '../../contract/pieces';
import { titleKey } from '../../pieces/resolvePieces';
import { isNoTime } from '../cells/durations';
import { holdLists, readItems, readTempos } from '../cells/items';
import { cellOf, type Column, type Sheet } from '../layout/columns';
import { namesList, topicIn } from '../layout/headers';
import type { ColumnUse } from '../layout/roles';
import { restoreText } from '../ownFormat';
import type { NamedEntry, NamedItem, Role, Row } from '../types';
import { remembering } from '../words';

export type RowContent = Pick<NamedEntry, 'note' | 'items' | 'source'> & {
    /** Whether other columns have joined the note. */
    isJoined: boolean;
};

/**
 * Turns a row's other cells into items and a note. A cell that cannot be what its role says, such as a tempo
 * with no piece to belong to, joins the note under its column's name, so that nothing is dropped.
 */
export function contentReader(
    { isOwnExport }: Sheet,
    columns: ColumnUse[],
    { onTopic }: MinutesReader,
): (row: Row, minutes: number) => RowContent {
    const withRole = (role: Role): Column[] => columns.filter((column) => column.role === role);
    const [[note], tempos, [folder], [source]] = (['note', 'tempo', 'folder', 'source'] as const).map(withRole);
    // The app's own Pieces column, which comes last, has the order of the links.
    const pieces = (isOwnExport ? withRole('piece').reverse() : withRole('piece')).map((column) => {
        const isList = namesList(column.name) || holdLists(column.values);
        return { column, read: remembering((cell) => readItems(restoreText(cell), isList)) };
    });
    const topics = withRole('topic').map((column) => ({
        column,
        named: readItems(topicIn(column.name) || column.name, false),
    }));
    const details = withRole('detail');
    const temposIn = remembering(readTempos);
    const keyOf = remembering(titleKey);
    const folderOfPiece = new Map<string, string>();

    return (row, minutes) => {
        const items = new Map<string, NamedItem>();
        const leftOver = details.filter((column) => cellOf(row, column));
        const add = (item: NamedItem): void => {
            const key = item.exerciseId ?? ` ${keyOf(item.title)}`;
            items.set(key, { ...item, ...items.get(key) });
        };

        let minutesLeft = minutes;
        for (const { column, read } of pieces) {
            if (!cellOf(row, column)) continue;
            const named = read(cellOf(row, column));
            const timed = named?.reduce((sum, item) => sum + (item.minutes ?? 0), 0) ?? 0;
            const fits = timed <= minutesLeft;
            if (fits) minutesLeft -= timed;
            if (!named?.length || !fits) leftOver.push(column);
            named?.forEach(({ minutes: own, ...item }) => add(fits && own ? { ...item, minutes: own } : item));
        }
        for (const { column, named } of topics) {
            if (isNoTime(cellOf(row, column))) continue;
            const own = onTopic(row, column) ?? 0;
            const fits = named?.length === 1 && Number.isInteger(own) && own >= 1 && own <= minutesLeft;
            if (fits) minutesLeft -= own;
            else leftOver.push(column);
            named?.forEach((item) => add(fits ? { ...item, minutes: own } : item));
        }

        const linked = [...items.values()];
        for (const tempo of tempos.filter((column) => cellOf(row, column))) {
            const { values, isPlain } = temposIn(cellOf(row, tempo));
            const fits = values.length === linked.length && linked.every(({ bpm }) => bpm === undefined);
            if (fits) linked.forEach((item, index) => (item.bpm = values[index]));
            if (!fits || !isPlain) leftOver.push(tempo);
        }
        if (cellOf(row, folder)) {
            const name = folderField.safeParse(cellOf(row, folder)).data;
            const own = linked.filter(
                ({ exerciseId, title }) => !exerciseId && (folderOfPiece.get(keyOf(title)) ?? name) === name,
            );
            if (!name || own.length === 0) leftOver.push(folder);
            else own.forEach((item) => folderOfPiece.set(keyOf(item.title), (item.folder = name)));
        }
        const sourceName = cellOf(row, source).toLowerCase();
        const knownSource = ENTRY_SOURCES.find((each) => each === sourceName);
        if (sourceName && !knownSource) leftOver.push(source);

        const own = restoreText(isOwnExport && note ? (row.cells[note.index] ?? '') : cellOf(row, note));
        const joined = leftOver
            .sort((a, b) => a.index - b.index)
            .map((column) =>
                [column.name.replace(/[^:?]$/, '$&:'), restoreText(cellOf(row, column))].filter(Boolean).join(' '),
            );
        return {
            note: (own ? [own, ...joined] : joined).join('\n'),
            isJoined: joined.length > 0,
            items: linked,
            source: knownSource ?? 'manual',
        };
    };
}
