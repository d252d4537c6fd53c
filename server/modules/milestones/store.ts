import { type Milestone, practiceMilestones } from '@/src/domain/milestones/derive';

import type { UserChange } from '../users/change';
import type { UserWithTotals } from '../users/queries';

/** Writes only what was earned, moved to another day, or withdrawn. */
export async function saveMilestoneChanges(change: UserChange, before: Milestone[], after: Milestone[]): Promise<void> {
    const { now: updatedAt } = change;
    const withdrawn = new Map(before.map(({ id, date }) => [id, date]));
    const rows = [];
    for (const milestone of after) {
        if (withdrawn.get(milestone.id) !== milestone.date) rows.push({ ...milestone, updatedAt });
        withdrawn.delete(milestone.id);
    }
    for (const id of withdrawn.keys()) rows.push({ id, deleted: true, updatedAt });
    await change.save(
        'milestones',
        rows.map((row) => ({ id: row.id, row })),
    );
}

/** The stored rows are what `before` derives, so they need not be read. */
export async function updatePracticeMilestones(change: UserChange, before: UserWithTotals): Promise<void> {
    const derive = ({ totals, profile, settledOn }: UserWithTotals): Milestone[] =>
        practiceMilestones({ totals, profile, breaks: [], today: settledOn });
    await saveMilestoneChanges(change, derive(before), derive(change.user));
}
