import i18next from 'i18next';

import type { Removal } from '@/src/db/sync/removals';
import { toastDone, toastFailure } from '@/src/modules/core/utils/toasts';

/** Reports a deletion with Undo. After several in quick succession, one Undo brings them all back. */
export function toastRemoval({ count, undo }: Removal, message: string): void {
    toastDone(count > 1 ? i18next.t('sync.deletedSeveral', { count }) : message, {
        label: i18next.t('common.undo'),
        onPress: () => undo().catch(toastFailure),
    });
}
