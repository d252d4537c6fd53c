import i18next from 'i18next';

import { IMPORT_MESSAGES, type ImportMessage } from '@/src/domain/transfer/messages';

/** The English is the importer's own, so that none of it is loaded at start-up. */
export function importText({ code, values }: ImportMessage): string {
    return i18next.t(`transfer.messages.${code}`, { defaultValue: IMPORT_MESSAGES[code], replace: values });
}
