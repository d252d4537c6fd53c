import { type ResolvedPieces, titleKey } from './resolvePieces';
import { CATALOGUE, findExercise } from '../catalogue';
import { firstProblem } from '../contract/fields';
import { MAX_PIECES, pieceTitleField } from '../contract/pieces';

// An item is anything that an entry can link: a catalogue exercise or a piece.

let exercisesByName: Map<string, string> | undefined;

/** Undefined for a piece that was deleted or has not arrived, and for an exercise of a newer app. */
export function itemTitle(pieces: ResolvedPieces, id: string): string | undefined {
    const canonical = pieces.canonicalId(id);
    return pieces.byId.get(canonical)?.title ?? findExercise(canonical)?.name;
}

/** The canonical id of the piece, or else the catalogue exercise, that has a title. */
export function itemWithTitle(pieces: ResolvedPieces, title: string): string | undefined {
    exercisesByName ??= new Map(CATALOGUE.map(({ id, name }) => [titleKey(name), id]));
    const key = titleKey(title);
    return pieces.byTitle.get(key) ?? exercisesByName.get(key);
}

/** How many more pieces the account can hold. Merged pieces are still stored, and count. */
export function roomForPieces({ byId, aliases }: ResolvedPieces): number {
    return Math.max(0, MAX_PIECES - byId.size - aliases.size);
}

export const NO_ROOM_FOR_PIECES = `An account holds up to ${MAX_PIECES} pieces. Delete one to add another.`;

/** Why a new piece, or the one with `ownId`, cannot have a title. */
export function titleProblem(pieces: ResolvedPieces, title: string, ownId?: string): string | undefined {
    const parsed = pieceTitleField.safeParse(title);
    if (!parsed.success) return firstProblem(parsed.error).message;
    const holder = itemWithTitle(pieces, title);
    if (holder !== undefined && holder !== ownId) {
        return findExercise(holder)
            ? 'An exercise has this name already.'
            : 'You have a piece with this title already.';
    }
    return ownId === undefined && roomForPieces(pieces) === 0 ? NO_ROOM_FOR_PIECES : undefined;
}
