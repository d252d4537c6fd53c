import { cellOf, type Column, MANY_VALUES, type Sheet } from './columns';
import { bestNamed, FIT, fitOf, mentionsDrumming, namesDrums } from './headers';
import { exerciseNamed } from '../cells/exerciseNames';
import type { Interview } from '../interview';
import { message } from '../messages';
import { visitAll, type Work } from '../work';

/** A sheet that is typed by hand, with more values than this under “Activity”, says there what was played. */
const MAX_TYPED_ACTIVITIES = 100;

/** The rows of a general tracker that are drumming. */
export interface ActivityFilter {
    column: Column;
    values: ReadonlySet<string>;
}

const soundsLikeDrumming = (value: string): boolean => mentionsDrumming(value) || exerciseNamed(value) !== undefined;

/** By its name, or by having “Drums” among its values, as a tracker's tags and a calendar's subjects do. */
function activityColumn({ columns, isOwnExport }: Sheet): Column | undefined {
    const open = columns.filter(
        ({ name, filled }) =>
            name &&
            filled > 0 &&
            !(['id', 'date', 'duration', 'note'] as const).some((meaning) => fitOf(name, meaning)),
    );
    const holdsDrums = ({ name, values }: Column): boolean =>
        !isOwnExport && fitOf(name, 'piece') < FIT.good && values.some(namesDrums);
    return bestNamed(open, 'activity')[0] ?? open.find(holdsDrums);
}

export function* findActivities(
    sheet: Sheet,
    hasTimes: boolean,
    interview: Interview,
): Work<ActivityFilter | undefined> {
    const column = activityColumn(sheet);
    if (!column || column.values.length > (hasTimes ? MANY_VALUES : MAX_TYPED_ACTIVITIES)) return undefined;

    const counts = new Map<string, number>();
    yield* visitAll(sheet.rows, [0, 1], (row) => {
        const value = cellOf(row, column);
        // A row with one or two cells is a heading or a total.
        if (value === column.name || (!value && row.cells.filter(Boolean).length < 3)) return;
        counts.set(value, (counts.get(value) ?? 0) + 1);
    });
    const ticked = [...counts.keys()].filter(soundsLikeDrumming);
    if (counts.size < 2 || (!hasTimes && ticked.length === counts.size)) return undefined;

    const choices = [...counts].map(([value, rows]) => ({
        value,
        label: message(value ? 'activity' : 'noActivity', { value, rows }),
    }));
    return { column, values: new Set(interview.several('activities', { name: column.name }, choices, ticked)) };
}
