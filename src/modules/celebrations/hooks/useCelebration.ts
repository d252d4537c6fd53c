import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { celebrationEnded } from '@/src/db/milestones/celebrationsSlice';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import type { Celebration, Feat } from '@/src/domain/milestones/celebrations';
import { selectItemName } from '@/src/modules/shared/exercises/useItemName';
import { playSound } from '@/src/platform/sounds';

import { FANFARES } from '../utils/choreography';
import { type CelebrationWords, celebrationWords } from '../utils/wording';

// The form closes and the goal ring starts to fill first.
const WAIT_MS = 300;
const STAY_MS = 3200;
const STAY_PER_FEAT_MS = 600;
const LONGEST_STAY_MS = 6000;
export const SLIDE_MS = 280;

interface Playing {
    celebration: Celebration;
    words: CelebrationWords;
}

export interface Showing {
    lead: Feat;
    words: CelebrationWords;
    leaving: boolean;
    dismiss(): void;
}

/** Plays the queue, one celebration at a time, and gives the one to draw. */
export function useCelebration(): Showing | undefined {
    const { store } = useSession().account;
    const celebration = useAccountState((state) => state.celebrationQueue.at(0));
    const [playing, setPlaying] = useState<Playing>();
    const [dismissed, setDismissed] = useState<Celebration>();
    const leaving = celebration !== undefined && dismissed === celebration;

    useEffect(() => {
        if (!celebration) return;
        const words = celebrationWords(celebration, selectItemName(store.getState()));

        const begin = (): void => {
            setPlaying({ celebration, words });
            if (selectProfile(store.getState()).soundsOn) playSound(FANFARES[celebration[0].kind]);
            // The web has no such call, and reads the host's live region. Queueing lets "Saved" finish.
            if (Platform.OS === 'web') return;
            const spoken = `${words.kind}. ${words.title}. ${words.detail}`;
            AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
        };

        const stay = Math.min(LONGEST_STAY_MS, STAY_MS + (celebration.length - 1) * STAY_PER_FEAT_MS);
        const timers = [setTimeout(begin, WAIT_MS), setTimeout(() => setDismissed(celebration), WAIT_MS + stay)];
        return () => timers.forEach(clearTimeout);
    }, [celebration, store]);

    useEffect(() => {
        if (!leaving) return;
        const timer = setTimeout(() => store.dispatch(celebrationEnded()), SLIDE_MS);
        return () => clearTimeout(timer);
    }, [leaving, store]);

    if (!celebration || playing?.celebration !== celebration) return undefined;
    return { lead: celebration[0], words: playing.words, leaving, dismiss: () => setDismissed(celebration) };
}
