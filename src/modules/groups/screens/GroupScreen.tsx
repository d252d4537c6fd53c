import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupCalls } from '@/src/api/groupCalls';
import { gap } from '@/src/constants/metrics';
import { readServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Segments } from '@/src/modules/core/components/Segments';

import { AssignmentsView } from '../components/AssignmentsView';
import { EventsView } from '../components/EventsView';
import { BoardView, CheersView, HallOfFameView } from '../components/FeedViews';
import { GroupPage } from '../components/GroupPage';
import { MembersView } from '../components/MembersView';
import { useKnownGroup } from '../hooks/useGroup';

const VIEWS = {
    members: MembersView,
    board: BoardView,
    challenges: AssignmentsView,
    calendar: EventsView,
    hallOfFame: HallOfFameView,
    cheers: CheersView,
};

const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];
// Six labels do not fit across a phone.
const VIEW_ROWS = [VIEW_NAMES.slice(0, 3), VIEW_NAMES.slice(3)];

export default function GroupScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const dispatch = useAccountDispatch();
    const known = useKnownGroup();
    const view = VIEW_NAMES.find((name) => name === params.view) ?? 'members';
    const Shown = VIEWS[view];
    const adminButton = known?.role === 'teacher' && (
        <GlyphButton
            icon="cog"
            label={t('groups.admin.title')}
            onPress={() => router.navigate(`/groups/${known.id}/admin`)}
        />
    );

    function show(next: string, groupId: string): void {
        router.setParams({ view: next });
        // Every view names members, and Members has no read of its own.
        void dispatch(readServer(groupCalls.detail(groupId)));
    }

    return (
        <GroupPage title={known?.name ?? t('groups.lost.title')} headerRight={() => adminButton}>
            {(group) => (
                <>
                    <View style={styles.switcher}>
                        {VIEW_ROWS.map((row) => (
                            <Segments
                                key={row[0]}
                                options={row.map((value) => ({ value, label: t(`groups.views.${value}`) }))}
                                value={view}
                                onChange={(next) => show(next, group.id)}
                            />
                        ))}
                    </View>
                    <Shown group={group} />
                </>
            )}
        </GroupPage>
    );
}

const styles = StyleSheet.create({ switcher: { gap: gap.tiny } });
