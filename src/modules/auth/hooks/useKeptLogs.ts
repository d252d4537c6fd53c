import { useEffect, useState } from 'react';

import { recordFault } from '@/src/db/faults';
import type { KeptLog } from '@/src/db/session/keptLogs';
import { useDevice, useDeviceState } from '@/src/db/store/hooks';

/** Undefined until they have been read. */
export function useKeptLogs(): KeptLog[] | undefined {
    const { keptLogs } = useDevice();
    const accounts = useDeviceState((state) => state.settings.accounts);
    const [logs, setLogs] = useState<KeptLog[]>();
    useEffect(() => {
        keptLogs.list().then(setLogs, (error) => recordFault('listing the kept logs', error));
    }, [keptLogs, accounts]);
    return logs?.filter(({ userId }) => accounts[userId] === 'parked');
}
