import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNCED_KINDS } from '@/src/domain/sync/kinds';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { numberText } from '@/src/modules/core/utils/formatting';

/** What an export brings back beside its entries and pieces. */
export function Restored({ preview: { plan, goals } }: { preview: ImportPreview }): ReactElement | null {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import.restored' });
    const { records } = plan;
    const kinds = SYNCED_KINDS.filter((kind) => kind !== 'entries' && kind !== 'pieces').filter(
        (kind) => records[kind].length > 0,
    );
    if (kinds.length === 0 && !goals) return null;
    const lasts = records.attempts.length + records.challenges.length > 0;
    return (
        <RowGroup title={t('title')} footnote={lasts ? t('lasting') : undefined}>
            {kinds.map((kind) => (
                <ListRow key={kind} title={t(`kinds.${kind}`)} value={numberText(records[kind].length)} />
            ))}
            {goals && <ListRow title={t('goals')} detail={t('goalsDetail')} />}
        </RowGroup>
    );
}
