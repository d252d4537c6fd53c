import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { shareOf, type Target } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';

import { badgeText } from './badgeWording';
import { useItemName } from './itemLinks';
import { leftText } from './targetWording';

/** How far along a target is, and what is left. */
export function TargetMeter({ target }: { target: Target }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const share = shareOf(target);
    return (
        <View style={styles.meter}>
            <ProgressBar share={share} label={badgeText(target.badge, itemName)} />
            <Line style={styles.words}>
                <Fill>
                    <AppText variant="label">{leftText(target)}</AppText>
                </Fill>
                {share > 0 && (
                    <AppText variant="detail">{t('milestones.percent', { percent: Math.floor(share * 100) })}</AppText>
                )}
            </Line>
        </View>
    );
}

const styles = StyleSheet.create({ meter: { gap: gap.tiny }, words: { alignItems: 'flex-start' } });
