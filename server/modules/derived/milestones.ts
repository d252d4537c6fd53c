import {
    itemMilestones,
    ladderMilestones,
    type Ladders,
    type Milestone,
    practiceMilestones,
} from '@/src/domain/milestones/derive';

import { readItemHistories } from './items';
import { inBatches } from '../../db/batches';
import type { UserChange } from '../users/change';
import { readRecords } from '../users/records';

interface Changes {
    /** The canonical ids of the items whose history has changed. */
    items: ReadonlySet<string>;
    /** Every ladder, if any has changed. */
    ladders: Ladders | undefined;
    /** Everything was derived afresh, so a stored milestone of any other topic is withdrawn. */
    afresh: boolean;
}

/** A topic is a set of milestones that are derived together. */
async function deriveTopics({ trx, user }: UserChange, { items, ladders }: Changes): Promise<Map<string, Milestone[]>> {
    const { id: userId, totals, profile, settledOn: today } = user;
    const breaks = await readRecords(trx, userId, 'breaks');
    const ofItems = await inBatches([...items], async (ids) => {
        const historyOf = await readItemHistories(trx, [userId], ids);
        return ids.map((id) => [`item:${id}`, itemMilestones(historyOf(userId, id), today)] as const);
    });
    const topics = new Map<string, Milestone[]>(ofItems);
    topics.set('practice', practiceMilestones({ totals, profile, breaks, today }));
    return ladders ? topics.set('ladders', ladderMilestones(ladders)) : topics;
}

/** Compares what is derived with what is stored, and writes what was earned, moved to another day or withdrawn. */
export async function updateMilestones(change: UserChange, changes: Changes): Promise<void> {
    const { trx, user, now: updatedAt } = change;
    const topics = await deriveTopics(change, changes);
    const held = trx
        .selectFrom('milestones')
        .select(['id', 'topic', 'reached_on'])
        .where('user_id', '=', user.id)
        .where('reached_on', 'is not', null);
    const stored = await (changes.afresh
        ? held.execute()
        : inBatches([...topics.keys()], (batch) => held.where('topic', 'in', batch).execute()));

    const withdrawn = new Map(stored.map((row) => [row.id, row]));
    const rows = [];
    for (const [topic, milestones] of topics) {
        for (const milestone of milestones) {
            const { id, date } = milestone;
            const unchanged = withdrawn.get(id)?.reached_on === date;
            if (!unchanged) rows.push({ id, topic, reached_on: date, row: { ...milestone, updatedAt } });
            withdrawn.delete(id);
        }
    }
    for (const { id, topic } of withdrawn.values()) {
        rows.push({ id, topic, reached_on: null, row: { id, deleted: true, updatedAt } });
    }
    await change.save('milestones', rows);
}
