import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRefusal } from '@/src/api/errors';
import { gap } from '@/src/constants/metrics';
import { useDevice, useDeviceState } from '@/src/db/store/hooks';
import { UNKNOWN_USERNAME } from '@/src/domain/contract/apiError';
import { signInSchema } from '@/src/domain/contract/credentials';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { PasswordField } from '@/src/modules/core/components/FormField';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { Question } from '@/src/modules/core/components/Question';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { UsernameField } from '../components/UsernameField';

export default function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const notice = useDeviceState((state) => state.settings.notice);
    const [unknownName, setUnknownName] = useState<string>();
    const confirmedName = useRef<string>(undefined);

    const form = useSchemaForm(signInSchema, { username: '', password: '' }, async ({ username, password }) => {
        try {
            await device.signIn({ username, password, create: username === confirmedName.current });
        } catch (error) {
            if (!isRefusal(error, UNKNOWN_USERNAME)) throw error;
            setUnknownName(username);
        }
    });

    function startAccount(): void {
        confirmedName.current = unknownName;
        void form.submit();
    }

    return (
        <Page>
            <View style={styles.brand}>
                <Image
                    source={require('@/assets/images/icon.png')}
                    accessibilityLabel={t('auth.icon')}
                    style={styles.icon}
                />
                <AppText variant="title" centered>
                    {t('common.appName')}
                </AppText>
                <AppText tone="softInk" centered>
                    {t('auth.tagline')}
                </AppText>
            </View>
            {notice && <Banner icon="info-circle" tone="good" message={t(`auth.notices.${notice}`)} />}
            <Panel style={styles.form}>
                <UsernameField
                    control={form.control}
                    name="username"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('auth.password')}
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                />
                <FailureBanner message={form.failure} />
                <ActionButton label={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
                <AppText variant="detail" centered>
                    {t('auth.newHere')}
                </AppText>
            </Panel>
            <ActionButton look="quiet" label={t('auth.forgot')} onPress={() => router.push('/recover')} />
            <AppText variant="caption" centered>
                {t('auth.promise')}
            </AppText>
            {unknownName !== undefined && (
                <Question
                    title={t('auth.create.title')}
                    message={t('auth.create.message', { username: unknownName })}
                    answers={[{ label: t('auth.create.confirm'), onPress: startAccount }]}
                    onClose={() => setUnknownName(undefined)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: gap.tiny, paddingTop: gap.wide, paddingBottom: gap.small },
    icon: { width: 88, height: 88, marginBottom: gap.snug, borderRadius: 20 },
    form: { gap: gap.medium },
});
