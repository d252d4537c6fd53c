import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderBackContext } from 'expo-router/react-navigation';
import { Activity, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_BAR_HEIGHT } from './TabBar';

// A browser has no native screens. The router's stand-ins for them measure and redraw themselves at every move,
// so its navigators are given these plain layouts instead.

interface ScenesProps {
    state: { index: number; routes: { key: string; name: string }[] };
    descriptors: Record<string, { render(): ReactNode }>;
}

const BACK = { title: undefined, href: undefined };

function Scene({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
    return <View style={shown ? styles.shown : styles.hidden}>{children}</View>;
}

export function StackScenes({ state, descriptors }: ScenesProps): ReactElement[] {
    return state.routes.map(({ key }, index) => (
        <Scene key={key} shown={index === state.index}>
            <HeaderBackContext value={index > 0 ? BACK : undefined}>{descriptors[key].render()}</HeaderBackContext>
        </Scene>
    ));
}

/** A tab is drawn when first opened, and then stays. The one named `likelyNext` is drawn ahead, in idle time. */
export function TabScenes({ state, descriptors, likelyNext }: ScenesProps & { likelyNext: string }): ReactElement {
    const current = state.routes[state.index].key;
    const [opened, setOpened] = useState([current]);
    if (!opened.includes(current)) setOpened([...opened, current]);
    const drawn = state.routes.filter(({ key, name }) => opened.includes(key) || name === likelyNext);
    return (
        <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
            {drawn.map(({ key }) => (
                <Activity key={key} mode={opened.includes(key) ? 'visible' : 'hidden'}>
                    <Scene shown={key === current}>{descriptors[key].render()}</Scene>
                </Activity>
            ))}
        </BottomTabBarHeightContext>
    );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
