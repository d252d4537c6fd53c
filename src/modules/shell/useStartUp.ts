import { useEffect, useState } from 'react';

import { keepFaultsOn, recordFault } from '@/src/db/faults';
import { type Device, openDevice } from '@/src/db/session/openDevice';
import { realHost } from '@/src/db/session/realHost';
import { onWakeUp } from '@/src/platform/wakeUps';

export type StartUp =
    | { phase: 'opening' }
    | { phase: 'open'; device: Device }
    | { phase: 'failed'; error: unknown }
    | { phase: 'takenOver' };

/** Opens the device's storage, and keeps it in step with the server until the app closes. */
export function useStartUp(): [StartUp, retry: () => void] {
    const [startUp, setStartUp] = useState<StartUp>({ phase: 'opening' });
    const [attempt, setAttempt] = useState(0);

    useEffect(() => {
        let current = true;
        const opening = openDevice(realHost);
        function withDevice(act: (device: Device) => unknown): void {
            // A failure to open is shown below.
            opening.then(act, () => undefined).catch((error) => recordFault('waking up or closing', error));
        }
        const wakeUp = (): void => withDevice((device) => current && device.wakeUp());
        const subscriptions = [
            onWakeUp(wakeUp),
            realHost.disk.onTakenOver(() => {
                stop();
                setStartUp({ phase: 'takenOver' });
            }),
        ];
        function stop(): void {
            current = false;
            subscriptions.forEach((unsubscribe) => unsubscribe());
            withDevice((device) => device.close());
        }

        opening.then(
            (device) => current && setStartUp({ phase: 'open', device }),
            (error) => current && setStartUp({ phase: 'failed', error }),
        );
        wakeUp();
        withDevice(() => keepFaultsOn(realHost.disk));
        return stop;
    }, [attempt]);

    return [startUp, () => setAttempt(attempt + 1)];
}
