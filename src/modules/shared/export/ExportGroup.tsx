import type { ReactElement } from 'react';

import { useAccountDispatch, useDevice, useSession } from '@/src/db/store/hooks';
import { prepareExport } from '@/src/db/transfer/exportData';

import { ExportRows } from './ExportRows';

/** Exports the account that is signed in. */
export function ExportGroup({ title }: { title: string }): ReactElement {
    const { store } = useDevice();
    const dispatch = useAccountDispatch();
    const { account, username } = useSession();
    return (
        <ExportRows
            title={title}
            owner={{ userId: account.userId, username }}
            prepare={(choice, watcher) => dispatch(prepareExport(choice, watcher))}
            isStillHere={() => store.getState().session?.account === account}
        />
    );
}
