import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/src/constants/palette';
import type { Appearance } from '@/src/db/session/deviceState';
import { SchemeContext } from '@/src/modules/core/hooks/usePalette';

/** Gives the app, its navigators and the status bar the chosen colours. */
export function Themed({ appearance, children }: { appearance: Appearance; children: ReactNode }): ReactElement {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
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
