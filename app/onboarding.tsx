import type { ReactElement } from 'react';

import { DeletionWatcher } from '@/src/modules/account/components/DeletionWatcher';
import OnboardingScreen from '@/src/modules/onboarding/screens/OnboardingScreen';

export default function Onboarding(): ReactElement {
    return (
        <>
            <OnboardingScreen />
            <DeletionWatcher />
        </>
    );
}
