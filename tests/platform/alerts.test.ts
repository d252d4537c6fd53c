import { startActivityAsync } from 'expo-intent-launcher';
import { screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { recordedFaults } from '@/src/db/faults';
import { changeSettings } from '@/src/db/profile/profile';

import { press, type } from '../support/gestures';
import {
    alerts,
    deliverAlerts,
    GRANTED,
    localNotifications,
    NEVER_ASKED,
    REFUSED,
} from '../support/native/notifications';
import { changeAppState, killApp, startApp, storeAccount } from '../support/phoneApp';

const REMINDER = 'Time to drum? Even a few minutes count.';
const { DateTimeFormat } = Intl;
let mockZone = 'America/New_York';

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ timeZone: mockZone, firstWeekday: 1, uses24hourClock: false }],
}));
// As on Hermes: new formatters follow the device, and `Date` stays in the zone that the app started in.
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    (locale, options) => new DateTimeFormat(locale, { timeZone: mockZone, ...options }),
);

const pendingInstants = () => [...alerts.pending.values()].map(({ trigger }) => trigger.date).sort();
const expectPending = (count, first) =>
    waitFor(() => expect([alerts.pending.size, pendingInstants()[0]]).toEqual([count, first && Date.parse(first)]));

function sleepUntil(time) {
    jest.setSystemTime(Date.parse(time));
    deliverAlerts();
}

const storeReminder = () =>
    storeAccount({ prepare: ({ store }) => store.dispatch(changeSettings({ reminderTime: '17:00' })) });

async function startWithReminder(landmark = 'Hi, Sam', address = '/') {
    await storeReminder();
    await startApp(landmark, address);
    await expectPending(28, '2026-07-30T17:00-04:00');
}

beforeEach(() => {
    mockZone = 'America/New_York';
    jest.useFakeTimers({ now: Date.parse('2026-07-30T01:00-04:00'), advanceTimers: true });
});

describe('a reminder', () => {
    test('is delivered once with the app closed, and not again when the app is opened', async () => {
        await startWithReminder();
        await killApp();
        sleepUntil('2026-07-30T17:05-04:00');
        await startApp('Hi, Sam');
        await expectPending(27, '2026-07-31T17:00-04:00');
        sleepUntil('2026-07-30T23:59-04:00');
        expect(alerts.showing).toEqual([REMINDER]);
    });

    test('that is refused at the prompt sets nothing, until it is allowed in the settings of the phone', async () => {
        Object.assign(alerts, { permission: NEVER_ASKED, answer: REFUSED });
        await storeAccount();
        await startApp('Daily reminder', '/settings');
        await press(/Daily reminder/, 'switch');
        expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
        expect([alerts.prompts.length, alerts.pending.size]).toEqual([1, 0]);
        await changeAppState('background');
        alerts.permission = GRANTED;
        await changeAppState('active');
        await expectPending(28, '2026-07-30T17:00-04:00');
    });

    test('is cancelled by its switch, and by signing out', async () => {
        await startWithReminder('Daily reminder', '/settings');
        await press(/Daily reminder/, 'switch');
        await expectPending(0);
        await press(/Daily reminder/, 'switch');
        await expectPending(28, '2026-07-30T17:00-04:00');
        sleepUntil('2026-07-30T17:05-04:00');
        await press('Sign out');
        await press(/^Keep .* and sign out/);
        await expectPending(0);
        expect(alerts.showing).toEqual([]);
    });

    test('is set again at the start after a force-stop has dropped it', async () => {
        await startWithReminder();
        await killApp();
        alerts.pending.clear();
        await startApp('Hi, Sam');
        await expectPending(28, '2026-07-30T17:00-04:00');
    });

    test('and "today" follow a flight, with no restart', async () => {
        await startWithReminder();
        await press('Log practice');
        await type('Minutes', '10');
        await press('Save');
        expect(await screen.findByLabelText('10 of 20 minutes today')).toBeOnTheScreen();
        await changeAppState('background');
        mockZone = 'America/Los_Angeles';
        await changeAppState('active');
        // There it is still the evening of the 29th, and that day's reminder time has passed.
        expect(await screen.findByLabelText('0 of 20 minutes today')).toBeOnTheScreen();
        await expectPending(27, '2026-07-30T17:00-07:00');
    });

    test('that the system fails to set is recorded as a fault, and set on the next resume', async () => {
        localNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms.'));
        await storeReminder();
        await startApp('Hi, Sam');
        await waitFor(() => expect(recordedFaults().at(-1)).toMatchObject({ where: 'setting alerts' }));
        await changeAppState('active');
        await expectPending(28, '2026-07-30T17:00-04:00');
    });
});

test.each([33, 34])('a countdown offers the exact-alarm setting only from Android 14: version %i', async (version) => {
    const system = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await storeAccount();
    await startApp('Countdown', '/timer');
    expect(screen.queryByText(/may ring late/)).toBeNull();
    await press('Countdown', 'tab');
    if (Platform.OS === 'android' && version === 34) {
        await press('Check');
        expect(jest.mocked(startActivityAsync).mock.lastCall[0]).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    } else {
        expect(screen.queryByText(/may ring late/)).toBeNull();
    }
    system.mockRestore();
});
