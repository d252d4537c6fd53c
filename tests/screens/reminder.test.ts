import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { changeSettings } from '@/src/db/profile/profile';
import { clockText } from '@/src/modules/core/utils/clockText';
import { notifier } from '@/src/platform/notifier';
import { clockTimeOf } from '@/src/utils/clockTime';
import { localDate } from '@/src/utils/localDate';

import { press, type } from '../support/gestures';
import { changeAppState, startApp, storeAccount } from '../support/phoneApp';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: jest.fn(() => [{ timeZone: 'UTC', firstWeekday: 1, uses24hourClock: false }]),
}));

const system = jest.mocked(notifier);
const lastScheduled = () => system.schedule.mock.lastCall;
const expectScheduledAt = (time) => waitFor(() => expect(clockTimeOf(new Date(lastScheduled()[0]))).toBe(time));
const storeReminder = (reminderTime) =>
    storeAccount({ prepare: ({ store }) => store.dispatch(changeSettings({ reminderTime })) });

function permit(permission, afterPrompt = permission) {
    system.permission.mockImplementation(async () => permission);
    system.requestPermission.mockImplementation(async () => (permission = afterPrompt));
}

beforeEach(() => permit('granted'));

test('turning it on asks for permission, and the picker moves it', async () => {
    permit('undetermined', 'granted');
    await storeAccount();
    await startApp('Daily reminder', '/settings');
    expect(system.requestPermission).not.toHaveBeenCalled();
    await press(/Daily reminder/, 'switch');
    await expectScheduledAt('17:00');
    expect(lastScheduled()[1]).toBe('Time to drum? Even a few minutes count.');
    expect(screen.queryByText(/Allow notifications/)).toBeNull();

    await press(/Reminder time/);
    const picker =
        Platform.OS === 'android'
            ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
            : screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => picker.onValueChange({}, new Date(2026, 0, 1, 18, 45)));
    if (Platform.OS === 'ios') await press('Done');
    await expectScheduledAt('18:45');
    expect(screen.getByText(/6:45\sPM/)).toBeOnTheScreen();
});

test('denied permission schedules nothing and shows the hint, until it is given', async () => {
    permit('denied');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await storeReminder('16:00');
    await startApp(/no reminders and no alert when a countdown ends/, '/settings');
    expect(system.schedule).not.toHaveBeenCalled();
    await press('Open phone settings');
    expect(openSettings).toHaveBeenCalled();

    permit('granted');
    await changeAppState('active');
    await expectScheduledAt('16:00');
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a time chosen on another device waits for a tap on Allow', async () => {
    permit('undetermined', 'granted');
    await storeReminder('07:15');
    await startApp('Allow notifications', '/settings');
    expect(system.requestPermission).not.toHaveBeenCalled();
    await press('Allow notifications');
    await expectScheduledAt('07:15');
});

test("meeting the goal cancels today's reminder", async () => {
    jest.useFakeTimers({ now: new Date(2026, 2, 5, 12), advanceTimers: true });
    await storeReminder('23:00');
    await startApp('Hi, Sam');
    await expectScheduledAt('23:00');
    expect(localDate(system.schedule.mock.calls[0][0])).toBe('2026-03-05');
    const todays = await system.schedule.mock.results[0].value;
    await press('Log practice');
    await type('Minutes', '25');
    await press('Save');
    await waitFor(() => expect(system.cancel.mock.calls).toEqual([[todays]]));
});

test("the phone's 24-hour switch overrides its language", () => {
    expect(clockText('00:05')).toMatch(/^12:05\sAM$/);
    jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock: true }]);
    expect(clockText('00:05')).toBe('00:05');
});
