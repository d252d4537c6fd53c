import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { fingerprint } from '@/src/domain/text/fingerprint';

import * as Notifications from './localNotifications';
import type { Notifier, NotifierPermission } from './notifier.types';

const CHANNEL_ID = 'practice';
/** iOS rounds the instant down to a whole second, and throws if that has passed. */
const SHORTEST_LEAD_MS = 1500;

// Without a handler, an alert that falls due while the app is open is dropped. It is shown without
// a sound on iOS, where the open app plays its own; Android shows no banner for a silent one.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
    }),
});

/** Android shows neither the permission prompt nor an alert until a channel exists. */
async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: Constants.expoConfig?.name ?? CHANNEL_ID,
        importance: Notifications.AndroidImportance.HIGH,
        showBadge: false,
    });
}

async function permission(): Promise<NotifierPermission> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 and later report "denied" even before the first prompt.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
    async schedule(at, text) {
        if ((await permission()) !== 'granted') return null;
        await ensureChannel();
        if (at < Date.now() + SHORTEST_LEAD_MS) return null;
        return Notifications.scheduleNotificationAsync({
            // An alert that was set just before the app was killed is then replaced, and does not ring twice.
            identifier: `${at}-${fingerprint(text)}`,
            content: { body: text, sound: true },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
        });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },
    permission,
    async requestPermission() {
        await ensureChannel();
        const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
        return status === 'granted' ? 'granted' : 'denied';
    },
};
