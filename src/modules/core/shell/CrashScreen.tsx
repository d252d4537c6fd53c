import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../components/ActionButton';
import { Interruption } from './Interruption';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Interruption icon="exclamation-triangle" message={t('common.crash.title')} hint={t('common.crash.hint')}>
            <ActionButton label={t('common.retry')} onPress={retry} />
        </Interruption>
    );
}
