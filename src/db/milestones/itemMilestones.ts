import { findExercise } from '@/src/domain/catalogue';
import type { DateKey } from '@/src/domain/dates/calendar';
import { type ItemHistory, itemMilestones, type Milestone } from '@/src/domain/milestones/derive';

import { selectItemIndex } from '../pieces/itemIndex';
import { selectPieces } from '../pieces/pieces';
import { accountSelector, perAccount } from '../store/selectors';
import { selectToday } from '../store/status';

/** Every item that has been played, by canonical id. One keeps its identity until its practice or any piece changes. */
export const selectItemHistories = perAccount(() => {
    let histories: ReadonlyMap<string, ItemHistory> = new Map();
    let lastPieces: unknown;
    return accountSelector([selectItemIndex, selectPieces], (index, pieces) => {
        const next = new Map<string, ItemHistory>();
        index.forEach(({ days }, id) => {
            const old = histories.get(id);
            if (old?.days === days && pieces === lastPieces) next.set(id, old);
            else {
                const retired = pieces.byId.get(id)?.archived ?? !findExercise(id);
                next.set(id, { id, days, targets: pieces.targetsOf(id), retired });
            }
        });
        lastPieces = pieces;
        histories = next;
        return histories;
    });
});

/** A save derives again only the items of its entry. */
export const selectItemMilestones = perAccount(() => {
    let derived = new WeakMap<ItemHistory, Milestone[]>();
    let derivedOn: DateKey;
    return accountSelector([selectItemHistories, selectToday], (histories, today) => {
        if (today !== derivedOn) derived = new WeakMap();
        derivedOn = today;
        const all: Milestone[] = [];
        histories.forEach((history) => {
            let milestones = derived.get(history);
            if (!milestones) derived.set(history, (milestones = itemMilestones(history, today)));
            all.push(...milestones);
        });
        return all;
    });
});
