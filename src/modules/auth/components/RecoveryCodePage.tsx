import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Line } from '@/src/modules/core/components/Line';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone, toastFailure } from '@/src/modules/core/utils/toasts';
import { shareText } from '@/src/platform/files';

interface RecoveryCodePageProps {
    username: string;
    code: string;
    afterReset?: boolean;
    onConfirm(): Promise<void>;
}

export function RecoveryCodePage({ username, code, afterReset, onConfirm }: RecoveryCodePageProps): ReactElement {
    const { t } = useTranslation();
    const [run, busy] = useTask();

    async function copy(): Promise<void> {
        if (!(await setStringAsync(code))) throw new Error('The clipboard refused the text.');
        toastDone(t('auth.code.copied'));
    }

    async function share(): Promise<void> {
        const outcome = await shareText(t('auth.code.shared', { app: t('common.appName'), username, code }));
        if (outcome === 'copied') toastDone(t('auth.code.copied'));
    }

    return (
        <Page
            title={t('auth.code.title')}
            footer={<ActionButton label={t('auth.code.confirm')} busy={busy} onPress={() => run(onConfirm)} />}
        >
            {afterReset && <Banner icon="check-circle" tone="good" message={t('auth.code.afterReset')} />}
            <AppText>{t('auth.code.intro')}</AppText>
            <Panel edged>
                <AppText variant="capitals">{t('auth.username')}</AppText>
                <AppText variant="strong">{username}</AppText>
                <AppText variant="capitals">{t('auth.recover.code')}</AppText>
                <AppText role="none" variant="title" selectable testID="recovery-code">
                    {code}
                </AppText>
                <Line wrap>
                    <ActionButton
                        look="outline"
                        icon="clone"
                        label={t('auth.code.copy')}
                        style={styles.half}
                        onPress={() => copy().catch(toastFailure)}
                    />
                    <ActionButton
                        look="outline"
                        icon="share-square-o"
                        label={t('auth.code.share')}
                        style={styles.half}
                        onPress={() => share().catch(toastFailure)}
                    />
                </Line>
            </Panel>
            <AppText tone="softInk">{t('auth.code.advice')}</AppText>
        </Page>
    );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
