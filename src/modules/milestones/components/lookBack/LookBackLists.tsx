import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LookBack } from '@/src/domain/lookBack/lookBack';
import { shiftPeriod } from '@/src/domain/lookBack/periods';
import { highlightsOf } from '@/src/domain/milestones/moments';
import { AppText } from '@/src/modules/core/components/AppText';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { dateText, minutesText, numberText } from '@/src/modules/core/utils/formatting';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { milestoneName } from '@/src/modules/shared/badges/badgeWording';
import { periodText } from '@/src/modules/shared/badges/periodText';
import { openItem } from '@/src/modules/shared/exercises/openItem';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import { openMilestone } from '../../utils/routes';

const LISTED_MILESTONES = 6;

const COMPARED = [
    { figure: 'minutes', text: minutesText, down: 'less' },
    { figure: 'days', text: numberText, down: 'fewer' },
    { figure: 'milestones', text: numberText, down: 'fewer' },
] as const;

type ListProps = { lookBack: LookBack };

/** A fall is stated plainly and in grey: a quiet month is no failure. */
export function Comparison({ lookBack }: ListProps): ReactElement | null {
    const { t } = useTranslation();
    const { period, underWay, before } = lookBack;
    if (before.days === 0) return null;
    const against = underWay ? 'againstSoFar' : 'against';
    return (
        <RowGroup title={t(`milestones.lookBack.${against}`, { period: periodText(shiftPeriod(period, -1)) })}>
            {COMPARED.map(({ figure, text, down }) => {
                const change = lookBack[figure] - before[figure];
                const direction = change > 0 ? 'more' : change < 0 ? down : 'same';
                return (
                    <ListRow
                        key={figure}
                        testID={`against-${figure}`}
                        title={t(`milestones.lookBack.compared.${figure}`)}
                        detail={t('milestones.lookBack.was', { amount: text(before[figure]) })}
                        trailing={
                            <AppText variant="label" tone={change > 0 ? 'accent' : 'softInk'}>
                                {t(`milestones.lookBack.${direction}`, { amount: text(Math.abs(change)) })}
                            </AppText>
                        }
                    />
                );
            })}
        </RowGroup>
    );
}

export function MostPlayed({ lookBack: { mostPlayed } }: ListProps): ReactElement | null {
    const { t } = useTranslation();
    const itemName = useItemName();
    if (mostPlayed.length === 0) return null;
    return (
        <RowGroup title={t('milestones.lookBack.mostPlayed')}>
            {mostPlayed.map(({ id, minutes }) => (
                <ListRow key={id} title={itemName(id)} detail={minutesText(minutes)} onPress={() => openItem(id)} />
            ))}
        </RowGroup>
    );
}

export function TempoGains({ lookBack: { tempoGains } }: ListProps): ReactElement | null {
    const { t } = useTranslation();
    const itemName = useItemName();
    if (tempoGains.length === 0) return null;
    return (
        <RowGroup title={t('milestones.lookBack.tempoGained')}>
            {tempoGains.map(({ id, from, to }) => (
                <ListRow
                    key={id}
                    title={itemName(id)}
                    detail={t('milestones.lookBack.tempos', { from, to })}
                    trailing={
                        <AppText variant="label" tone="accent">
                            {t('milestones.lookBack.gain', { count: to - from })}
                        </AppText>
                    }
                    onPress={() => openItem(id)}
                />
            ))}
        </RowGroup>
    );
}

export function Highlights({ lookBack: { moments } }: ListProps): ReactElement | null {
    const { t } = useTranslation();
    const itemName = useItemName();
    if (moments.length === 0) return null;
    return (
        <RowGroup title={t('milestones.lookBack.milestones')}>
            {highlightsOf(moments, LISTED_MILESTONES).map((moment) => (
                <ListRow
                    key={moment.id}
                    leading={<BadgeArt badge={moment} size={48} />}
                    title={milestoneName(moment, itemName)}
                    detail={dateText(moment.date, 'weekdayAndDate')}
                    onPress={() => openMilestone(moment)}
                />
            ))}
            {moments.length > LISTED_MILESTONES && (
                <ListRow
                    title={t('milestones.lookBack.others', { count: moments.length - LISTED_MILESTONES })}
                    onPress={() => router.navigate({ pathname: '/milestones', params: { view: 'timeline' } })}
                />
            )}
        </RowGroup>
    );
}
