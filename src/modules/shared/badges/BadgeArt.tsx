import { memo, type ReactElement, use, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { typeface } from '@/src/constants/metrics';
import { PALETTES } from '@/src/constants/palette';
import { SchemeContext } from '@/src/modules/core/hooks/usePalette';

import { type Drawable, lookOf } from './looks';
import { type Metal, UNEARNED } from './metals';
import { BACK_ORNAMENTS, FRONT_ORNAMENTS, RIBBON } from './ornaments';
import type { Shape } from './shapes';

// Below this size the ribbon's number could not be read.
const RIBBON_FROM = 56;
const TOP_TO_BOTTOM = { gradientUnits: 'userSpaceOnUse', x1: -20, y1: -40, x2: 20, y2: 40 } as const;

function Shapes({ shapes, metal }: { shapes: readonly Shape[]; metal: Metal }): ReactElement {
    return (
        <G strokeLinecap="round" strokeLinejoin="round">
            {shapes.map(({ d, paint, line }, index) =>
                line ? (
                    <Path key={index} d={d} fill="none" stroke={metal[paint]} strokeWidth={line} />
                ) : (
                    <Path key={index} d={d} fill={metal[paint]} />
                ),
            )}
        </G>
    );
}

interface BadgeArtProps {
    badge: Drawable;
    size: number;
    locked?: boolean;
}

/** A badge for use inside an `Svg`, drawn around the origin. */
export function BadgeDrawing({ badge, size, locked }: BadgeArtProps): ReactElement {
    const id = useId();
    const scheme = use(SchemeContext);
    const look = lookOf(badge);
    const metal = locked ? UNEARNED[scheme] : look.metal;
    const outline = { d: look.outline, strokeLinejoin: 'round' } as const;
    const earnedBy = ({ fromRank }: { fromRank: number }): boolean => look.rank >= fromRank;
    const ribbon = size >= RIBBON_FROM ? look.ribbon : undefined;
    return (
        <G transform={`scale(${size / 100})`}>
            <Defs>
                <LinearGradient id={`${id}rim`} {...TOP_TO_BOTTOM}>
                    <Stop offset={0} stopColor={metal.light} />
                    <Stop offset={0.5} stopColor={metal.mid} />
                    <Stop offset={1} stopColor={metal.dark} />
                </LinearGradient>
                <LinearGradient id={`${id}face`} {...TOP_TO_BOTTOM}>
                    <Stop offset={0} stopColor={metal.face} />
                    <Stop offset={1} stopColor={metal.deep} />
                </LinearGradient>
            </Defs>
            <Shapes shapes={BACK_ORNAMENTS.filter(earnedBy)} metal={metal} />
            {!look.plain && <Path {...outline} fill={metal.dark} stroke={metal.dark} strokeWidth={8} />}
            <Path
                {...outline}
                fill={`url(#${id}face)`}
                stroke={`url(#${id}rim)`}
                strokeWidth={look.plain ? 1.5 : 5.5}
            />
            {look.rank > 0 && (
                <Path {...outline} transform="scale(0.85)" fill="none" stroke={metal.mid} strokeWidth={0.9} />
            )}
            <G transform={ribbon ? 'translate(0 -2)' : 'scale(1.1)'}>
                <Shapes shapes={look.motif} metal={metal} />
            </G>
            <Shapes shapes={[...FRONT_ORNAMENTS.filter(earnedBy), ...(ribbon ? RIBBON : [])]} metal={metal} />
            {ribbon && (
                <Text
                    y={37.5}
                    textAnchor="middle"
                    fontFamily={typeface.heavy}
                    fontSize={ribbon.length > 4 ? 13 : 16}
                    fill={locked ? PALETTES[scheme].ink : metal.deep}
                >
                    {ribbon}
                </Text>
            )}
        </G>
    );
}

/** A badge as a picture. Screen readers skip it, so its name must be beside it. */
export const BadgeArt = memo(function BadgeArt(props: BadgeArtProps): ReactElement {
    const { size } = props;
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
                <BadgeDrawing {...props} />
            </Svg>
        </View>
    );
});
