import { useEffect, useState } from 'react';

import { recordFault } from '@/src/db/faults';
import { notifier } from '@/src/platform/notifier';
import type { NotifierPermission } from '@/src/platform/notifier.types';
import { onWakeUp } from '@/src/platform/wakeUps';

const listeners = new Set<() => void>();

/** Calls back when the permission may have changed: after the prompt, and on return from the system's settings. */
export function onPermissionChange(listener: () => void): () => void {
    listeners.add(listener);
    const stopWaking = onWakeUp(listener);
    return () => {
        listeners.delete(listener);
        stopWaking();
    };
}

/** Shows the system's prompt, if it still has one to show. */
export async function askToNotify(): Promise<void> {
    if ((await notifier.permission()) !== 'undetermined') return;
    await notifier.requestPermission();
    listeners.forEach((listener) => listener());
}

/** Undefined until the system has answered. */
export function useNotifierPermission(): NotifierPermission | undefined {
    const [permission, setPermission] = useState<NotifierPermission>();
    useEffect(() => {
        const check = (): void =>
            void notifier.permission().then(setPermission, (error) => recordFault('checking notifications', error));
        check();
        return onPermissionChange(check);
    }, []);
    return permission;
}
