import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState, useDeviceState, useSession } from '@/src/db/store/hooks';
import { countUndoable, type ImportReceipt } from '@/src/db/transfer/importLog';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

/** Offers Undo for as long as the last import has entries in the log, also after a restart. */
export function LastImport({ onUndo }: { onUndo(receipt: ImportReceipt): void }): ReactElement | null {
    const { t } = useTranslation();
    const { account } = useSession();
    const receipt = useDeviceState((state) => state.settings.imports?.[account.userId]);
    const count = useAccountState((state) => (receipt ? countUndoable(state, receipt) : 0));
    if (!receipt || count === 0) return null;
    return (
        <RowGroup title={t('transfer.import.last')} footnote={t('transfer.import.undoHint')}>
            <ListRow
                icon="undo"
                title={t('transfer.import.undo')}
                detail={t('transfer.import.undoDetail', { count })}
                trailing={null}
                onPress={() => onUndo(receipt)}
            />
        </RowGroup>
    );
}
