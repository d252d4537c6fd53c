import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { SessionContext, useDeviceState } from '@/src/db/store/hooks';

/** Gives its children the signed-in account, and shows nothing without one. Another account starts them afresh. */
export function SignedIn({ children }: { children: ReactNode }): ReactElement | null {
    const session = useDeviceState((state) => state.session);
    if (!session) return null;
    return (
        <SessionContext key={session.token} value={session}>
            <Provider store={session.account.store}>{children}</Provider>
        </SessionContext>
    );
}
