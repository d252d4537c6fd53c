import { type ImportMessage, message, type MessageCode } from './messages';
import type { ImportRefusal } from './types';

const MAX_IMPORT_MEGABYTES = 50;

export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_COLUMNS = 200;

export function refusal(code: MessageCode, values?: ImportMessage['values']): ImportRefusal {
    return { kind: 'refusal', reason: message(code, values) };
}

export const TOO_LARGE = refusal('tooLarge', { megabytes: MAX_IMPORT_MEGABYTES });
export const TOO_MANY_ROWS = refusal('tooManyRows', { rows: MAX_IMPORT_ROWS });
