import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { LookBack } from '@/src/domain/lookBack/lookBack';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

const BAR_SHARE = 0.68;
const SHORTEST_BAR = 3;

interface BarsProps {
    bars: LookBack['bars'];
    width: number;
    height: number;
}

/** For use inside an `Svg`, so that the screen and the shared picture draw the same bars. The tallest stands out. */
export function Bars({ bars, width, height }: BarsProps): ReactElement[] {
    const palette = usePalette();
    const most = Math.max(1, ...bars.map(({ minutes }) => minutes));
    const column = width / (bars.length - 1 + BAR_SHARE);
    return bars.map(({ date, minutes }, index) => {
        const tall = Math.max(SHORTEST_BAR, (minutes / most) * height);
        const fill = minutes === 0 ? palette.outline : minutes === most ? palette.shade4 : palette.fill;
        const size = { width: column * BAR_SHARE, height: tall };
        return <Rect key={date} x={index * column} y={height - tall} {...size} rx={2} fill={fill} />;
    });
}
