import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AccountDispatch, AccountState } from './accountState';
import type { DeviceState, OpenSession } from '../session/deviceState';
import type { Device } from '../session/openDevice';

export const DeviceContext = createContext<Device | null>(null);
export const SessionContext = createContext<OpenSession | null>(null);

export const useAccountState = useSelector.withTypes<AccountState>();
export const useAccountDispatch = useDispatch.withTypes<AccountDispatch>();

export function useDevice(): Device {
    const device = use(DeviceContext);
    if (!device) throw new Error('The device is not open.');
    return device;
}

export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
    const { store } = useDevice();
    return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** The signed-in session. Only for components under `SignedIn`. */
export function useSession(): OpenSession {
    const session = use(SessionContext);
    if (!session) throw new Error('Nobody is signed in.');
    return session;
}

export type Stage = 'signedOut' | 'recoveryCode' | 'onboarding' | 'ready';

/** How far the person at the device has come, which decides the screens that they can reach. */
export function useStage(): Stage {
    const session = useDeviceState((state) => state.session);
    const store = session?.account.store;
    const subscribe = useCallback((listener: () => void) => store?.subscribe(listener) ?? (() => undefined), [store]);
    const onboarded = useSyncExternalStore(subscribe, () => Boolean(store?.getState().profile.confirmed));
    if (!session) return 'signedOut';
    if (session.recoveryCode) return 'recoveryCode';
    return onboarded ? 'ready' : 'onboarding';
}
