import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BEST_KINDS, type Bests } from '@/src/domain/stats/bests';
import { periodOf } from '@/src/domain/stats/periods';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { minutesText } from '@/src/modules/core/utils/formatting';

import { showDay } from './showDay';
import { periodText, spanText } from './statsText';

export function BestsList({ bests, firstWeekday }: { bests: Bests; firstWeekday: number }): ReactElement {
    const { t } = useTranslation();
    const when = {
        day: spanText(bests.day),
        week: spanText(periodOf(bests.week.first, 'week', firstWeekday)),
        month: periodText(bests.month, 'month'),
        streak: spanText(bests.streak),
    };
    return (
        <RowGroup title={t('stats.bests.title')}>
            {BEST_KINDS.map((kind) => {
                const { first, days, minutes } = bests[kind];
                return (
                    <ListRow
                        key={kind}
                        title={t(`stats.bests.${kind}`)}
                        detail={when[kind]}
                        value={kind === 'streak' ? t('common.days', { count: days }) : minutesText(minutes)}
                        accessibilityHint={t('stats.opensCalendar')}
                        onPress={() => showDay(first)}
                    />
                );
            })}
        </RowGroup>
    );
}
