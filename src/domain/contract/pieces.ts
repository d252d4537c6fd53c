import * as z from 'zod';

import { boundedText, idField, itemIdField, requiredText, tempoField } from './fields';
import { versionShape } from './rows';

export const MAX_PIECES = 5000;
export const MAX_PINS = 10_000;
export const MAX_PIECE_TITLE_LENGTH = 80;
export const MAX_FOLDER_LENGTH = 40;
export const MAX_PIN_LENGTH = 500;
export const MAX_EARLIER_TARGETS = 64;

export const pieceTitleField = requiredText(MAX_PIECE_TITLE_LENGTH, 'Enter a title.');
export const folderField = requiredText(MAX_FOLDER_LENGTH, 'Enter a name for the folder.');

/** Anything of the user's own that they practise. Its id goes in an entry's `exerciseIds`. */
export const pieceSchema = z.object({
    id: idField,
    title: pieceTitleField,
    folder: folderField.nullable().default(null),
    targetBpm: tempoField.nullable().default(null),
    /** Targets that were reached and then changed. Their milestones stay. */
    earlierTargets: z.array(tempoField).max(MAX_EARLIER_TARGETS).default([]),
    archived: z.boolean().default(false),
    /** The piece or catalogue exercise that this one now counts as. Entries keep the id that they have. */
    mergedInto: itemIdField.nullable().default(null),
    ...versionShape,
});

/** The "next time" line of a piece or a catalogue exercise, whose id it has. */
export const pinSchema = z.object({ id: itemIdField, text: boundedText(MAX_PIN_LENGTH), ...versionShape });

export type Piece = z.output<typeof pieceSchema>;
export type Pin = z.output<typeof pinSchema>;
