import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnMilestone } from '@/src/domain/contract/ownMilestones';
import type { Badge } from '@/src/domain/milestones/badges';
import type { Shelf } from '@/src/domain/milestones/collection';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';

import { BadgeGrid } from './BadgeGrid';
import { openMilestone } from '../utils/routes';

const FOLDED = 6;
const MORE_AT_A_TIME = 24;

interface ShelfPanelProps<Tile> {
    title: string;
    count?: string;
    badges: readonly Tile[];
    keeps?: Shelf['keeps'];
    caption?(badge: Tile): string | undefined;
    children?: ReactNode;
}

/** A card of badges. It shows six until more are asked for, so ten years take no more room than one. */
export function ShelfPanel<Tile extends Badge | OwnMilestone>(props: ShelfPanelProps<Tile>): ReactElement {
    const { title, count, badges, keeps = 'first', caption, children } = props;
    const { t } = useTranslation();
    const [room, setRoom] = useState(FOLDED);
    const shown = keeps === 'first' ? badges.slice(0, room) : badges.slice(-room);
    const more = Math.min(MORE_AT_A_TIME, badges.length - shown.length);
    return (
        <Panel>
            <Line spread wrap>
                <AppText variant="heading">{title}</AppText>
                {count !== undefined && <AppText variant="detail">{count}</AppText>}
            </Line>
            {shown.length > 0 && <BadgeGrid badges={shown} caption={caption} onOpen={openMilestone} />}
            {more > 0 && (
                <ActionButton
                    look="quiet"
                    label={t('milestones.collection.more', { count: more })}
                    onPress={() => setRoom(room + more)}
                />
            )}
            {children}
        </Panel>
    );
}
