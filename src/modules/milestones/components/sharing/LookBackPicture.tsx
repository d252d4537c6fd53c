import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import type { LookBack } from '@/src/domain/lookBack/lookBack';
import { highlightsOf } from '@/src/domain/milestones/moments';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { minutesText, numberText } from '@/src/modules/core/utils/formatting';
import { periodText } from '@/src/modules/shared/badges/periodText';

import { Capitals, Ground, PICTURE, PlacedBadge, Words } from './Picture';
import { type SharedName, SharePicture } from './SharePicture';
import { fitText } from '../../utils/fitText';
import { hoursText } from '../../utils/hoursText';
import { Bars } from '../lookBack/Bars';

const LEFT = PICTURE.margin;
const RIGHT = PICTURE.width - PICTURE.margin;
const WIDTH = RIGHT - LEFT;
const BARS_TOP = 160;
const ROW_HEIGHT = 38;
const BADGES = 5;
const BADGE_SIZE = 60;

interface Pair {
    label: string;
    value: string;
}

interface LookBackPictureProps {
    lookBack: LookBack;
    figures: Pair[];
    rows: (Pair & { name: string })[];
}

/** The bars take the room that the rows and badges leave. Own milestones show as badges, without their titles. */
function LookBackPicture({ lookBack, figures, rows }: LookBackPictureProps): ReactElement {
    const { t } = useTranslation();
    const { fill } = usePalette();
    const badges = highlightsOf(lookBack.moments, BADGES);
    const rowsEnd = badges.length > 0 ? 336 : 392;
    const rowsTop = rowsEnd - rows.length * ROW_HEIGHT;
    return (
        <Ground glow={{ x: PICTURE.width, y: 0, colour: fill }}>
            <Capitals x={LEFT} y={40} anchor="start" tone="accent">
                {t(lookBack.underWay ? 'milestones.share.lookBackSoFar' : 'milestones.share.lookBack')}
            </Capitals>
            <Words x={LEFT} y={72} size={30} weight="heavy" anchor="start">
                {periodText(lookBack.period)}
            </Words>
            {figures.map(({ label, value }, index) => (
                <Fragment key={label}>
                    <Capitals x={LEFT + (index * WIDTH) / 3} y={108} anchor="start">
                        {label}
                    </Capitals>
                    <Words x={LEFT + (index * WIDTH) / 3} y={140} size={32} weight="heavy" anchor="start">
                        {value}
                    </Words>
                </Fragment>
            ))}
            <G transform={`translate(${LEFT} ${BARS_TOP})`}>
                <Bars bars={lookBack.bars} width={WIDTH} height={rowsTop - BARS_TOP - 12} />
            </G>
            {rows.map(({ label, name, value }, index) => (
                <G key={label} transform={`translate(0 ${rowsTop + index * ROW_HEIGHT})`}>
                    <Capitals x={LEFT} y={14} anchor="start">
                        {label}
                    </Capitals>
                    <Words x={LEFT} y={31} size={15} anchor="start">
                        {fitText(name, 15, WIDTH - 105)[0]}
                    </Words>
                    <Words x={RIGHT} y={31} size={15} tone="accent" anchor="end">
                        {value}
                    </Words>
                </G>
            ))}
            {badges.map((badge, index) => (
                <PlacedBadge
                    key={badge.id}
                    x={PICTURE.middle + (index - (badges.length - 1) / 2) * (BADGE_SIZE + 3)}
                    y={375}
                    badge={badge}
                    size={BADGE_SIZE}
                />
            ))}
        </Ground>
    );
}

export function ShareLookBack({ lookBack }: { lookBack: LookBack }): ReactElement {
    const { t } = useTranslation();
    const { period, minutes, days, milestones, mostPlayed, tempoGains } = lookBack;
    const figures = [
        { label: t('milestones.lookBack.hours'), value: hoursText(minutes) },
        { label: t('milestones.lookBack.days'), value: numberText(days) },
        { label: t('milestones.lookBack.milestones'), value: numberText(milestones) },
    ];
    const items = [
        ...mostPlayed.slice(0, 1).map((item) => ({
            id: item.id,
            label: t('milestones.lookBack.mostPlayed'),
            value: minutesText(item.minutes),
        })),
        ...tempoGains.slice(0, 1).map(({ id, from, to }) => ({
            id,
            label: t('milestones.lookBack.tempoGained'),
            value: t('milestones.lookBack.gain', { count: to - from }),
        })),
    ];

    function draw(nameOf: SharedName): { drawing: ReactElement; words: string } {
        const rows = items.map(({ id, ...row }) => ({ ...row, name: nameOf(id) ?? t('milestones.share.hiddenRow') }));
        const words = [
            periodText(period),
            ...figures.map(({ label, value }) => `${label} ${value}`),
            ...rows.map(({ label, name, value }) => `${label} ${name} ${value}`),
        ];
        return {
            drawing: <LookBackPicture lookBack={lookBack} figures={figures} rows={rows} />,
            words: words.join(', '),
        };
    }

    return <SharePicture fileName={`drum-look-back-${period}`} itemIds={items.map(({ id }) => id)} draw={draw} />;
}
