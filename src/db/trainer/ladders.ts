import type { Attempt } from '@/src/domain/contract/attempts';
import {
    type LadderProgress,
    progressOf,
    recordAttempts,
    type RungRecords,
    unplayedLadder,
} from '@/src/domain/trainer/ladder';

import { perAccount } from '../store/selectors';
import { allRows, changedRows, type Table } from '../store/tables';

/** Reads only the attempts added since the last call, unless one was discarded or replaced by the server's version. */
export const selectLadders = perAccount(() => {
    let recorded: Table<Attempt> = {};
    let records: RungRecords = new Map();
    let ladders = progressOf(records);
    return ({ attempts }): Map<string, LadderProgress> => {
        if (attempts === recorded) return ladders;
        const { gone, added } = changedRows(recorded, attempts);
        recorded = attempts;
        // Sending an attempt rewrites its row, and leaves its outcome as it was.
        const outcomeOf = ({ id, rating, seconds, date }: Attempt): string => `${id} ${rating} ${seconds} ${date}`;
        const counted = new Set(gone.map(outcomeOf));
        const news = counted.size === 0 ? added : added.filter((attempt) => !counted.delete(outcomeOf(attempt)));
        if (counted.size > 0) records = recordAttempts(new Map(), allRows(attempts));
        else if (news.length > 0) recordAttempts(records, news);
        else return ladders;
        ladders = progressOf(records);
        return ladders;
    };
});

export function ladderOf(ladders: ReadonlyMap<string, LadderProgress>, exerciseId: string): LadderProgress {
    return ladders.get(exerciseId) ?? unplayedLadder(exerciseId);
}
