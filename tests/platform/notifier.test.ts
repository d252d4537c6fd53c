import { Platform } from 'react-native';

import * as Notifications from '@/src/platform/localNotifications';
import { notifier } from '@/src/platform/notifier';
import { notifier as webNotifier } from '@/src/platform/notifier.web';

import { alerts, GRANTED, NEVER_ASKED, REFUSED } from '../support/native/notifications';

// jest-expo has no stand-in for this native module.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/ServerRegistrationModule', () => {
    throw new Error('Push registration was loaded.');
});

const inAnHour = Date.now() + 3_600_000;
const channelsNeeded = Platform.OS === 'android' ? 1 : 0;

test('the parts of expo-notifications in use load by themselves, without push registration', () => {
    const real = jest.requireActual('@/src/platform/localNotifications');
    const kinds = (parts) =>
        Object.keys(jest.requireMock('@/src/platform/localNotifications')).map((name) => [name, typeof parts[name]]);
    expect(kinds(real)).toEqual(kinds(Notifications));
    expect(() => require('expo-notifications')).toThrow('Push registration was loaded.');
});

test('schedules the text for its instant, on a channel that exists', async () => {
    const id = await notifier.schedule(inAnHour, 'Time to drum');
    const { content, trigger } = alerts.pending.get(id);

    expect(content.body).toBe('Time to drum');
    expect(trigger).toMatchObject({ type: 'date', date: inAnHour });
    expect([...alerts.channels]).toEqual(Array(channelsNeeded).fill(trigger.channelId));
});

test('an alert that is set twice is pending once, and another at the same instant beside it', async () => {
    for (const text of ['Time to drum', 'Time to drum', 'Time is up']) await notifier.schedule(inAnHour, text);

    expect([...alerts.pending.values()].map(({ content }) => content.body)).toEqual(['Time to drum', 'Time is up']);
});

test.each([
    ['denied', REFUSED],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
    ['undetermined', NEVER_ASKED],
])('schedules nothing and asks nothing when permission is %s', async (expected, permission) => {
    alerts.permission = permission;

    expect(await notifier.permission()).toBe(expected);
    expect(await notifier.schedule(inAnHour, 'Time to drum')).toBeNull();
    expect(alerts.pending.size).toBe(0);
    expect(alerts.prompts).toEqual([]);
});

test.each([-60_000, 0, 900])('skips an instant %i ms from now', async (lead) => {
    expect(await notifier.schedule(Date.now() + lead, 'Too late')).toBeNull();
    expect(alerts.pending.size).toBe(0);
});

test.each([
    ['granted', GRANTED],
    ['denied', REFUSED],
])('prompts once the channel exists, and reports %s', async (expected, answer) => {
    Object.assign(alerts, { permission: NEVER_ASKED, answer });

    expect(await notifier.requestPermission()).toBe(expected);
    expect(alerts.prompts).toEqual([{ channels: channelsNeeded }]);
});

test('cancels one alert, or all of them with those showing', async () => {
    const first = await notifier.schedule(inAnHour, 'First');
    const second = await notifier.schedule(inAnHour, 'Second');
    alerts.showing = ['Earlier'];

    await notifier.cancel(first);
    expect([...alerts.pending.keys()]).toEqual([second]);

    await notifier.cancelAll();
    expect(alerts.pending.size).toBe(0);
    expect(alerts.showing).toEqual([]);
});

test('shows an alert that falls due while the app is open', async () => {
    const [[handler]] = jest.mocked(Notifications.setNotificationHandler).mock.calls;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('does nothing on the web', async () => {
    expect(await webNotifier.schedule(inAnHour, 'Time to drum')).toBeNull();
    expect(await webNotifier.permission()).toBe('unsupported');
    expect(await webNotifier.requestPermission()).toBe('unsupported');
});
