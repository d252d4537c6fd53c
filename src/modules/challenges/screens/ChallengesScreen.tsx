import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { selectChallenges } from '@/src/db/challenges/challenges';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { CHALLENGE_STATUSES } from '@/src/domain/challenges/progress';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/src/modules/core/components/AddButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { pageColumn, PageFrame, usePullToRefresh } from '@/src/modules/core/components/Page';
import { Segments } from '@/src/modules/core/components/Segments';
import { ChallengeCard } from '@/src/modules/shared/challenges/ChallengeCard';
import { syncStatusHeader } from '@/src/modules/shared/sync/SyncStatus';

export default function ChallengesScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const challenges = useAccountState(selectChallenges);
    const refreshControl = usePullToRefresh(useSession().account.sync);
    const lists = CHALLENGE_STATUSES.filter(
        (name) => name !== 'cancelled' || challenges.some(({ cancelled }) => cancelled),
    );
    const list = lists.find((name) => name === params.list) ?? 'active';

    function create(): void {
        router.setParams({ list: 'active' });
        router.navigate('/challenges/new');
    }

    return (
        <PageFrame title={t('challenges.title')} headerRight={syncStatusHeader}>
            <FlatList
                data={challenges.filter(({ status }) => status === list)}
                renderItem={({ item }) => <ChallengeCard challenge={item} />}
                ListHeaderComponent={
                    <Segments
                        options={lists.map((value) => ({ value, label: t(`challenges.status.${value}`) }))}
                        value={list}
                        onChange={(next) => router.setParams({ list: next })}
                    />
                }
                ListEmptyComponent={
                    <EmptyBox
                        icon="flag-checkered"
                        message={t(`challenges.empty.${list}`)}
                        hint={t('challenges.empty.hint')}
                    />
                }
                refreshControl={refreshControl}
                contentContainerStyle={[pageColumn, styles.list]}
            />
            <AddButton label={t('challenges.new')} onPress={create} />
        </PageFrame>
    );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
