import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { Group } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { shareText } from '@/src/platform/files';

export function InviteCode({ group, children }: { group: Group; children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const [run] = useTask();
    const { name, inviteCode: code, memberCount } = group;

    async function share(): Promise<void> {
        const outcome = await shareText(t('groups.admin.invitation', { name, code }));
        if (outcome === 'copied') toastDone(t('groups.admin.invitationCopied'));
    }

    return (
        <Panel edged>
            <Line spread wrap>
                <View>
                    <AppText variant="capitals">{t('groups.admin.code')}</AppText>
                    <AppText selectable variant="title" testID="invite-code" style={styles.code}>
                        {code}
                    </AppText>
                </View>
                <ActionButton
                    look="outline"
                    icon="share-alt"
                    label={t('groups.admin.share')}
                    onPress={() => run(share)}
                />
            </Line>
            {memberCount === 1 && <AppText variant="detail">{t('groups.admin.codeHint')}</AppText>}
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({ code: { letterSpacing: gap.tiny / 2 } });
