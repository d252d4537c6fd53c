import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { typeface } from '@/src/constants/metrics';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { goBack } from '@/src/modules/core/utils/navigation';

/** A stack with the app's header. Each screen names itself through Page. */
export function PageStack({ children }: { children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    // Phones keep their own back button. The web's is too small for a thumb.
    const webBackButton = ({ canGoBack }: { canGoBack?: boolean }): ReactNode =>
        canGoBack && <GlyphButton icon="chevron-left" tone="ink" label={t('common.back')} onPress={() => goBack()} />;
    return (
        <Stack
            screenOptions={{
                title: '',
                headerTitleAlign: 'center',
                headerTintColor: palette.ink,
                headerTitleStyle: { fontFamily: typeface.medium, fontSize: 18 },
                headerBackButtonDisplayMode: 'minimal',
                headerLeft: Platform.OS === 'web' ? webBackButton : undefined,
            }}
        >
            {children}
        </Stack>
    );
}
