import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { gap } from '@/src/constants/metrics';
import { type Holdings, selectHoldings } from '@/src/db/profile/holdings';
import { useAccountState } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { minutesText, numberText } from '@/src/modules/core/utils/formatting';

const ALWAYS_SHOWN: (keyof Holdings)[] = ['entries', 'notes', 'minutes', 'milestones', 'attempts', 'challenges'];

export function WhatGoes({ onServer }: { onServer?: Holdings }): ReactElement {
    const { t } = useTranslation();
    const holdings = useAccountState((state) => selectHoldings(state, onServer), shallowEqual);
    // Only the server knows the memberships.
    const kinds = (Object.keys(holdings) as (keyof Holdings)[]).filter(
        (kind) => holdings[kind] > 0 || ALWAYS_SHOWN.includes(kind) || (kind === 'memberships' && onServer),
    );
    return (
        <RowGroup
            title={t('account.deletion.whatGoes')}
            footnote={t(onServer ? 'account.deletion.alsoGoes' : 'account.deletion.onlyHere')}
        >
            <Line wrap style={styles.grid}>
                {kinds.map((kind) => (
                    <View key={kind} accessible style={styles.cell}>
                        <AppText variant="detail">{t(`account.deletion.counts.${kind}`)}</AppText>
                        <AppText variant="strong" testID={`goes-${kind}`}>
                            {(kind === 'minutes' ? minutesText : numberText)(holdings[kind])}
                        </AppText>
                    </View>
                ))}
            </Line>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'flex-start', gap: 0, padding: gap.small },
    cell: { width: '50%', padding: gap.small },
});
