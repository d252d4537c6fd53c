import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { pageColumn, PageFrame } from '@/src/modules/core/components/Page';
import { Segments } from '@/src/modules/core/components/Segments';

import { CollectionView } from '../components/CollectionView';
import { Fetching } from '../components/Fetching';
import { NextUpView } from '../components/NextUpView';
import { TimelineView } from '../components/TimelineView';
import { openOwnMilestoneForm } from '../utils/routes';

const VIEWS = ['next', 'timeline', 'collection'] as const;
const BODIES = { next: NextUpView, timeline: TimelineView, collection: CollectionView };

function AddOwnButton(): ReactElement {
    const { t } = useTranslation();
    return <GlyphButton icon="plus" label={t('milestones.own.new')} onPress={() => openOwnMilestoneForm()} />;
}

const headerRight = (): ReactElement => <AddOwnButton />;

export default function MilestonesScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const view = VIEWS.find((name) => name === params.view) ?? 'next';
    const Body = useAccountState((state) => state.cursor.caughtUp) ? BODIES[view] : Fetching;
    return (
        <PageFrame title={t('milestones.title')} headerRight={headerRight}>
            <View style={[pageColumn, styles.switcher]}>
                <Segments
                    options={VIEWS.map((value) => ({ value, label: t(`milestones.views.${value}`) }))}
                    value={view}
                    onChange={(next) => router.setParams({ view: next })}
                />
            </View>
            <Body />
        </PageFrame>
    );
}

const styles = StyleSheet.create({ switcher: { paddingTop: gap.snug, paddingBottom: gap.tiny } });
