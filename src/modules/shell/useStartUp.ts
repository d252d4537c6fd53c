import { useDeferredValue, useEffect, useState } from 'react';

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
        const stopWatching = realHost.disk.onTakenOver(() => {
            stop();
            setStartUp({ phase: 'takenOver' });
        });
        function stop(): void {
            current = false;
            stopWatching();
            // A failure to open is shown below.
            opening
                .then(
                    (device) => device.close(),
                    () => undefined,
                )
                .catch((error) => recordFault('closing', error));
        }

        opening.then(
            (device) => current && setStartUp({ phase: 'open', device }),
            (error) => current && setStartUp({ phase: 'failed', error }),
        );
        return stop;
    }, [attempt]);

    // The first screen needs nothing from the server, so it is drawn first.
    const drawn = useDeferredValue(startUp);
    useEffect(() => {
        if (drawn !== startUp || drawn.phase !== 'open') return;
        const wakeUp = (): void => void drawn.device.wakeUp().catch((error) => recordFault('waking up', error));
        wakeUp();
        void keepFaultsOn(realHost.disk);
        return onWakeUp(wakeUp);
    }, [drawn, startUp]);

    return [startUp, () => setAttempt(attempt + 1)];
}
