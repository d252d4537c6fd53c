import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/hooks';
import { selectProfile } from '@/src/db/profile';
import { type ClockTime, FIRST_REMINDER_TIME } from '@/src/domain/reminders';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { askToNotify } from '@/src/modules/core/hooks/useNotifierPermission';
import { useSettingChange } from '@/src/modules/core/hooks/useSettingChange';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { clockText } from '@/src/modules/core/utils/clockText';
import { timeDialog } from '@/src/platform/timePicker';

import { NotificationHint } from './NotificationHint';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export function ReminderRow(): ReactElement {
    const { t } = useTranslation();
    const change = useSettingChange();
    const [run] = useTask();
    const { reminderTime } = useAccountState(selectProfile);
    const [lastTime, setLastTime] = useState(FIRST_REMINDER_TIME);
    const [sheetOpen, setSheetOpen] = useState(false);

    function toggle(on: boolean): void {
        if (reminderTime) setLastTime(reminderTime);
        change({ reminderTime: on ? lastTime : null });
        if (on) void run(askToNotify);
    }

    function finishChoosing(time?: ClockTime): void {
        setSheetOpen(false);
        if (time && time !== reminderTime) change({ reminderTime: time });
    }

    function choose(current: ClockTime): void {
        const dialog = timeDialog;
        if (dialog) void run(() => dialog(current).then(finishChoosing));
        else setSheetOpen(true);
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
                <ListRow
                    icon="clock-o"
                    title={t('reminder.time')}
                    value={clockText(reminderTime)}
                    onPress={() => choose(reminderTime)}
                />
            )}
            <NotificationHint reminderOn={reminderTime !== null} />
            {sheetOpen && reminderTime && <ReminderTimeSheet current={reminderTime} onClose={finishChoosing} />}
        </>
    );
}
