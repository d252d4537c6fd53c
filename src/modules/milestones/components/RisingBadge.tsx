import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shareOf, type Target } from '@/src/domain/milestones/targets';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';

// The colour starts above the ribbon, whose number it would cut, and stops short of looking earned.
const LOWEST = 0.28;
const HIGHEST = 0.74;

/** A locked badge whose colour rises from the bottom as it comes nearer. */
export function RisingBadge({ target, size }: { target: Target; size: number }): ReactElement {
    const { badge } = target;
    const gone = shareOf(target);
    const share = LOWEST + (HIGHEST - LOWEST) * gone;
    return (
        <View>
            <BadgeArt badge={badge} size={size} locked />
            {gone > 0 && (
                <View style={[styles.bottom, styles.window, { width: size, height: size * share }]}>
                    <View style={styles.bottom}>
                        <BadgeArt badge={badge} size={size} />
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ bottom: { position: 'absolute', bottom: 0 }, window: { overflow: 'hidden' } });
