import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { celebrating } from '@/src/db/milestones/celebrations';
import { markBreak } from '@/src/db/profile/breaks';
import { selectProfile } from '@/src/db/profile/profile';
import { changeWeeklyGoal, selectWeekBasis } from '@/src/db/profile/weeks';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { toDay } from '@/src/domain/dates/calendar';
import { weekLookup } from '@/src/domain/log/weeks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { RowGroup, SectionLabel } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { toastFailure } from '@/src/modules/core/utils/toasts';

import { weekName, weekText } from './weekText';

const GOALS = [1, 2, 3, 4, 5, 6, 7];
const MORE_WEEKS = 6;

function GoalChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const { weeklyGoalDays } = useAccountState(selectProfile);
    return (
        <View style={styles.goal}>
            <SectionLabel>{t('week.goalLabel')}</SectionLabel>
            <Line role="radiogroup" aria-label={t('week.goalLabel')} style={styles.goals}>
                {GOALS.map((count) => (
                    <Chip
                        key={count}
                        label={String(count)}
                        aria-label={t('week.goalValue', { count })}
                        chosen={count === weeklyGoalDays}
                        onPress={() => dispatch(celebrating(changeWeeklyGoal(count))).catch(toastFailure)}
                        style={styles.chip}
                    />
                ))}
            </Line>
            <AppText variant="detail">{t('week.goalHint')}</AppText>
        </View>
    );
}

/** Latest week first. */
function BreakSwitches(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const basis = useAccountState(selectWeekBasis);
    const [ahead, setAhead] = useState(1);
    const [back, setBack] = useState(2);
    const today = toDay(basis.today);
    const weekOf = weekLookup(basis);
    const weeks = Array.from({ length: ahead + 1 + back }, (_, index) => weekOf(today + 7 * (ahead - index)));
    return (
        <RowGroup title={t('week.breaks')} footnote={t('week.breaksHint')}>
            <ActionButton look="quiet" label={t('week.later')} onPress={() => setAhead(ahead + MORE_WEEKS)} />
            {weeks.map((week) => (
                <SwitchRow
                    key={week.first}
                    title={weekName(week, basis.today)}
                    detail={week.first <= today || week.state === 'break' ? weekText(week) : undefined}
                    on={week.state === 'break'}
                    onChange={(on) => dispatch(celebrating(markBreak(week.first, on))).catch(toastFailure)}
                />
            ))}
            <ActionButton look="quiet" label={t('week.earlier')} onPress={() => setBack(back + MORE_WEEKS)} />
        </RowGroup>
    );
}

/** Sets the weekly goal and marks breaks. Each tap is saved at once. */
export function WeekSheet({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet
            title={t('week.title')}
            onClose={onClose}
            footer={<ActionButton label={t('common.done')} onPress={onClose} />}
        >
            <GoalChoice />
            <BreakSwitches />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    goal: { gap: gap.small },
    goals: { gap: gap.tiny },
    chip: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
