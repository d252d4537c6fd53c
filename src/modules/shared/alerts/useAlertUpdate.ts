import { useEffect, useMemo } from 'react';

import { useDevice, useSession } from '@/src/db/store/hooks';
import { notifier } from '@/src/platform/notifier';

import type { AlertKeeping, AlertUpdate } from './keepAlerts';
import { onPermissionChange } from './useNotifierPermission';

/** The update of one kind of alert for the account in use. It runs by itself when the permission may have changed. */
export function useAlertUpdate(keep: (keeping: AlertKeeping) => AlertUpdate, text: string): AlertUpdate {
    const device = useDevice();
    const { account } = useSession();
    const update = useMemo(() => {
        const isSignedIn = (): boolean => device.store.getState().session?.account === account;
        return keep({ account, notifier, text, isSignedIn });
    }, [account, device, keep, text]);
    useEffect(() => onPermissionChange(update), [update]);
    return update;
}
