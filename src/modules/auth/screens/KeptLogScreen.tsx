import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedLog } from '@/src/db/session/keptLogs';
import { useDevice } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { Page } from '@/src/modules/core/components/Page';
import { Question } from '@/src/modules/core/components/Question';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone } from '@/src/modules/core/utils/toasts';

import { DetailsGate } from '../components/DetailsGate';
import { OpenedLogView, type OpenedLogViewProps } from '../components/OpenedLogView';
import { PasswordGate } from '../components/PasswordGate';
import { useKeptLogs } from '../hooks/useKeptLogs';

/** A log that waits on this device. Anyone can erase it, and only its owner can open it. */
export default function KeptLogScreen(): ReactElement {
    const { t } = useTranslation();
    const { keptLogs } = useDevice();
    const { id } = useLocalSearchParams<{ id: string }>();
    const logs = useKeptLogs();
    const kept = logs?.find(({ userId }) => userId === id);
    const [opened, setOpened] = useState<OpenedLogViewProps>();
    const [asking, setAsking] = useState(false);
    const [run, busy] = useTask();

    async function show(log: OpenedLog): Promise<void> {
        setOpened({ log, state: await keptLogs.read(log) });
    }

    async function erase(): Promise<void> {
        await keptLogs.erase(id);
        toastDone(t('auth.kept.erased'));
        goBack('/sign-in');
    }

    return (
        <Page title={kept ? t('auth.kept.name', { initial: kept.initial }) : t('auth.kept.title')}>
            {logs && !kept && <Banner icon="info-circle" message={t('auth.kept.gone')} />}
            {kept && opened && <OpenedLogView {...opened} />}
            {kept?.opensWith === 'password' && !opened && (
                <PasswordGate
                    intro={t('auth.kept.intro')}
                    hint={t('auth.kept.passwordHint')}
                    action={t('auth.kept.open')}
                    onSubmit={(password) => keptLogs.open(id, password).then(show)}
                />
            )}
            {kept?.opensWith === 'details' && !opened && (
                <DetailsGate onSubmit={(details) => keptLogs.openByDetails(id, details).then(show)} />
            )}
            {kept && !kept.opensWith && <Banner icon="lock" message={t('auth.kept.cannotOpen')} />}
            {kept && (
                <ActionButton
                    look="quietDanger"
                    icon="trash"
                    label={t('auth.kept.erase')}
                    busy={busy}
                    onPress={() => setAsking(true)}
                />
            )}
            {asking && (
                <Question
                    title={t('auth.kept.eraseQuestion')}
                    message={t('auth.kept.eraseMessage')}
                    answers={[{ label: t('auth.kept.eraseConfirm'), look: 'danger', onPress: () => run(erase) }]}
                    onClose={() => setAsking(false)}
                />
            )}
        </Page>
    );
}
