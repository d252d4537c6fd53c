import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
export const NEVER_ASKED = {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
};

/** `answer` is what the user will say to the system's prompt. */
const atFirst = () => ({
    permission: GRANTED,
    answer: GRANTED,
    prompts: [],
    channels: new Set(),
    pending: new Map(),
    showing: [],
});

export const alerts = atFirst();
export const reset = () => void Object.assign(alerts, atFirst());

/** Shows what has fallen due, as the system does whether or not the app is running. */
export function deliverAlerts() {
    for (const [id, { content, trigger }] of alerts.pending) {
        if (trigger.date > Date.now()) continue;
        alerts.pending.delete(id);
        alerts.showing.push(content.body);
    }
}

export const localNotifications = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id) => void alerts.channels.add(id),
    getPermissionsAsync: async () => alerts.permission,
    async requestPermissionsAsync() {
        alerts.prompts.push({ channels: alerts.channels.size });
        return (alerts.permission = alerts.answer);
    },
    // Both systems replace a pending request that has the same identifier.
    scheduleNotificationAsync: jest.fn(async ({ identifier = randomUUID(), ...request }) => {
        alerts.pending.set(identifier, request);
        return identifier;
    }),
    cancelScheduledNotificationAsync: async (id) => void alerts.pending.delete(id),
    cancelAllScheduledNotificationsAsync: async () => alerts.pending.clear(),
    dismissAllNotificationsAsync: async () => void (alerts.showing = []),
};
