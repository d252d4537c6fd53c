import { findExercise } from '../catalogue';
import type { Piece } from '../contract/pieces';
import { foldText } from '../text/search';

export type PieceContent = Omit<Piece, 'updatedAt' | 'stamps'>;

/** A piece as its owner sees it, which may stand for several stored ones. */
export interface ResolvedPiece extends Omit<PieceContent, 'mergedInto'> {
    /** The stored pieces that bear its title. An edit goes to each of them. */
    twinIds: string[];
}

export interface ResolvedPieces {
    /** Every piece that counts as itself, by its canonical id. */
    byId: ReadonlyMap<string, ResolvedPiece>;
    /** The canonical id of each stored piece that counts as another piece or as a catalogue exercise. */
    aliases: ReadonlyMap<string, string>;
    /** The canonical id for each `titleKey`, with the titles of merged pieces. */
    byTitle: ReadonlyMap<string, string>;
    /** The id that an entry's link counts for. One that is no alias, or is unknown, counts for itself. */
    canonicalId: (id: string) => string;
    /** Every id that counts for a canonical one, starting with its own. */
    memberIds: (id: string) => string[];
    /** The present and earlier targets of everything that counts for a canonical id. */
    targetsOf: (id: string) => number[];
}

/** Stored pieces with one title, lowest id first. */
type Twins = PieceContent[];

/** Titles that differ only in case, accents or the amount of space are the same title. */
export function titleKey(title: string): string {
    return foldText(title).trim().replace(/\s+/g, ' ');
}

function addTo<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
    const list = lists.get(key);
    if (list) list.push(value);
    else lists.set(key, [value]);
}

/** Where each id's merges lead. Two devices can merge in a circle, which then ends at its lowest id. */
function followMerges(merges: ReadonlyMap<string, string>): Map<string, string> {
    const ends = new Map<string, string>();
    for (const start of merges.keys()) {
        const path = new Set<string>();
        let id = start;
        for (let next = merges.get(id); next && !ends.has(id) && !path.has(id); next = merges.get(id)) {
            path.add(id);
            id = next;
        }
        const steps = [...path];
        const end = path.has(id) ? steps.slice(steps.indexOf(id)).sort()[0] : (ends.get(id) ?? id);
        for (const step of steps) ends.set(step, end);
    }
    return ends;
}

function combineTwins(twins: Twins): ResolvedPiece {
    return {
        id: twins[0].id,
        title: twins[0].title,
        folder: twins.find(({ folder }) => folder !== null)?.folder ?? null,
        targetBpm: twins.find(({ targetBpm }) => targetBpm !== null)?.targetBpm ?? null,
        earlierTargets: [...new Set(twins.flatMap(({ earlierTargets }) => earlierTargets))],
        archived: twins.every(({ archived }) => archived),
        twinIds: twins.map(({ id }) => id),
    };
}

/**
 * Pieces with the same title are one, and a merged piece counts as what it was merged into. This is worked out when
 * they are read, so no entry is ever rewritten, and every device gets the same answer in any order of arrival.
 * A merge into a piece that is deleted, or has not arrived, has no effect.
 */
export function resolvePieces(stored: Iterable<PieceContent>): ResolvedPieces {
    const twinsByTitle = new Map<string, Twins>();
    for (const piece of [...stored].sort((a, b) => (a.id < b.id ? -1 : 1))) {
        addTo(twinsByTitle, titleKey(piece.title), piece);
    }
    const firstTwin = new Map<string, string>();
    twinsByTitle.forEach((twins) => twins.forEach(({ id }) => firstTwin.set(id, twins[0].id)));

    const merges = new Map<string, string>();
    twinsByTitle.forEach((twins) => {
        const target = twins
            .map(({ mergedInto }) => mergedInto && (findExercise(mergedInto)?.id ?? firstTwin.get(mergedInto)))
            .find((id) => id && id !== twins[0].id);
        if (target) merges.set(twins[0].id, target);
    });
    const ends = followMerges(merges);

    const byId = new Map<string, ResolvedPiece>();
    const aliases = new Map<string, string>();
    const aliasesOf = new Map<string, string[]>();
    const byTitle = new Map<string, string>();
    const targets = new Map<string, number[]>();
    twinsByTitle.forEach((twins, key) => {
        const canonical = ends.get(twins[0].id) ?? twins[0].id;
        byTitle.set(key, canonical);
        if (canonical === twins[0].id) byId.set(canonical, combineTwins(twins));
        for (const { id, targetBpm, earlierTargets } of twins) {
            for (const target of [...earlierTargets, targetBpm]) if (target) addTo(targets, canonical, target);
            if (id === canonical) continue;
            aliases.set(id, canonical);
            addTo(aliasesOf, canonical, id);
        }
    });
    return {
        byId,
        aliases,
        byTitle,
        canonicalId: (id) => aliases.get(id) ?? id,
        memberIds: (id) => [id, ...(aliasesOf.get(id) ?? [])],
        targetsOf: (id) => [...new Set(targets.get(id))],
    };
}

export const NO_PIECES = resolvePieces([]);
