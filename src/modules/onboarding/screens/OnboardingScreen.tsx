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
    const [basics, setBasics] = useState<Basics>();
    const [askingAboutPoints, setAskingAboutPoints] = useState(false);

    function finish(answers: Parameters<typeof completeOnboarding>[0]): void {
        void run(() => dispatch(completeOnboarding(answers)));
    }

    function goOn(confirmed: Basics): void {
        setBasics(confirmed);
        if (isYoungDrummer(today, confirmed.birthYear)) setAskingAboutPoints(true);
        else finish(confirmed);
    }

    if (!basics || !askingAboutPoints) return <AboutYou earlier={basics} busy={busy} onConfirmed={goOn} />;
    return (
        <PointsQuestion
            busy={busy}
            onAnswer={(drumPointsEnabled) => finish({ ...basics, drumPointsEnabled, drumPointsAsked: true })}
            onBack={() => setAskingAboutPoints(false)}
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
