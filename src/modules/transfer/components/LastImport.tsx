import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectLastImport } from '@/src/db/transfer/undoImport';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Question } from '@/src/modules/core/components/Question';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { undoText } from '../utils/wording';

/** Offers Undo, also after a restart, and asks first. */
export function LastImport({ onUndo }: { onUndo(): void }): ReactElement | null {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import.undo' });
    const tally = useAccountState(selectLastImport);
    const [asking, setAsking] = useState(false);
    if (!tally) return null;
    return (
        <>
            <RowGroup title={t('last')} footnote={t('hint')}>
                <ListRow icon="undo" title={t('title')} detail={undoText(tally)} onPress={() => setAsking(true)} />
            </RowGroup>
            {asking && (
                <Question
                    title={t('question')}
                    message={`${undoText(tally)} ${t('editedStay')}`}
                    answers={[{ label: t('confirm'), look: 'danger', onPress: onUndo }]}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
