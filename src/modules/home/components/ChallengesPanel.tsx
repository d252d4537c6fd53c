import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { TrackedChallenge } from '@/src/db/challenges/challenges';
import { selectHomeChallenges } from '@/src/db/challenges/onHome';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { ChallengeStatus } from '@/src/domain/challenges/progress';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup, SectionLabel } from '@/src/modules/core/components/RowGroup';
import { Tappable } from '@/src/modules/core/components/Tappable';
import {
    challengeSubject,
    challengeTitle,
    daysMetText,
    todayText,
} from '@/src/modules/shared/challenges/challengeWording';
import { useGiver } from '@/src/modules/shared/challenges/useGiver';

const ROWS_SHOWN = 2;

const open = (list: ChallengeStatus): void => router.navigate({ pathname: '/challenges', params: { list } });

function ChallengeRow({ challenge }: { challenge: TrackedChallenge }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const { from } = useGiver(challenge);
    const { status, exerciseId, minutesPerDay: minutes, daysMet, days, startDate } = challenge;
    const title = exerciseId
        ? t('challenges.home.onItem', { name: challengeSubject(challenge), minutes })
        : challengeTitle(challenge);
    const detail = [
        from,
        startDate <= today && daysMetText(daysMet, days),
        status === 'active' ? todayText(challenge, today) : t(`challenges.status.${status}`),
    ];
    return <ListRow title={title} detail={detail.filter(Boolean).join(' · ')} onPress={() => open(status)} />;
}

export function ChallengesPanel(): ReactElement {
    const { t } = useTranslation();
    const challenges = useAccountState(selectHomeChallenges);
    const hidden = challenges.slice(ROWS_SHOWN);
    return (
        <View style={hidden.length === 0 && styles.spaced}>
            <Line spread>
                <SectionLabel>{t('challenges.title')}</SectionLabel>
                {hidden.length > 0 && (
                    <Tappable style={styles.more} onPress={() => open(hidden[0].status)}>
                        <AppText variant="label" tone="accent">
                            {t('challenges.home.more', { count: hidden.length })}
                        </AppText>
                    </Tappable>
                )}
            </Line>
            <RowGroup>
                {challenges.slice(0, ROWS_SHOWN).map((challenge) => (
                    <ChallengeRow key={challenge.id} challenge={challenge} />
                ))}
                {challenges.length === 0 && (
                    <ListRow
                        icon="flag-checkered"
                        title={t('challenges.home.none')}
                        detail={t('challenges.home.noneHint')}
                        onPress={() => open('active')}
                    />
                )}
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    spaced: { gap: gap.small },
    more: { justifyContent: 'center', paddingHorizontal: gap.tiny },
});
