import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { refreshServerData, selectOffline } from '@/src/db/remote/serverData';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Page } from '@/src/modules/core/components/Page';
import { Waiting } from '@/src/modules/core/components/Waiting';
import { describeFailure } from '@/src/modules/core/utils/problems';

import { useServerData } from './useServerData';

function useRefresh(): () => Promise<unknown> {
    const dispatch = useAccountDispatch();
    return () => dispatch(refreshServerData);
}

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    const refresh = useRefresh();
    if (!useAccountState(selectOffline)) return null;
    return (
        <Banner icon="cloud" message={t('groups.server.offline')}>
            <GlyphButton icon="refresh" label={t('common.retry')} onPress={refresh} />
        </Banner>
    );
}

/** A page of data from the server, with pull to refresh and the Offline banner. */
export function ServerPage({ children, ...page }: Omit<ComponentProps<typeof Page>, 'onRefresh'>): ReactElement {
    return (
        <Page onRefresh={useRefresh()} {...page}>
            <OfflineBanner />
            {children}
        </Page>
    );
}

interface ServerDataProps<Reply> {
    call: Call<Reply>;
    /** Shown when the server answers 404. */
    missing?: ReactElement;
    children(reply: Reply): ReactNode;
}

/** Draws a reply, or says why there is none. */
export function ServerData<Reply>({ call, missing, children }: ServerDataProps<Reply>): ReactElement {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const offline = useAccountState(selectOffline);
    const { data, error } = useServerData(call);

    if (data !== undefined) {
        return (
            <>
                {error !== undefined && !offline && (
                    <Banner icon="exclamation-circle" tone="danger" message={describeFailure(error)}>
                        <GlyphButton icon="refresh" label={t('common.retry')} onPress={refresh} />
                    </Banner>
                )}
                {children(data)}
            </>
        );
    }
    if (missing && isRefusal(error, 404)) return missing;
    if (offline) {
        return <EmptyBox icon="cloud" message={t('groups.server.notHeld')} hint={t('groups.server.notHeldHint')} />;
    }
    if (error === undefined) return <Waiting message={t('groups.server.loading')} />;
    return (
        <EmptyBox icon="exclamation-circle" message={describeFailure(error)}>
            <ActionButton look="outline" label={t('common.retry')} onPress={refresh} />
        </EmptyBox>
    );
}
