import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { shareOf, type Target } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';

import { badgeText } from './badgeWording';
import { leftText } from './targetWording';
import { useItemName } from '../exercises/useItemName';

/** How far along a target is, and what is left. */
export function TargetMeter({ target }: { target: Target }): ReactElement {
    const itemName = useItemName();
    return (
        <View style={styles.meter}>
            <ProgressBar share={shareOf(target)} label={badgeText(target.badge, itemName)} />
            <AppText variant="label">{leftText(target)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({ meter: { gap: gap.tiny } });
