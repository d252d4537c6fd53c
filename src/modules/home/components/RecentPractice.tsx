import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLog } from '@/src/db/log/logIndex';
import { latestCards } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { combinePractice } from '@/src/domain/log/repeatPractice';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';
import { usePlayedText } from '@/src/modules/shared/played/usePlayedText';

const SHOWN = 3;

/** Notes stay off Home, where anyone passing a shared tablet could read them. */
export function RecentPractice(): ReactElement | null {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const playedText = usePlayedText();
    const log = useDeferredValue(useAccountState(selectLog));
    const cards = latestCards(log, SHOWN);
    if (cards.length === 0) return null;
    return (
        <RowGroup title={t('home.recent')}>
            {cards.map((entries) => {
                const [{ id, date }] = entries;
                const day = { pathname: '/log', params: { view: 'calendar', day: date } } as const;
                return (
                    <ListRow
                        key={id}
                        testID="recent"
                        title={playedText(combinePractice(entries)) || t('played.practice')}
                        detail={dayName(date, today)}
                        value={minutesText(entries.reduce((sum, { minutes }) => sum + minutes, 0))}
                        onPress={() => router.navigate(entries.length > 1 ? day : `/entry/${id}`)}
                    />
                );
            })}
        </RowGroup>
    );
}
