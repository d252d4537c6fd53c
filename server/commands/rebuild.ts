import type { Database } from '../db/database';
import { rebuildAll } from '../modules/derived/rebuild';

export async function rebuild(database: Database): Promise<string> {
    const { accounts, corrected } = await rebuildAll({ ...database, now: Date.now });
    return `Accounts rebuilt: ${accounts}. With milestones or ladders to correct: ${corrected}.`;
}
