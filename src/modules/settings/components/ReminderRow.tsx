import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { FIRST_REMINDER_TIME } from '@/src/domain/profile/reminders';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { TimeChooser } from '@/src/modules/core/components/TimeChooser';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { clockText } from '@/src/modules/core/utils/clockText';
import { askToNotify } from '@/src/modules/shared/alerts/useNotifierPermission';

import { NotificationHint } from './NotificationHint';
import { useSettingChange } from '../hooks/useSettingChange';

export function ReminderRow(): ReactElement {
    const { t } = useTranslation();
    const change = useSettingChange();
    const [run] = useTask();
    const { reminderTime } = useAccountState(selectProfile);
    const [lastTime, setLastTime] = useState(FIRST_REMINDER_TIME);

    function toggle(on: boolean): void {
        if (reminderTime) setLastTime(reminderTime);
        change({ reminderTime: on ? lastTime : null });
        if (on) void run(askToNotify);
    }

    return (
        <>
            <SwitchRow
                icon="bell"
                title={t('reminder.title')}
                detail={t('reminder.detail')}
                on={reminderTime !== null}
                onChange={toggle}
            />
            {reminderTime && (
                <TimeChooser
                    label={t('reminder.time')}
                    value={reminderTime}
                    onChange={(time) => change({ reminderTime: time })}
                >
                    {(open) => (
                        <ListRow
                            icon="clock-o"
                            title={t('reminder.time')}
                            value={clockText(reminderTime)}
                            onPress={open}
                        />
                    )}
                </TimeChooser>
            )}
            <NotificationHint reminderOn={reminderTime !== null} />
        </>
    );
}
