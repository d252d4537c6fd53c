import { type ResolvedPieces, titleKey } from './resolvePieces';
import { CATALOGUE, findExercise } from '../catalogue';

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
