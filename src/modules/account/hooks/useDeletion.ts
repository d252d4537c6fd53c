import { useEffect, useState } from 'react';

import { accountCalls } from '@/src/api/accountCalls';
import { Unreachable } from '@/src/api/errors';
import type { DeletionOutcome } from '@/src/db/session/deletionCalls';
import { deletionNewsSeen } from '@/src/db/session/deviceState';
import { useAccountState, useDevice, useDeviceState, useSession } from '@/src/db/store/hooks';
import type { DeletionPreview } from '@/src/domain/contract/account';
import { useTask } from '@/src/modules/core/hooks/useTask';

export type DeletionProblem = Exclude<DeletionOutcome, 'deleted' | 'unknown'> | 'passwordNeeded';

export interface Deletion {
    /** Undefined until the server has answered. Deleting waits for it. */
    overview?: DeletionPreview;
    /** Why the server could not be asked. */
    loadProblem?: DeletionProblem;
    reload(): void;
    /** Why the last try deleted nothing. */
    problem?: DeletionProblem;
    /** A request went out, and what came of it is not yet known. */
    inDoubt: boolean;
    /** One that was in doubt turned out not to have happened. */
    fellThrough: boolean;
    groupsConfirmed: boolean;
    confirmGroups(confirmed: boolean): void;
    /** Whether the password or recovery code has to be given. */
    secretNeeded: boolean;
    busy: boolean;
    submit(secret: string): void;
}

export function useDeletion(): Deletion {
    const device = useDevice();
    const { account } = useSession();
    const connection = useAccountState((state) => state.status.connection);
    const asked = useDeviceState(({ settings }) => settings.accounts[account.userId] === 'deleting');
    const fellThrough = useDeviceState(({ settings }) => settings.notDeleted === account.userId);
    const [run, busy] = useTask();
    const [loads, setLoads] = useState(0);
    const [loaded, setLoaded] = useState<Pick<Deletion, 'overview' | 'loadProblem'>>({});
    const [problem, setProblem] = useState<DeletionProblem>();
    const [refusedOnce, setRefusedOnce] = useState(false);
    // By id, so that a group which turns up later is not covered by an earlier yes.
    const [confirmedIds, setConfirmedIds] = useState<string[]>([]);
    const taughtIds = loaded.overview?.taughtGroups.map(({ id }) => id) ?? [];
    const reload = (): void => setLoads((count) => count + 1);

    useEffect(() => {
        void account.sync();
    }, [account, loads]);

    useEffect(() => {
        let current = true;
        account.call(accountCalls.overview()).then(
            (overview) => {
                if (!current) return;
                setLoaded({ overview });
                setProblem((old) => (old === 'offline' ? undefined : old));
            },
            (error) =>
                current &&
                setLoaded((old) => ({ ...old, loadProblem: error instanceof Unreachable ? 'offline' : 'failed' })),
        );
        return () => {
            current = false;
        };
    }, [account, connection, loads]);

    // The news has been on the screen, and must not come up again after leaving it.
    useEffect(() => {
        if (fellThrough) return () => void device.store.dispatch(deletionNewsSeen());
    }, [device, fellThrough]);

    async function submit(secret: string): Promise<void> {
        setProblem(undefined);
        device.store.dispatch(deletionNewsSeen());
        const outcome = await device.deleteAccount({ groupIds: confirmedIds, secret });
        if (outcome === 'deleted' || outcome === 'unknown') return;
        // The sign-in can grow old while the screen is open.
        setProblem(outcome === 'notProven' && !secret ? 'passwordNeeded' : outcome);
        if (outcome === 'notProven') setRefusedOnce(true);
        if (outcome === 'groupsChanged' || outcome === 'offline') reload();
    }

    return {
        ...loaded,
        reload,
        problem,
        inDoubt: asked && !busy,
        fellThrough,
        groupsConfirmed: taughtIds.every((id) => confirmedIds.includes(id)),
        confirmGroups: (confirmed) => setConfirmedIds(confirmed ? taughtIds : []),
        secretNeeded: refusedOnce || loaded.overview?.passwordNeeded === true,
        busy,
        submit: (secret) => void run(() => submit(secret)),
    };
}
