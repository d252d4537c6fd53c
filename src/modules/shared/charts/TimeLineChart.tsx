import type { ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { roundScale } from '@/src/domain/stats/scale';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { numberText } from '@/src/modules/core/utils/formatting';

import { axisLook, valueAxis } from './axisLook';
import { ChartFrame, FootLabel } from './ChartFrame';
import { GoalLine } from './GoalLine';

const MARK_SIZE = 9;
const ZOOM_MARGIN = 10;
/** Keeps the first and last mark whole. */
const INSET = 8;

export interface TimePoint {
    /** A day number or an instant. */
    x: number;
    y: number;
    /** The colour of a dot on this point. */
    mark?: string;
    markSize?: number;
}

interface TimeLineChartProps {
    /** Oldest first, and at least one. Each costs a view, so thin a long history to a few hundred. */
    points: readonly TimePoint[];
    description: string;
    /** Is given whole numbers. About ten letters fit. */
    xLabel(x: number): string;
    yLabel?(y: number): string;
    /** Fills the area under the line. */
    area?: boolean;
    /** Starts the axis just under the lowest point instead of at zero, as suits tempos. */
    zoomed?: boolean;
    /** Drawn as a dashed line. */
    goal?: number;
    testID?: string;
}

/** A line over time, with its points as far apart as their times are. */
export function TimeLineChart(props: TimeLineChartProps): ReactElement {
    const { points, description, xLabel, yLabel = numberText, area, zoomed, goal, testID } = props;
    const palette = usePalette();
    const values = points.map(({ y }) => y).concat(goal ?? []);
    const lowest = zoomed ? Math.max(0, Math.min(...values) - ZOOM_MARGIN) : 0;
    const first = points[0].x;
    const span = points[points.length - 1].x - first;
    const [start, middle, end] = [0, 0.5, 1].map((share) => xLabel(Math.round(first + span * share)));

    const draw = (width: number, textScale: number): ReactElement => {
        const axis = valueAxis(roundScale(lowest, Math.max(...values)), yLabel, textScale);
        const plotWidth = width - axis.width;
        const perUnit = span > 0 ? (plotWidth - 2 * INSET) / span : 0;
        const data = points.map(({ x, y, mark, markSize = MARK_SIZE }, index) => ({
            value: y - axis.floor,
            spacing: index + 1 < points.length ? (points[index + 1].x - x) * perUnit : INSET,
            hideDataPoint: !mark && points.length > 1,
            dataPointColor: mark ?? palette.fill,
            dataPointRadius: markSize / 2,
        }));
        return (
            <>
                <LineChart
                    {...axisLook(palette, axis, plotWidth)}
                    data={data}
                    // The library closes the area as if the points were evenly spaced, so it is given their average.
                    spacing={(span * perUnit) / Math.max(1, points.length - 1)}
                    initialSpacing={span > 0 ? INSET : plotWidth / 2}
                    color={palette.fill}
                    thickness={2}
                    areaChart={area}
                    startFillColor={palette.fill}
                    endFillColor={palette.fill}
                    startOpacity={0.35}
                    endOpacity={0.05}
                />
                {goal !== undefined && <GoalLine goals={[goal]} axis={axis} width={width} />}
                {start !== end && (
                    <>
                        <FootLabel x={textScale > 1 ? 0 : axis.width} anchor="left" textScale={textScale}>
                            {start}
                        </FootLabel>
                        <FootLabel x={width} anchor="right" textScale={textScale}>
                            {end}
                        </FootLabel>
                    </>
                )}
                {(start === end || (textScale === 1 && middle !== start && middle !== end)) && (
                    <FootLabel x={axis.width + plotWidth / 2} textScale={textScale}>
                        {middle}
                    </FootLabel>
                )}
            </>
        );
    };
    return (
        <ChartFrame description={description} testID={testID}>
            {draw}
        </ChartFrame>
    );
}
