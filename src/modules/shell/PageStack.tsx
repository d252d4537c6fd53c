import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { typeface } from '@/src/constants/metrics';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

/** A stack with the app's header. Each screen names itself through Page, which on the web also draws the header. */
export function PageStack({ children }: { children?: ReactNode }): ReactElement {
    const palette = usePalette();
    return (
        <Stack
            screenOptions={{
                title: '',
                headerTitleAlign: 'center',
                headerTintColor: palette.ink,
                headerTitleStyle: { fontFamily: typeface.medium, fontSize: 18 },
                headerBackButtonDisplayMode: 'minimal',
                headerShown: Platform.OS !== 'web',
            }}
        >
            {children}
        </Stack>
    );
}
