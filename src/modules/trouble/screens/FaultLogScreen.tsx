import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type Fault, onFault, recordedFaults } from '@/src/db/faults';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { dateText, timeText } from '@/src/modules/core/utils/formatting';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { localDate } from '@/src/utils/localDate';

const reportOf = ({ at, where, what }: Fault): string => `${new Date(at).toISOString()} ${where}\n${what}`;

export default function FaultLogScreen(): ReactElement {
    const { t } = useTranslation();
    const [run] = useTask();
    const faults = [...useSyncExternalStore(onFault, recordedFaults)].reverse();

    async function copy(): Promise<void> {
        const app = `${t('common.appName')} ${Constants.expoConfig?.version} (${Platform.OS})`;
        await setStringAsync([app, ...faults.map(reportOf)].join('\n\n'));
        toastDone(t('trouble.faults.copied'));
    }

    const footer = <ActionButton icon="copy" label={t('trouble.faults.copy')} onPress={() => run(copy)} />;
    return (
        <Page title={t('trouble.faults.title')} footer={faults.length > 0 && footer}>
            <AppText variant="detail">{t('trouble.faults.intro')}</AppText>
            {faults.length === 0 && <EmptyBox icon="check" message={t('trouble.faults.none')} />}
            {faults.map((fault) => (
                <Panel key={reportOf(fault)} testID="fault">
                    <AppText variant="capitals">{fault.where}</AppText>
                    <AppText variant="strong">
                        {dateText(localDate(fault.at))} · {timeText(fault.at)}
                    </AppText>
                    <AppText variant="caption" selectable>
                        {fault.what}
                    </AppText>
                </Panel>
            ))}
        </Page>
    );
}
