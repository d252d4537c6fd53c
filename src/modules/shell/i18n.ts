import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from '@/src/modules/account/strings';
import { auth } from '@/src/modules/auth/strings';
import { boards } from '@/src/modules/boards/strings';
import { celebrations } from '@/src/modules/celebrations/strings';
import { challenges } from '@/src/modules/challenges/strings';
import { common } from '@/src/modules/core/strings';
import { groups } from '@/src/modules/groups/strings';
import { home } from '@/src/modules/home/strings';
import { stats } from '@/src/modules/log/components/stats/strings';
import { log } from '@/src/modules/log/strings';
import { milestones } from '@/src/modules/milestones/strings';
import { onboarding } from '@/src/modules/onboarding/strings';
import { pieces } from '@/src/modules/pieces/strings';
import { reminder } from '@/src/modules/reminder/strings';
import { settings } from '@/src/modules/settings/strings';
import { clock } from '@/src/modules/shared/clock/strings';
import { items } from '@/src/modules/shared/exercises/strings';
import { dataExport } from '@/src/modules/shared/export/strings';
import { operator } from '@/src/modules/shared/operator/strings';
import { played } from '@/src/modules/shared/played/strings';
import { remote } from '@/src/modules/shared/remote/strings';
import { signOut } from '@/src/modules/shared/session/strings';
import { sync } from '@/src/modules/shared/sync/strings';
import { timer } from '@/src/modules/shared/timer/strings';
import { week } from '@/src/modules/shared/week/strings';
import { trainer } from '@/src/modules/trainer/strings';
import { transfer } from '@/src/modules/transfer/strings';
import { trouble } from '@/src/modules/trouble/strings';

const english = {
    account,
    auth,
    boards,
    celebrations,
    challenges,
    clock,
    common,
    dataExport,
    groups,
    home,
    items,
    log,
    milestones,
    onboarding,
    operator,
    played,
    pieces,
    reminder,
    remote,
    settings,
    signOut,
    stats,
    sync,
    timer,
    trainer,
    transfer,
    trouble,
    week,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    showSupportNotice: false,
    // React never treats a string as markup.
    interpolation: { escapeValue: false },
});
