import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { typedNumber } from '@/src/domain/contract/fields';
import { firstNameField, goalField } from '@/src/domain/profile/profile';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { minutesText } from '@/src/modules/core/utils/formatting';

import { ReminderRow } from './ReminderRow';
import { SettingEditor } from './SettingEditor';
import { FirstWeekdayRow, WeeklyGoalRow } from './WeekRows';
import { useSettingChange } from '../hooks/useSettingChange';

export function PracticeSettings(): ReactElement {
    const { t } = useTranslation();
    const change = useSettingChange();
    const { firstName, dailyGoalMin, soundsOn } = useAccountState(selectProfile);
    const [editing, setEditing] = useState<'name' | 'goal'>();
    const close = (): void => setEditing(undefined);
    return (
        <>
            <RowGroup title={t('settings.practice')}>
                <ListRow
                    icon="user"
                    title={t('common.firstName')}
                    value={firstName}
                    onPress={() => setEditing('name')}
                />
                <ListRow
                    icon="bullseye"
                    title={t('settings.goal')}
                    value={minutesText(dailyGoalMin)}
                    onPress={() => setEditing('goal')}
                />
                <WeeklyGoalRow />
                <FirstWeekdayRow />
                <ReminderRow />
                <SwitchRow
                    icon="volume-up"
                    title={t('settings.sounds')}
                    detail={t('settings.soundsDetail')}
                    on={soundsOn}
                    onChange={(on) => change({ soundsOn: on })}
                />
            </RowGroup>
            {editing === 'name' && (
                <SettingEditor
                    title={t('settings.you')}
                    label={t('common.firstName')}
                    setting="firstName"
                    rule={firstNameField}
                    current={firstName}
                    onClose={close}
                />
            )}
            {editing === 'goal' && (
                <SettingEditor
                    title={t('settings.goal')}
                    label={t('common.dailyGoal')}
                    hint={t('settings.goalHint')}
                    inputMode="numeric"
                    setting="dailyGoalMin"
                    rule={typedNumber(goalField)}
                    current={String(dailyGoalMin)}
                    onClose={close}
                />
            )}
        </>
    );
}
