import i18next from 'i18next';

import { IMPORT_MESSAGES, type ImportMessage } from '@/src/domain/transfer';

export function importText({ code, values }: ImportMessage): string {
    return i18next.t(`transfer.messages.${code}`, IMPORT_MESSAGES[code], { replace: values });
}
