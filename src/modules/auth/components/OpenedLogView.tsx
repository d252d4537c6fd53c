import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedLog } from '@/src/db/session/keptLogs';
import type { AccountState } from '@/src/db/store/accountState';
import { useDevice } from '@/src/db/store/hooks';
import { liveRows } from '@/src/db/store/tables';
import { exportFile } from '@/src/db/transfer/exportData';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { SectionLabel } from '@/src/modules/core/components/RowGroup';
import { ExportRows } from '@/src/modules/shared/export/ExportRows';

import { NewAccountForm } from './NewAccountForm';

export interface OpenedLogViewProps {
    log: OpenedLog;
    state: AccountState;
}

/** What the owner of a kept log can do with it. */
export function OpenedLogView({ log, state }: OpenedLogViewProps): ReactElement {
    const { t } = useTranslation();
    const { store } = useDevice();
    return (
        <>
            <Panel edged>
                <AppText variant="heading">{t('auth.kept.opened', { username: log.username })}</AppText>
                <AppText>{t('auth.kept.holds', { count: liveRows(state.entries).length })}</AppText>
            </Panel>
            <ExportRows
                title={t('dataExport.title')}
                owner={log}
                prepare={(choice, watcher) =>
                    exportFile(state, choice, { now: Date.now(), missing: ['latest'] }, watcher)
                }
                isStillHere={() => store.getState().settings.accounts[log.userId] === 'parked'}
            />
            <SectionLabel>{t('auth.kept.moveTitle')}</SectionLabel>
            <AppText variant="detail">{t('auth.kept.moveHelp')}</AppText>
            <NewAccountForm keptLog={log} />
        </>
    );
}
