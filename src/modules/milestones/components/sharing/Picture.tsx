import { type ReactElement, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, G, RadialGradient, Rect, Stop, Text } from 'react-native-svg';

import { typeface } from '@/src/constants/metrics';
import type { Palette } from '@/src/constants/palette';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { BadgeDrawing } from '@/src/modules/shared/badges/BadgeArt';
import type { Drawable } from '@/src/modules/shared/badges/looks';

// The parts of a picture for sharing. It is four to five, which messaging apps show uncropped.

export const PICTURE = { width: 360, height: 450, middle: 180, margin: 28 } as const;

const RIPPLES = [104, 136, 172, 212, 256];

interface WordsProps {
    x?: number;
    /** The baseline. */
    y: number;
    size: number;
    weight?: keyof typeof typeface;
    tone?: keyof Palette;
    anchor?: 'start' | 'middle' | 'end';
    children: string;
}

export function Words(props: WordsProps): ReactElement {
    const { x = PICTURE.middle, y, size, weight = 'medium', tone = 'ink', anchor = 'middle', children } = props;
    const fill = usePalette()[tone];
    return (
        <Text x={x} y={y} fontSize={size} fontFamily={typeface[weight]} fill={fill} textAnchor={anchor}>
            {children}
        </Text>
    );
}

export function Capitals({ children, ...props }: Omit<WordsProps, 'size' | 'weight'>): ReactElement {
    return (
        <Words size={11} weight="heavy" tone="softInk" {...props}>
            {children.toUpperCase()}
        </Words>
    );
}

export function PlacedBadge({ x, y, ...art }: { x: number; y: number; badge: Drawable; size: number }): ReactElement {
    return (
        <G transform={`translate(${x} ${y})`}>
            <BadgeDrawing {...art} />
        </G>
    );
}

interface GroundProps {
    /** A glow, ringed like a struck drum head. */
    glow: { x: number; y: number; colour: string };
    children: ReactNode;
}

/** The background of a picture, with the app's name at its foot. */
export function Ground({ glow: { x, y, colour }, children }: GroundProps): ReactElement {
    const { t } = useTranslation();
    const { surface, accent } = usePalette();
    const id = useId();
    const { width, height } = PICTURE;
    return (
        <>
            <Defs>
                <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={x} cy={y} fx={x} fy={y} r={230}>
                    <Stop offset={0} stopColor={colour} stopOpacity={0.4} />
                    <Stop offset={1} stopColor={colour} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect width={width} height={height} fill={surface} />
            <Rect width={width} height={height} fill={`url(#${id})`} />
            {RIPPLES.map((r, index) => (
                <Circle key={r} cx={x} cy={y} r={r} fill="none" stroke={colour} strokeOpacity={0.3 / (index + 1)} />
            ))}
            {children}
            <Rect y={height - 36} width={width} height={36} fill={accent} />
            <Words y={height - 13.5} size={13} weight="heavy" tone="onAccent">
                {t('common.appName')}
            </Words>
        </>
    );
}
