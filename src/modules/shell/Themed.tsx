import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { Appearance as SystemAppearance } from 'react-native';

import { PALETTES } from '@/src/constants/palette';
import type { Appearance } from '@/src/db/session/deviceState';
import { SchemeContext } from '@/src/modules/core/hooks/usePalette';

/** On the web, `useColorScheme` keeps a copy of the scheme, which stays wrong after a missed event. */
const watchSystem = (onChange: () => void): (() => void) => SystemAppearance.addChangeListener(onChange).remove;

/** Gives the app, its navigators and the status bar the chosen colours. */
export function Themed({ appearance, children }: { appearance: Appearance; children: ReactNode }): ReactElement {
    const system = useSyncExternalStore(watchSystem, SystemAppearance.getColorScheme) === 'dark' ? 'dark' : 'light';
    const scheme = appearance === 'system' ? system : appearance;
    const navigationTheme = useMemo(() => {
        const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
        const { accent, page, ink, outline } = PALETTES[scheme];
        return {
            ...base,
            colors: { ...base.colors, primary: accent, background: page, card: page, text: ink, border: outline },
        };
    }, [scheme]);
    return (
        <SchemeContext value={scheme}>
            <ThemeProvider value={navigationTheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                {children}
            </ThemeProvider>
        </SchemeContext>
    );
}
