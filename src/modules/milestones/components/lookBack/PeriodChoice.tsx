import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateKey } from '@/src/domain/dates/calendar';
import { kindOf, type Period, type PeriodKind, periodOf, shiftPeriod } from '@/src/domain/lookBack/periods';
import { AppText } from '@/src/modules/core/components/AppText';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Segments } from '@/src/modules/core/components/Segments';
import { periodText } from '@/src/modules/shared/badges/periodText';

const KINDS = ['month', 'year'] as const;

interface PeriodChoiceProps {
    period: Period;
    /** The first day with anything to look back at. */
    earliest: DateKey;
    today: DateKey;
    onChange(period: Period): void;
}

export function PeriodChoice({ period, earliest, today, onChange }: PeriodChoiceProps): ReactElement {
    const { t } = useTranslation();
    const kind = kindOf(period);
    const isCurrent = period === periodOf(today, kind);

    /** A year opens at its last month, so any month is a few taps away. */
    function changeKind(next: PeriodKind): void {
        if (next !== kind) onChange(periodOf(isCurrent ? today : `${period}-12`, next));
    }

    return (
        <>
            <Segments
                options={KINDS.map((value) => ({ value, label: t(`milestones.lookBack.kinds.${value}`) }))}
                value={kind}
                onChange={changeKind}
            />
            <Line>
                <GlyphButton
                    icon="chevron-left"
                    label={t(kind === 'year' ? 'common.previousYear' : 'common.previousMonth')}
                    disabled={period <= periodOf(earliest, kind)}
                    onPress={() => onChange(shiftPeriod(period, -1))}
                />
                <Fill accessible aria-live="polite">
                    <AppText variant="heading" centered>
                        {isCurrent
                            ? t('milestones.lookBack.soFar', { period: periodText(period) })
                            : periodText(period)}
                    </AppText>
                </Fill>
                <GlyphButton
                    icon="chevron-right"
                    label={t(kind === 'year' ? 'common.nextYear' : 'common.nextMonth')}
                    disabled={isCurrent}
                    onPress={() => onChange(shiftPeriod(period, 1))}
                />
            </Line>
        </>
    );
}
