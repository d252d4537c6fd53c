import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Interruption } from '@/src/modules/core/components/Interruption';

import { Themed } from './Themed';

/** Takes the place of the whole app, providers included, so the stored appearance is out of reach. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Themed appearance="system">
            <Interruption icon="exclamation-triangle" message={t('common.crash.title')} hint={t('common.crash.hint')}>
                <ActionButton label={t('common.retry')} onPress={retry} />
            </Interruption>
        </Themed>
    );
}
