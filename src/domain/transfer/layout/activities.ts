import { cellOf, type Column, MANY_VALUES, type Sheet } from './columns';
import { fitOf, mentionsDrumming } from './headers';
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

export function* findActivities(
    sheet: Sheet,
    hasTimes: boolean,
    interview: Interview,
): Work<ActivityFilter | undefined> {
    const [column] = sheet.columns
        .filter(
            ({ name, filled }) => filled > 0 && fitOf(name, 'activity') && !fitOf(name, 'id') && !fitOf(name, 'date'),
        )
        .filter(({ name }) => !fitOf(name, 'duration') && !fitOf(name, 'note'))
        .sort((a, b) => fitOf(b.name, 'activity') - fitOf(a.name, 'activity'));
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
