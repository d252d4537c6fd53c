import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SignOut } from '@/src/modules/shared/session/SignOut';

/** The foot of Settings: the account, the problem log and the version. */
export function AccountSettings(): ReactElement {
    const { t } = useTranslation();
    const { username } = useSession();
    return (
        <>
            <RowGroup title={t('settings.account')} footnote={t('settings.signedInAs', { username })}>
                <ListRow
                    icon="shield"
                    title={t('settings.yourData')}
                    detail={t('settings.yourDataDetail')}
                    onPress={() => router.navigate('/settings/your-data')}
                />
                <ListRow
                    icon="key"
                    title={t('settings.password.title')}
                    onPress={() => router.navigate('/settings/password')}
                />
                <ListRow
                    icon="life-ring"
                    title={t('auth.newCode.title')}
                    onPress={() => router.navigate('/settings/recovery-code')}
                />
                <SignOut>
                    {({ label, ...control }) => <ListRow icon="sign-out" title={label} trailing={null} {...control} />}
                </SignOut>
                <ListRow
                    danger
                    icon="trash"
                    title={t('settings.deleteAccount')}
                    onPress={() => router.navigate('/delete-account')}
                />
            </RowGroup>
            <RowGroup>
                <ListRow
                    icon="bug"
                    title={t('trouble.faults.title')}
                    onPress={() => router.navigate('/settings/problems')}
                />
            </RowGroup>
            <AppText variant="caption" centered>
                {t('settings.version', { version: Constants.expoConfig?.version })}
            </AppText>
        </>
    );
}
