import { type ReactElement, useState } from 'react';

import { completeOnboarding } from '@/src/db/profile/profile';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { isYoungDrummer } from '@/src/domain/profile/profile';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { SignedIn } from '@/src/modules/shared/session/SignedIn';

import { AboutYou, type Basics } from '../components/AboutYou';
import { PointsQuestion } from '../components/PointsQuestion';

function Steps(): ReactElement {
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const [run, busy] = useTask();
    const [youngDrummer, setYoungDrummer] = useState<Basics>();
    const finish: (...answers: Parameters<typeof completeOnboarding>) => void = (answers) =>
        void run(() => dispatch(completeOnboarding(answers)));

    if (youngDrummer) {
        return (
            <PointsQuestion
                busy={busy}
                onAnswer={(drumPointsEnabled) => finish({ ...youngDrummer, drumPointsEnabled, drumPointsAsked: true })}
            />
        );
    }
    return (
        <AboutYou
            busy={busy}
            onConfirmed={(basics) =>
                isYoungDrummer(today, basics.birthYear) ? setYoungDrummer(basics) : finish(basics)
            }
        />
    );
}

export default function OnboardingScreen(): ReactElement {
    return (
        <SignedIn>
            <Steps />
        </SignedIn>
    );
}
