import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useStage } from '@/src/db/store/hooks';
import { SignedIn } from '@/src/modules/shared/session/SignedIn';

import { PageStack } from './PageStack';

/** The tabs and the screens over them. `children` stay mounted for as long as the account is in use. */
export function AccountStack({ children }: { children: ReactNode }): ReactElement | null {
    if (useStage() !== 'ready') return null;
    return (
        <SignedIn>
            <PageStack>
                <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            </PageStack>
            {children}
        </SignedIn>
    );
}
