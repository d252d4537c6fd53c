import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TabBar, TABS } from './TabBar';
import { TabScenes } from './WebScenes';

const webLayout: ComponentProps<typeof Tabs>['layout'] = ({ state, descriptors, navigation }) => (
    <>
        <TabScenes state={state} descriptors={descriptors} likelyNext="log" />
        <TabBar state={state} navigation={navigation} />
    </>
);

export default function AppTabs(): ReactElement {
    return (
        <Tabs
            layout={Platform.OS === 'web' ? webLayout : undefined}
            tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
            screenOptions={{ headerShown: false }}
        >
            {TABS.map(({ route }) => (
                <Tabs.Screen key={route} name={route} />
            ))}
        </Tabs>
    );
}
