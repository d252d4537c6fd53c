import * as z from 'zod';

import { titleProblem } from './items';
import type { ResolvedPiece, ResolvedPieces } from './resolvePieces';
import { tempoField, typedNumber } from '../contract/fields';
import { folderField } from '../contract/pieces';

export type TypedPiece = Record<'title' | 'folder' | 'targetBpm', string>;

export function typedPiece(piece?: ResolvedPiece): TypedPiece {
    return { title: piece?.title ?? '', folder: piece?.folder ?? '', targetBpm: String(piece?.targetBpm ?? '') };
}

/** A field that may be left empty. */
function orNull<Value>(rule: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
    return z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(rule.nullable());
}

/** The form for a new piece, or for the one that was `shown`. A title that is left alone is never refused. */
export function pieceFormSchema(
    pieces: ResolvedPieces,
    shown?: ResolvedPiece,
): z.ZodType<Pick<ResolvedPiece, keyof TypedPiece>, TypedPiece> {
    const title = z
        .string()
        .trim()
        .superRefine((text, context) => {
            if (text === shown?.title) return;
            const message = titleProblem(pieces, text, shown && pieces.canonicalId(shown.id));
            if (message) context.addIssue({ code: 'custom', message });
        });
    return z.object({ title, folder: orNull(folderField), targetBpm: orNull(typedNumber(tempoField)) });
}
