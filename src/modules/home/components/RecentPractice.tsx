import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLog } from '@/src/db/log/logIndex';
import { latestEntries } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { dayName, minutesText } from '@/src/modules/core/utils/formatting';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

const SHOWN = 3;

/** Notes stay off Home, where anyone passing a shared tablet could read them. */
export function RecentPractice(): ReactElement | null {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const entries = latestEntries(useAccountState(selectLog), SHOWN);
    if (entries.length === 0) return null;
    return (
        <RowGroup title={t('home.recent')}>
            {entries.map(({ id, date, minutes, exerciseIds }) => (
                <ListRow
                    key={id}
                    title={dayName(date, today)}
                    detail={exerciseIds.map(exerciseName).join(', ') || undefined}
                    value={minutesText(minutes)}
                    onPress={() => router.navigate(`/entry/${id}`)}
                />
            ))}
        </RowGroup>
    );
}
