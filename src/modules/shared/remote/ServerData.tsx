import { useFocusEffect } from 'expo-router';
import { type ComponentProps, createContext, type ReactElement, type ReactNode, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Unreachable } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { remoteApi } from '@/src/db/remote/remoteApi';
import { rereadServer, selectOffline, selectReadFailure, selectReply } from '@/src/db/remote/replies';
import { useAccountDispatch, useAccountState, useSession } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Page } from '@/src/modules/core/components/Page';
import { Waiting } from '@/src/modules/core/components/Waiting';
import { describeFailure } from '@/src/modules/core/utils/problems';

const POLL_MS = 20_000;

/** The failure that a banner further up the page already shows. */
const ShownFailure = createContext<Error | undefined>(undefined);

/** Whether the page says Offline, because a sync or one of its own reads has had no answer. */
export function useOffline(): boolean {
    const shown = use(ShownFailure);
    return useAccountState(selectOffline) || shown instanceof Unreachable;
}

function useRetry(): () => Promise<unknown> {
    const dispatch = useAccountDispatch();
    const { account } = useSession();
    return () => {
        dispatch(rereadServer);
        return account.wakeUp();
    };
}

export function OfflineBanner(): ReactElement {
    const { t } = useTranslation();
    return (
        <Banner icon="cloud" message={t('remote.offline')}>
            <GlyphButton icon="refresh" label={t('common.retry')} onPress={useRetry()} />
        </Banner>
    );
}

function OutdatedBanner({ failure }: { failure: Error }): ReactElement {
    const { t } = useTranslation();
    const retry = useRetry();
    if (failure instanceof Unreachable) return <OfflineBanner />;
    return (
        <Banner
            icon="exclamation-circle"
            tone="danger"
            message={t('remote.outdated', { reason: describeFailure(failure) })}
        >
            <GlyphButton icon="refresh" label={t('common.retry')} onPress={retry} />
        </Banner>
    );
}

export function NotHeld(): ReactElement {
    const { t } = useTranslation();
    return <EmptyBox icon="cloud" message={t('remote.notHeld')} hint={t('remote.notHeldHint')} />;
}

/** A page of data from the server, with pull to refresh and the Offline banner. */
export function ServerPage({ children, ...page }: Omit<ComponentProps<typeof Page>, 'onRefresh'>): ReactElement {
    const offline = useAccountState(selectOffline);
    return (
        <Page onRefresh={useRetry()} {...page}>
            {offline && <OfflineBanner />}
            {children}
        </Page>
    );
}

interface ServerDataProps<Reply> {
    call: Call<Reply>;
    /** Shown when the group is not the user's. */
    missing?: ReactElement;
    children(reply: Reply): ReactNode;
}

/** Draws the reply that the device holds, and keeps it fresh while the screen is in front. A page has one banner. */
export function ServerData<Reply>({ call, missing, children }: ServerDataProps<Reply>): ReactNode {
    const { t } = useTranslation();
    const { path } = call;
    const dispatch = useAccountDispatch();
    const retry = useRetry();
    const shown = use(ShownFailure);
    const told = useOffline() || shown !== undefined;
    const reply = useAccountState((state) => selectReply(state, call));
    const failure = useAccountState((state) => selectReadFailure(state, path));

    useFocusEffect(
        useCallback(() => {
            const options = { forceRefetch: true, subscriptionOptions: { pollingInterval: POLL_MS } };
            return dispatch(remoteApi.endpoints.read.initiate(path, options)).unsubscribe;
        }, [dispatch, path]),
    );

    if (reply === null) return missing;
    if (reply === undefined && !told) {
        if (!failure) return <Waiting message={t('remote.loading')} />;
        if (!(failure instanceof Unreachable)) {
            return (
                <EmptyBox icon="exclamation-circle" message={describeFailure(failure)}>
                    <ActionButton look="outline" label={t('common.retry')} onPress={retry} />
                </EmptyBox>
            );
        }
    }
    return (
        <ShownFailure value={shown ?? failure}>
            {failure && !told && <OutdatedBanner failure={failure} />}
            {reply === undefined ? <NotHeld /> : children(reply)}
        </ShownFailure>
    );
}
