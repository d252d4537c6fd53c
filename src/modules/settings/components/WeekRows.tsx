import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectFirstWeekday } from '@/src/db/profile/goals';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { startOfWeek, toDateKey } from '@/src/domain/dates/calendar';
import { ChoiceRow, ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { dateText } from '@/src/modules/core/utils/formatting';
import { WeekSheet } from '@/src/modules/shared/week/WeekSheet';

import { useSettingChange } from '../hooks/useSettingChange';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const weekdayName = (weekday: number): string => dateText(toDateKey(startOfWeek(0, weekday)), 'longWeekday');

export function WeeklyGoalRow(): ReactElement {
    const { t } = useTranslation();
    const { weeklyGoalDays } = useAccountState(selectProfile);
    const [open, setOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="calendar-check-o"
                title={t('week.goalAndBreaks')}
                value={t('common.days', { count: weeklyGoalDays })}
                onPress={() => setOpen(true)}
            />
            {open && <WeekSheet onClose={() => setOpen(false)} />}
        </>
    );
}

export function FirstWeekdayRow(): ReactElement {
    const { t } = useTranslation();
    const change = useSettingChange();
    const current = useAccountState(selectFirstWeekday);
    const [open, setOpen] = useState(false);
    function choose(firstWeekday: number): void {
        change({ firstWeekday });
        setOpen(false);
    }
    return (
        <>
            <ListRow
                icon="calendar"
                title={t('week.firstDay')}
                value={weekdayName(current)}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet title={t('week.firstDay')} onClose={() => setOpen(false)}>
                    <RowGroup footnote={t('week.firstDayHint')}>
                        {WEEKDAYS.map((weekday) => (
                            <ChoiceRow
                                key={weekday}
                                title={weekdayName(weekday)}
                                chosen={weekday === current}
                                onPress={() => choose(weekday)}
                            />
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
