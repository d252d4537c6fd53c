import type { Notifier } from './notifier.types';

/** A closed browser tab can be woken only through a push service, so the web has no alerts. */
export const notifier: Notifier = {
    schedule: async () => null,
    cancel: async () => {},
    cancelAll: async () => {},
    permission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
};
