import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectRefusedRows } from '@/src/db/sync/queue';
import { isRefusedForDate, mendRefused } from '@/src/db/sync/refused';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Page } from '@/src/modules/core/components/Page';
import { useTask } from '@/src/modules/core/hooks/useTask';

import { RefusedCard } from '../components/RefusedCard';

// Each one that is dealt with makes room for the next.
const SHOWN = 20;

export default function RefusedScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const [run] = useTask();
    const rows = useAccountState(selectRefusedRows);
    const resendable = rows.filter((refused) => !isRefusedForDate(refused));
    return (
        <Page title={t('trouble.refused.title')}>
            {rows.length === 0 ? (
                <EmptyBox icon="check" message={t('trouble.refused.none')} hint={t('trouble.refused.noneHint')} />
            ) : (
                <AppText variant="detail">{t('trouble.refused.intro')}</AppText>
            )}
            {resendable.length > 1 && (
                <ActionButton
                    label={t('trouble.refused.sendAllAgain')}
                    onPress={() => run(() => dispatch(mendRefused(resendable)))}
                />
            )}
            {rows.slice(0, SHOWN).map((refused) => (
                <RefusedCard key={`${refused.kind} ${refused.row.id}`} refused={refused} />
            ))}
            {rows.length > SHOWN && (
                <AppText variant="detail" centered>
                    {t('trouble.refused.more', { count: rows.length - SHOWN })}
                </AppText>
            )}
        </Page>
    );
}
