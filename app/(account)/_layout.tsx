import type { ReactElement } from 'react';

import { DeletionWatcher } from '@/src/modules/account/components/DeletionWatcher';
import { CelebrationHost } from '@/src/modules/celebrations/components/CelebrationHost';
import { ReminderScheduler } from '@/src/modules/reminder/components/ReminderScheduler';
import { FirstWeekdayStarter } from '@/src/modules/shared/week/FirstWeekdayStarter';
import { AccountStack } from '@/src/modules/shell/AccountStack';
import { CountdownWatcher } from '@/src/modules/timer/components/CountdownWatcher';
import { RunRecovery } from '@/src/modules/trainer/components/RunRecovery';

export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactElement {
    return (
        <AccountStack>
            <FirstWeekdayStarter />
            <ReminderScheduler />
            <CountdownWatcher />
            <RunRecovery />
            <DeletionWatcher />
            <CelebrationHost />
        </AccountStack>
    );
}
