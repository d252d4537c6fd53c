import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PeriodUnit, type StatsBasis, trendOf } from '@/src/domain/stats/periods';
import { Banner } from '@/src/modules/core/components/Banner';
import { minutesText } from '@/src/modules/core/utils/formatting';

export function TrendNote({ basis, unit }: { basis: StatsBasis; unit: PeriodUnit }): ReactElement {
    const { t } = useTranslation();
    const { kind, now, before } = trendOf(basis, unit);
    const message = t(`stats.${unit}.${kind}`, {
        now: minutesText(now),
        before: minutesText(before),
        difference: minutesText(Math.abs(now - before)),
    });
    const rising = now > before;
    return <Banner icon={rising ? 'line-chart' : 'music'} tone={rising ? 'good' : 'plain'} message={message} />;
}
