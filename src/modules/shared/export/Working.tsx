import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';

interface WorkingProps {
    message: string;
    share: number;
    onCancel?(): void;
}

/** Long work, with how far it has come. */
export function Working({ message, share, onCancel }: WorkingProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel>
            <Line>
                <Fill role="status">
                    <AppText variant="strong">{message}</AppText>
                </Fill>
                <AppText variant="detail" aria-hidden>
                    {t('dataExport.percent', { percent: Math.floor(share * 100) })}
                </AppText>
            </Line>
            <ProgressBar share={share} label={message} />
            {onCancel && <ActionButton look="quiet" label={t('common.cancel')} onPress={onCancel} />}
        </Panel>
    );
}
