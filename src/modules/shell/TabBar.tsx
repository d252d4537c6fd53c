import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { getFocusedRouteNameFromRoute, TabActions } from 'expo-router/react-navigation';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { typeface } from '@/src/constants/metrics';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { TimerStrip } from '@/src/modules/shared/timer/TimerShortcut';

export const TAB_BAR_HEIGHT = 60;

export const TABS = [
    { route: '(home)', title: 'home', icon: 'home' },
    { route: 'log', title: 'log', icon: 'book' },
    { route: 'trainer', title: 'trainer', icon: 'tachometer' },
    { route: 'groups', title: 'groups', icon: 'users' },
    { route: 'settings', title: 'settings', icon: 'cog' },
] as const;

const IS_IOS = Platform.OS === 'ios';

function useKeyboardShown(): boolean {
    const [shown, setShown] = useState(false);
    useEffect(() => {
        const listeners = [
            Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', () => setShown(true)),
            Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setShown(false)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    return shown;
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
    tab: (typeof TABS)[number];
    routeKey: string;
    selected: boolean;
}

const TabButton = memo(function TabButton({ tab, routeKey, selected, navigation }: TabButtonProps): ReactElement {
    const { t } = useTranslation();
    const label = t(`common.tabs.${tab.title}`);
    const tone = selected ? 'accent' : 'softInk';
    function open(): void {
        // On this event, the selected tab goes back to its first screen.
        navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
        if (!selected) navigation.dispatch(TabActions.jumpTo(tab.route));
    }
    return (
        // VoiceOver has no tab role.
        <Tappable
            role={IS_IOS ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
        >
            <Glyph name={tab.icon} size={22} tone={tone} />
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
});

/** The library's bar draws every tab twice, and again at each move of any stack. */
export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement | null {
    const insets = useSafeAreaInsets();
    const palette = usePalette();
    if (useKeyboardShown()) return null;
    const current = state.routes[state.index];
    // Home has the timer in a card.
    const atHome = current.name === '(home)' && (getFocusedRouteNameFromRoute(current) ?? 'index') === 'index';
    const look = { paddingBottom: insets.bottom, backgroundColor: palette.page, borderTopColor: palette.outline };
    return (
        <>
            {!atHome && <TimerStrip />}
            <View role="tablist" style={[styles.bar, look]}>
                {TABS.map((tab, index) => (
                    <TabButton
                        key={tab.route}
                        tab={tab}
                        routeKey={state.routes[index].key}
                        selected={index === state.index}
                        navigation={navigation}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    tab: { flex: 1, height: TAB_BAR_HEIGHT, gap: 3, alignItems: 'center', justifyContent: 'center' },
    label: { fontFamily: typeface.medium },
});
