import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { HEADROOM, PLOT_HEIGHT, type ValueAxis } from './axisLook';

export const GOAL_DASHES = { strokeWidth: 1.5, strokeDasharray: '4 4' };

/** A dashed line over a chart, with a goal for each of its equal columns. */
export function GoalLine({ goals, axis, width }: { goals: number[]; axis: ValueAxis; width: number }): ReactElement {
    const { ink } = usePalette();
    const column = (width - axis.width) / goals.length;
    const perUnit = PLOT_HEIGHT / (axis.step * axis.sections);
    const steps = goals.map((goal) => `V${HEADROOM + PLOT_HEIGHT - (goal - axis.floor) * perUnit}h${column}`);
    return (
        <Svg width={width} height={HEADROOM + PLOT_HEIGHT} style={styles.over}>
            <Path d={`M${axis.width} ${steps.join('').slice(1)}`} fill="none" stroke={ink} {...GOAL_DASHES} />
        </Svg>
    );
}

const styles = StyleSheet.create({ over: { position: 'absolute' } });
