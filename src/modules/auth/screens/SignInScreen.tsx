import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useDeviceState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Line } from '@/src/modules/core/components/Line';
import { Page } from '@/src/modules/core/components/Page';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { openPrivacyPage } from '@/src/modules/shared/operator/privacyPage';

import { KeptLogList } from '../components/KeptLogList';
import { SignInForm } from '../components/SignInForm';

export default function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const notice = useDeviceState((state) => state.settings.notice);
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
            <SignInForm offersNewAccount />
            <View style={styles.others}>
                <ActionButton
                    look="outline"
                    label={t('auth.create.title')}
                    onPress={() => router.push('/create-account')}
                />
                <ActionButton look="quiet" label={t('auth.forgot')} onPress={() => router.push('/recover')} />
            </View>
            <KeptLogList />
            <Line wrap style={styles.promise}>
                <AppText variant="detail">{t('auth.promise')}</AppText>
                <Tappable role="link" style={styles.link} onPress={openPrivacyPage}>
                    <AppText variant="label" tone="accent">
                        {t('operator.privacy')}
                    </AppText>
                </Tappable>
            </Line>
        </Page>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: gap.tiny, paddingTop: gap.medium },
    icon: { width: 72, height: 72, marginBottom: gap.small, borderRadius: 16 },
    others: { gap: gap.tiny },
    promise: { justifyContent: 'center', rowGap: 0 },
    link: { justifyContent: 'center' },
});
