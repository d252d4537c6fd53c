import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { Group } from '@/src/domain/contract/groups';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';

export function InviteCode({ group, children }: { group: Group; children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel edged style={styles.panel}>
            <AppText variant="capitals" centered>
                {t('groups.admin.code')}
            </AppText>
            <AppText selectable variant="figure" centered testID="invite-code" style={styles.code}>
                {group.inviteCode}
            </AppText>
            <AppText variant="detail" centered>
                {t('groups.admin.codeHint')}
            </AppText>
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({ panel: { gap: gap.small }, code: { letterSpacing: gap.tiny } });
