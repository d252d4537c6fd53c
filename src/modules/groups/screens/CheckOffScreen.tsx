import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/src/modules/core/components/Waiting';
import { ChallengeCard } from '@/src/modules/shared/challenges/ChallengeCard';
import { NotHeld, ServerPage } from '@/src/modules/shared/remote/ServerData';

import { useAssignedChallenge } from '../hooks/useAssignedChallenge';

/** The challenge that the address names, over its group, so that Back returns there. */
export default function CheckOffScreen(): ReactElement {
    const { t } = useTranslation();
    const { challenge, fetching } = useAssignedChallenge(useLocalSearchParams<{ challenge: string }>().challenge);
    const absent = fetching ? <Waiting message={t('remote.loading')} /> : <NotHeld />;
    return (
        <ServerPage title={t('groups.challenges.checkOff')}>
            {challenge ? <ChallengeCard challenge={challenge} /> : absent}
        </ServerPage>
    );
}
