import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { askToNotify, useNotifierPermission } from '@/src/modules/shared/alerts/useNotifierPermission';

/** Says why alerts will not come, with the way to change that. */
export function NotificationHint({ reminderOn }: { reminderOn: boolean }): ReactElement | null {
    const { t } = useTranslation();
    const permission = useNotifierPermission();
    const [run] = useTask();
    if (!permission || permission === 'granted' || (permission === 'undetermined' && !reminderOn)) return null;
    return (
        <View style={styles.hint}>
            <Banner icon="bell-slash-o" message={t(`reminder.hints.${permission}`)} />
            {permission === 'undetermined' && (
                <ActionButton look="outline" label={t('reminder.allow')} onPress={() => run(askToNotify)} />
            )}
            {permission === 'denied' && (
                <ActionButton
                    look="outline"
                    label={t('reminder.openSettings')}
                    onPress={() => run(() => Linking.openSettings())}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hint: { gap: gap.small, paddingHorizontal: gap.medium, paddingBottom: gap.snug },
});
