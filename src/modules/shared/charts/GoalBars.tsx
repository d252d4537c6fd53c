import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { axisLook, PLOT_HEIGHT, type ValueAxis } from './axisLook';
import { FootLabel } from './ChartFrame';
import { GoalLine } from './GoalLine';

const BAR_SHARE = 0.64;
const SHORTEST_BAR = 3;
const LABEL_EVERY = 3;

export interface GoalBar {
    value: number;
    goal: number;
    label: string;
}

interface GoalBarsProps {
    bars: readonly GoalBar[];
    axis: ValueAxis;
    chosen: number;
    width: number;
}

/** The drawing for a ChartFrame: bars in equal columns, under a dashed line that steps wherever the goal changes. */
export function GoalBars({ bars, axis, chosen, width }: GoalBarsProps): ReactElement {
    const palette = usePalette();
    const column = (width - axis.width) / bars.length;
    const perUnit = PLOT_HEIGHT / (axis.step * axis.sections);
    const data = bars.map(({ value }, index) => ({
        value: value > 0 ? Math.max(value, SHORTEST_BAR / perUnit) : 0,
        frontColor: index === chosen ? palette.shade4 : palette.fill,
    }));
    return (
        <>
            <BarChart
                {...axisLook(palette, axis, width - axis.width)}
                data={data}
                barWidth={column * BAR_SHARE}
                spacing={column * (1 - BAR_SHARE)}
                initialSpacing={(column * (1 - BAR_SHARE)) / 2}
                barBorderTopLeftRadius={3}
                barBorderTopRightRadius={3}
                disablePress
            />
            <GoalLine goals={bars.map(({ goal }) => goal)} axis={axis} width={width} />
            {bars.map(
                ({ label }, index) =>
                    index % LABEL_EVERY === 1 && (
                        <FootLabel key={index} x={axis.width + (index + 0.5) * column}>
                            {label}
                        </FootLabel>
                    ),
            )}
        </>
    );
}
