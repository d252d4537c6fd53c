import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { GOAL_DASHES } from './GoalLine';

/** Says what a chart's dashed line is. */
export function GoalLegend({
    met,
    children,
    testID,
}: {
    met: boolean;
    children: string;
    testID?: string;
}): ReactElement {
    const { ink } = usePalette();
    return (
        <Line style={styles.legend}>
            <View aria-hidden>
                <Svg width={20} height={2}>
                    <Path d="M0 1h20" stroke={ink} {...GOAL_DASHES} />
                </Svg>
            </View>
            <AppText variant="detail" tone={met ? 'accent' : 'softInk'} testID={testID} style={styles.text}>
                {children}
            </AppText>
        </Line>
    );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'center' }, text: { flexShrink: 1 } });
