import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { typeface } from '@/src/constants/metrics';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { StackScenes } from './WebScenes';

const webLayout: ComponentProps<typeof Stack>['layout'] = ({ state, descriptors }) => (
    <StackScenes state={state} descriptors={descriptors} />
);

/** A stack with the app's header. Each screen names itself through Page, which on the web also draws the header. */
export function PageStack({ children }: { children?: ReactNode }): ReactElement {
    const palette = usePalette();
    return (
        <Stack
            layout={Platform.OS === 'web' ? webLayout : undefined}
            screenOptions={{
                title: '',
                headerTitleAlign: 'center',
                headerTintColor: palette.ink,
                headerTitleStyle: { fontFamily: typeface.medium, fontSize: 18 },
                headerBackButtonDisplayMode: 'minimal',
            }}
        >
            {children}
        </Stack>
    );
}
