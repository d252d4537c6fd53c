import type { ItemNames } from './completion';
import { pieceIdFor } from './importIds';
import { findExercise } from '../../catalogue';
import { itemTitle } from '../../pieces/items';
import { type PieceContent, resolvePieces, titleKey } from '../../pieces/resolvePieces';
import type { NamedItem } from '../types';
import { remembering } from '../words';

/** The account's pieces together with those that a file brings. */
export interface PieceBook extends ItemNames {
    /** The id of the item that a file names. A title that is neither a piece nor in the catalogue becomes a new piece. */
    idOf(item: NamedItem): string;
    /** The pieces that `idOf` has made. */
    made: ReadonlyMap<string, PieceContent>;
    /** The folders that the file gives to pieces which have none. */
    folders: ReadonlyMap<string, string>;
}

export function openPieceBook(stored: readonly PieceContent[]): PieceBook {
    const pieces = resolvePieces(stored);
    const storedIds = new Set(stored.map(({ id }) => id));
    const made = new Map<string, PieceContent>();
    const folders = new Map<string, string>();
    const keyOf = remembering(titleKey);

    const pieceWith = remembering((title) => {
        // A piece that an earlier import made is found again after it has been renamed.
        const id = pieces.byTitle.get(keyOf(title)) ?? pieces.canonicalId(pieceIdFor(title));
        if (!storedIds.has(id) && !findExercise(id) && !made.has(id)) {
            made.set(id, {
                id,
                title,
                folder: null,
                targetBpm: null,
                earlierTargets: [],
                archived: false,
                mergedInto: null,
            });
        }
        return id;
    });

    function idOf({ title, exerciseId, folder }: NamedItem): string {
        // A piece of the user's that is called “Paradiddles” comes before the exercise that has this nickname.
        const isName = exerciseId && keyOf(findExercise(exerciseId)?.name ?? title) === keyOf(title);
        if (exerciseId && (isName || !pieces.byTitle.has(keyOf(title)))) return exerciseId;
        const id = pieceWith(title);
        const piece = made.get(id);
        if (folder && piece) piece.folder ??= folder;
        else if (folder && pieces.byId.get(id)?.folder === null) folders.set(id, folder);
        return id;
    }

    return {
        idOf,
        made,
        folders,
        canonicalId: pieces.canonicalId,
        titleOf: (id) => made.get(id)?.title ?? itemTitle(pieces, id) ?? `#${id}`,
    };
}
