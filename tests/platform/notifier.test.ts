import { Platform } from 'react-native';

import * as Notifications from '@/src/platform/localNotifications';
import { notifier } from '@/src/platform/notifier';
import { notifier as webNotifier } from '@/src/platform/notifier.web';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const NEVER_ASKED = {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
};

let mockPhone;

// jest-expo has no stand-in for this native module.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/ServerRegistrationModule', () => {
    throw new Error('Push registration was loaded.');
});
jest.mock('@/src/platform/localNotifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id) => void mockPhone.channels.add(id),
    getPermissionsAsync: async () => mockPhone.permission,
    requestPermissionsAsync: async () => {
        mockPhone.prompts.push({ channels: mockPhone.channels.size });
        return (mockPhone.permission = mockPhone.answer);
    },
    scheduleNotificationAsync: async (request) => {
        const id = `alert-${mockPhone.pending.size}`;
        mockPhone.pending.set(id, request);
        return id;
    },
    cancelScheduledNotificationAsync: async (id) => void mockPhone.pending.delete(id),
    cancelAllScheduledNotificationsAsync: async () => mockPhone.pending.clear(),
    dismissAllNotificationsAsync: async () => void (mockPhone.showing = []),
}));

const inAnHour = Date.now() + 3_600_000;
const channelsNeeded = Platform.OS === 'android' ? 1 : 0;

beforeEach(() => {
    mockPhone = { permission: GRANTED, channels: new Set(), pending: new Map(), prompts: [], showing: [] };
});

test('the parts of expo-notifications in use load by themselves, without push registration', () => {
    const real = jest.requireActual('@/src/platform/localNotifications');
    const kinds = (parts) =>
        Object.keys(jest.requireMock('@/src/platform/localNotifications')).map((name) => [name, typeof parts[name]]);
    expect(kinds(real)).toEqual(kinds(Notifications));
    expect(() => require('expo-notifications')).toThrow('Push registration was loaded.');
});

test('schedules the text for its instant, on a channel that exists', async () => {
    const id = await notifier.schedule(inAnHour, 'Time to drum');
    const { content, trigger } = mockPhone.pending.get(id);

    expect(content.body).toBe('Time to drum');
    expect(trigger).toMatchObject({ type: 'date', date: inAnHour });
    expect([...mockPhone.channels]).toEqual(Array(channelsNeeded).fill(trigger.channelId));
});

test.each([
    ['denied', REFUSED],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
    ['undetermined', NEVER_ASKED],
])('schedules nothing and asks nothing when permission is %s', async (expected, permission) => {
    mockPhone.permission = permission;

    expect(await notifier.permission()).toBe(expected);
    expect(await notifier.schedule(inAnHour, 'Time to drum')).toBeNull();
    expect(mockPhone.pending.size).toBe(0);
    expect(mockPhone.prompts).toEqual([]);
});

test.each([-60_000, 0, 900])('skips an instant %i ms from now', async (lead) => {
    expect(await notifier.schedule(Date.now() + lead, 'Too late')).toBeNull();
    expect(mockPhone.pending.size).toBe(0);
});

test.each([
    ['granted', GRANTED],
    ['denied', REFUSED],
])('prompts once the channel exists, and reports %s', async (expected, answer) => {
    Object.assign(mockPhone, { permission: NEVER_ASKED, answer });

    expect(await notifier.requestPermission()).toBe(expected);
    expect(mockPhone.prompts).toEqual([{ channels: channelsNeeded }]);
});

test('cancels one alert, or all of them with those showing', async () => {
    const first = await notifier.schedule(inAnHour, 'First');
    const second = await notifier.schedule(inAnHour, 'Second');
    mockPhone.showing = ['Earlier'];

    await notifier.cancel(first);
    expect([...mockPhone.pending.keys()]).toEqual([second]);

    await notifier.cancelAll();
    expect(mockPhone.pending.size).toBe(0);
    expect(mockPhone.showing).toEqual([]);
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
