import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Target } from '@/src/domain/milestones/targets';
import { BadgeArt } from '@/src/modules/core/components/badges/BadgeArt';

// The colour stops short of the top, so that a badge never looks earned before it is.
const FULLEST = 0.8;

/** A locked badge whose colour rises from the bottom as it comes nearer. */
export function RisingBadge({ target: { badge, have, need }, size }: { target: Target; size: number }): ReactElement {
    return (
        <View>
            <BadgeArt badge={badge} size={size} locked />
            {have > 0 && (
                <View style={[styles.bottom, styles.window, { width: size, height: (size * FULLEST * have) / need }]}>
                    <View style={styles.bottom}>
                        <BadgeArt badge={badge} size={size} />
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ bottom: { position: 'absolute', bottom: 0 }, window: { overflow: 'hidden' } });
