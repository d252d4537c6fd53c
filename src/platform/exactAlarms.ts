import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

/** Android 14 denies exact alarms to a new install, and expo-notifications cannot tell whether they have been allowed. */
export function alertsMayBeLate(): boolean {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_14;
}

/** Opens "Alarms & reminders" in the system's settings. */
export async function openAlarmSetting(): Promise<void> {
    // Expo Go runs under a package of its own, so there the setting lists every app.
    const app = Constants.executionEnvironment === 'storeClient' ? undefined : Constants.expoConfig?.android?.package;
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, app ? { data: `package:${app}` } : {});
}
