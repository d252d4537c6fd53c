import { Stack } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';

import { useStage } from '@/src/db/store/hooks';
import { usePainted } from '@/src/modules/core/hooks/usePainted';
import { SignedIn } from '@/src/modules/shared/session/SignedIn';

import { PageStack } from './PageStack';

/** The tabs and the screens over them. `children` mount after the first paint, and stay while the account is in use. */
export function AccountStack({ children }: { children: ReactNode }): ReactElement | null {
    const painted = usePainted();
    if (useStage() !== 'ready') return null;
    return (
        <SignedIn>
            <PageStack>
                <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            </PageStack>
            {painted && children}
        </SignedIn>
    );
}
