import { BottomTabBar, type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { getFocusedRouteNameFromRoute, PlatformPressable } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, typeface } from '@/src/constants/metrics';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { TimerStrip } from '@/src/modules/shared/timer/TimerShortcut';
import { admitTap } from '@/src/platform/doubleTaps';

const TABS = [
    { route: '(home)', title: 'home', icon: 'home' },
    { route: 'log', title: 'log', icon: 'book' },
    { route: 'trainer', title: 'trainer', icon: 'tachometer' },
    { route: 'groups', title: 'groups', icon: 'users' },
    { route: 'settings', title: 'settings', icon: 'cog' },
] as const;

const BAR_HEIGHT = 60;

/** Home has the timer in a card. Every other screen of the tabs gets it above the bar. */
function barWithTimer(props: BottomTabBarProps): ReactElement {
    const tab = props.state.routes[props.state.index];
    const atHome = tab.name === '(home)' && (getFocusedRouteNameFromRoute(tab) ?? 'index') === 'index';
    return (
        <>
            {!atHome && <TimerStrip />}
            <BottomTabBar {...props} />
        </>
    );
}

export default function TabBar(): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            tabBar={barWithTimer}
            screenOptions={{
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarLabelPosition: 'below-icon',
                tabBarActiveTintColor: palette.accent,
                tabBarInactiveTintColor: palette.softInk,
                tabBarLabelStyle: { fontFamily: typeface.medium, fontSize: 12, lineHeight: 16 },
                tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: gap.tiny },
            }}
        >
            {TABS.map(({ route, title, icon }) => (
                <Tabs.Screen
                    key={route}
                    name={route}
                    options={{
                        title: t(`common.tabs.${title}`),
                        tabBarButton: ({ onPress, ...props }) => (
                            <PlatformPressable
                                {...props}
                                onPress={(event) => admitTap(event as GestureResponderEvent, route) && onPress?.(event)}
                            />
                        ),
                        tabBarIcon: ({ focused }) => (
                            <Glyph name={icon} size={22} tone={focused ? 'accent' : 'softInk'} />
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
