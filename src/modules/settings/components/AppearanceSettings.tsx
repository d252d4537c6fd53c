import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { appearanceChosen } from '@/src/db/session/deviceState';
import { useDevice, useDeviceState } from '@/src/db/store/hooks';
import { ChoiceRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

const CHOICES = [
    { appearance: 'light', icon: 'sun-o' },
    { appearance: 'dark', icon: 'moon-o' },
    { appearance: 'system', icon: 'adjust' },
] as const;

export function AppearanceSettings(): ReactElement {
    const { t } = useTranslation();
    const { store } = useDevice();
    const current = useDeviceState((state) => state.settings.appearance);
    return (
        <RowGroup title={t('settings.appearance.title')}>
            {CHOICES.map(({ appearance, icon }) => (
                <ChoiceRow
                    key={appearance}
                    icon={icon}
                    title={t(`settings.appearance.${appearance}`)}
                    chosen={appearance === current}
                    onPress={() => store.dispatch(appearanceChosen(appearance))}
                />
            ))}
        </RowGroup>
    );
}
