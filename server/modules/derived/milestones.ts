import { ladderMilestones, type Ladders, type Milestone, practiceMilestones } from '@/src/domain/milestones/derive';

import { milestonesOfItem, readItems } from './items';
import { batchesOf } from '../../db/batches';
import type { UserChange } from '../users/change';
import { readRecords } from '../users/records';

/** Bounds the milestones that are in memory at once. */
const ITEMS_AT_ONCE = 100;
const ITEM_TOPIC = 'item:';

interface Changes {
    /** The canonical ids of the items whose history has changed. */
    items: ReadonlySet<string>;
    /** Every ladder, if any has changed. */
    ladders: Ladders | undefined;
    /** Everything was derived afresh, so the stored milestones of any other item are withdrawn. */
    afresh: boolean;
}

/** A topic is a set of milestones that are derived together. */
type Topics = Map<string, Milestone[]>;

/** Compares what is derived with what is stored, and writes what was earned, moved to another day or withdrawn. */
async function saveTopics(change: UserChange, topics: Topics): Promise<void> {
    const { trx, user, now: updatedAt } = change;
    const stored = await trx
        .selectFrom('milestones')
        .select(['id', 'topic', 'reached_on'])
        .where('user_id', '=', user.id)
        .where('topic', 'in', [...topics.keys()])
        .where('reached_on', '>', '')
        .execute();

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

async function itemsWithMilestones({ trx, user }: UserChange): Promise<string[]> {
    const rows = await trx.selectFrom('milestones').select('topic').distinct().where('user_id', '=', user.id).execute();
    return rows.flatMap(({ topic }) => (topic.startsWith(ITEM_TOPIC) ? topic.slice(ITEM_TOPIC.length) : []));
}

export async function updateMilestones(change: UserChange, { items, ladders, afresh }: Changes): Promise<void> {
    const { id: userId, totals, profile, settledOn: today } = change.user;
    const breaks = await readRecords(change.trx, userId, 'breaks');
    const topics: Topics = new Map([['practice', practiceMilestones({ totals, profile, breaks, today })]]);
    if (ladders) topics.set('ladders', ladderMilestones(ladders));
    await saveTopics(change, topics);

    const itemIds = new Set([...items, ...(afresh ? await itemsWithMilestones(change) : [])]);
    for (const ids of batchesOf([...itemIds], ITEMS_AT_ONCE)) {
        const ofItems: Topics = new Map(ids.map((id) => [ITEM_TOPIC + id, []]));
        for (const row of await readItems(change, ids)) ofItems.set(ITEM_TOPIC + row.id, milestonesOfItem(row, today));
        await saveTopics(change, ofItems);
    }
}
