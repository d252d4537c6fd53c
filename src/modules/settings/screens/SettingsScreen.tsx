import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/modules/core/components/Page';
import { usePainted } from '@/src/modules/core/hooks/usePainted';

import { AccountSettings } from '../components/AccountSettings';
import { AppearanceSettings } from '../components/AppearanceSettings';
import { BoardSettings } from '../components/BoardSettings';
import { PracticeSettings } from '../components/PracticeSettings';

export default function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const painted = usePainted();
    return (
        <Page title={t('common.tabs.settings')}>
            <PracticeSettings />
            <BoardSettings />
            <AppearanceSettings />
            {painted && <AccountSettings />}
        </Page>
    );
}
