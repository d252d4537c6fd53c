import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

export default function GroupScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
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
    return (
        <GroupPage title={known?.name ?? t('groups.lost.title')} headerRight={() => adminButton}>
            {(group) => (
                <>
                    <Segments
                        options={VIEW_NAMES.map((value) => ({ value, label: t(`groups.views.${value}`) }))}
                        value={view}
                        onChange={(next) => router.setParams({ view: next })}
                    />
                    <Shown group={group} />
                </>
            )}
        </GroupPage>
    );
}
