import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './en/account';
import { auth } from './en/auth';
import { boards } from './en/boards';
import { celebrations } from './en/celebrations';
import { challenges } from './en/challenges';
import { common } from './en/common';
import { groups } from './en/groups';
import { home } from './en/home';
import { log } from './en/log';
import { milestones } from './en/milestones';
import { onboarding } from './en/onboarding';
import { reminder } from './en/reminder';
import { settings } from './en/settings';
import { stats } from './en/stats';
import { timer } from './en/timer';
import { trainer } from './en/trainer';
import { transfer } from './en/transfer';

const english = {
    account,
    auth,
    boards,
    celebrations,
    challenges,
    common,
    groups,
    home,
    log,
    milestones,
    onboarding,
    reminder,
    settings,
    stats,
    timer,
    trainer,
    transfer,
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
