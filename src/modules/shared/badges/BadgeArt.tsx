import { memo, type ReactElement, use, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { typeface } from '@/src/constants/metrics';
import { PALETTES } from '@/src/constants/palette';
import { type Badge, rankOf } from '@/src/domain/milestones/badges';
import { SchemeContext } from '@/src/modules/core/hooks/usePalette';

import { badgeNumber } from './badgeWording';
import { type Metal, metalFor, UNEARNED } from './metals';
import { BACK_ORNAMENTS, FRONT_ORNAMENTS, MOTIFS, OUTLINES, RIBBON, type Shape } from './shapes';

// Below this size the ribbon's number could not be read.
const RIBBON_FROM = 56;
const TOP_TO_BOTTOM = { gradientUnits: 'userSpaceOnUse', x1: -20, y1: -40, x2: 20, y2: 40 } as const;

export function Shapes({ shapes, metal }: { shapes: readonly Shape[]; metal: Metal }): ReactElement {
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
    badge: Badge;
    size: number;
    locked?: boolean;
}

/** A badge as a picture. Screen readers skip it, so its name must be beside it. */
export const BadgeArt = memo(function BadgeArt({ badge, size, locked }: BadgeArtProps): ReactElement {
    const id = useId();
    const scheme = use(SchemeContext);
    const rank = rankOf(badge);
    const metal = locked ? UNEARNED[scheme] : metalFor(rank);
    const outline = { d: OUTLINES[badge.type], strokeLinejoin: 'round' } as const;
    const earnedBy = ({ fromRank }: { fromRank: number }): boolean => rank >= fromRank;
    const hasRibbon = size >= RIBBON_FROM;
    const number = String(badgeNumber(badge));
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="-50 -50 100 100">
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
                <Path {...outline} fill={metal.dark} stroke={metal.dark} strokeWidth={8} />
                <Path {...outline} fill={`url(#${id}face)`} stroke={`url(#${id}rim)`} strokeWidth={5.5} />
                {rank > 0 && (
                    <Path {...outline} transform="scale(0.85)" fill="none" stroke={metal.mid} strokeWidth={0.9} />
                )}
                <G transform={hasRibbon ? 'translate(0 -2)' : 'scale(1.1)'}>
                    <Shapes shapes={MOTIFS[badge.type]} metal={metal} />
                </G>
                <Shapes shapes={[...FRONT_ORNAMENTS.filter(earnedBy), ...(hasRibbon ? RIBBON : [])]} metal={metal} />
                {hasRibbon && (
                    <Text
                        y={37.5}
                        textAnchor="middle"
                        fontFamily={typeface.heavy}
                        fontSize={number.length > 4 ? 13 : 16}
                        fill={locked ? PALETTES[scheme].ink : metal.deep}
                    >
                        {number}
                    </Text>
                )}
            </Svg>
        </View>
    );
});
