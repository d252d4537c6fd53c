import './i18n';

import FontAwesome from '@expo/vector-icons/FontAwesome';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { recordFault } from '@/src/db/faults';
import { DeviceContext, useDeviceState, useStage } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Interruption } from '@/src/modules/core/components/Interruption';
import { dismissToast } from '@/src/modules/core/utils/toasts';
import { askForLastingStorage } from '@/src/platform/disk';
import { GestureRoot } from '@/src/platform/gestures';

import { PageStack } from './PageStack';
import { StorageTrouble } from './StorageTrouble';
import { Themed } from './Themed';
import { ToastHost } from './ToastHost';
import { useStartUp } from './useStartUp';

void SplashScreen.preventAutoHideAsync();

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold, ...FontAwesome.font };

function RootStack(): ReactElement {
    const stage = useStage();
    const appearance = useDeviceState((state) => state.settings.appearance);
    // One account's Undo must not be left for the next person.
    useEffect(() => (stage === 'ready' ? dismissToast : undefined), [stage]);
    useEffect(() => {
        if (stage === 'ready')
            askForLastingStorage().catch((error) => recordFault('asking for lasting storage', error));
    }, [stage]);
    return (
        <Themed appearance={appearance}>
            <PageStack>
                <Stack.Protected guard={stage === 'ready'}>
                    <Stack.Screen name="(account)" options={{ headerShown: false }} />
                </Stack.Protected>
                <Stack.Protected guard={stage === 'signedOut'}>
                    <Stack.Screen name="sign-in" />
                    <Stack.Screen name="create-account" />
                    <Stack.Screen name="recover" />
                    <Stack.Screen name="kept-log" />
                </Stack.Protected>
                <Stack.Protected guard={stage === 'recoveryCode'}>
                    <Stack.Screen name="recovery-code" />
                </Stack.Protected>
                <Stack.Protected guard={stage === 'onboarding'}>
                    <Stack.Screen name="onboarding" />
                </Stack.Protected>
            </PageStack>
            <ToastHost />
        </Themed>
    );
}

/** Holds the splash until the fonts and the stored data are ready. */
export default function AppRoot(): ReactElement | null {
    const { t } = useTranslation();
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const [startUp, retry] = useStartUp();
    const ready = (fontsLoaded || fontError !== null) && startUp.phase !== 'opening';

    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    if (!ready) return null;
    if (startUp.phase === 'open') {
        return (
            <GestureRoot>
                <DeviceContext value={startUp.device}>
                    <RootStack />
                </DeviceContext>
            </GestureRoot>
        );
    }
    return (
        <Themed appearance="system">
            {startUp.phase === 'failed' ? (
                <StorageTrouble error={startUp.error} onRetry={retry} />
            ) : (
                <Interruption
                    icon="window-restore"
                    message={t('common.startUp.otherTab')}
                    hint={t('common.startUp.otherTabHint')}
                >
                    <ActionButton label={t('common.startUp.useHere')} onPress={() => reloadAppAsync()} />
                </Interruption>
            )}
        </Themed>
    );
}
