import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectMinutesToday } from '@/src/db/log/logIndex';
import { selectStreaks } from '@/src/db/milestones/progress';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { Figure } from '@/src/modules/core/components/Figure';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { numberText } from '@/src/modules/core/utils/formatting';

import { GoalRing } from './GoalRing';
import { WeekStrip } from './WeekStrip';

export function TodayPanel(): ReactElement {
    const { t } = useTranslation();
    const { outline } = usePalette();
    const minutes = useAccountState(selectMinutesToday);
    const { dailyGoalMin } = useAccountState(selectProfile);
    const { current, longest, daysThisYear } = useAccountState(selectStreaks);
    const figures = { streak: current, longest, thisYear: daysThisYear };
    return (
        <Panel>
            <GoalRing minutes={minutes} goal={dailyGoalMin} />
            <Line>
                {(['streak', 'longest', 'thisYear'] as const).map((name) => (
                    <Figure
                        key={name}
                        testID={name}
                        label={t(`home.${name}`)}
                        value={numberText(figures[name])}
                        unit={t('home.days', { count: figures[name] })}
                    />
                ))}
            </Line>
            <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: outline }} />
            <WeekStrip />
        </Panel>
    );
}
