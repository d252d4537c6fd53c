import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import type { SkippedRow } from '@/src/domain/transfer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { pageColumn, PageFrame } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';

import { PreviewSummary } from './PreviewSummary';
import type { PreviewStep } from '../hooks/useImport';
import { importText } from '../utils/importText';

function Skipped({ row, reason }: SkippedRow): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel testID="skipped-row" style={styles.skipped}>
            <AppText variant="label">{t('transfer.import.rowNumber', { row })}</AppText>
            <AppText variant="detail">{importText(reason)}</AppText>
        </Panel>
    );
}

interface PreviewPageProps {
    preview: PreviewStep;
    onAdd(): void;
    onPick(): void;
}

export function PreviewPage({ preview, onAdd, onPick }: PreviewPageProps): ReactElement {
    const { t } = useTranslation();
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const count = preview.fresh.length;
    const footer = (
        <>
            {!caughtUp && <Banner icon="cloud-download" message={t('transfer.import.notCaughtUp')} />}
            {count > 0 && (
                <ActionButton label={t('transfer.import.submit', { count })} disabled={!caughtUp} onPress={onAdd} />
            )}
            <ActionButton
                look={count > 0 ? 'quiet' : 'outline'}
                label={t('transfer.import.chooseAnother')}
                onPress={onPick}
            />
        </>
    );
    return (
        <PageFrame title={t('transfer.import.title')} footer={footer}>
            <FlatList
                tabIndex={0}
                data={preview.skipped}
                keyExtractor={({ row }) => String(row)}
                renderItem={({ item }) => <Skipped {...item} />}
                ListHeaderComponent={<PreviewSummary preview={preview} />}
                contentContainerStyle={[pageColumn, styles.list]}
            />
        </PageFrame>
    );
}

const styles = StyleSheet.create({
    list: { gap: gap.small },
    skipped: { gap: 0, paddingVertical: gap.snug },
});
