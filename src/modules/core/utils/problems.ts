import i18next from 'i18next';

import { Refusal, Unreachable } from '@/src/api/errors';
import { recordFault } from '@/src/db/faults';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { ScriptMissing } from '@/src/db/transfer/loadFormats';

/** A message from a domain schema or the server, whose English is its own translation key. */
export function translateProblem(message: string | undefined): string | undefined {
    return message && i18next.t(message, { defaultValue: message, keySeparator: false, nsSeparator: false });
}

/** What went wrong, in words for the user. An error that has no words of its own goes in the problem log. */
export function describeFailure(error: unknown): string {
    if (error instanceof Unreachable) return i18next.t('common.failure.unreachable');
    if (error instanceof StorageWriteError) return i18next.t('common.failure.storage');
    if (error instanceof ScriptMissing) return i18next.t('common.failure.scriptMissing');
    if (error instanceof Refusal && error.message) return translateProblem(error.message) ?? '';
    recordFault('a screen', error);
    return i18next.t('common.failure.unknown');
}
