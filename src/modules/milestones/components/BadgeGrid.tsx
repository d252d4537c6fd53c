import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_WIDTH, gap, radius } from '@/src/constants/metrics';
import { selectMilestonesById } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import type { OwnMilestone } from '@/src/domain/contract/ownMilestones';
import type { Badge } from '@/src/domain/milestones/badges';
import { AppText } from '@/src/modules/core/components/AppText';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { milestoneName, tierText } from '@/src/modules/shared/badges/badgeWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

const BADGE_SIZE = 72;
const TILE_WIDTH = 104;

interface BadgeGridProps<Tile> {
    badges: readonly Tile[];
    /** In place of the badge's name, if it gives anything. */
    caption?(badge: Tile): string | undefined;
    /** The id of the one to highlight. */
    current?: string;
    onOpen(badge: Tile): void;
}

/** Badges in rows, earned ones in colour and the rest in grey. */
export function BadgeGrid<Tile extends Badge | OwnMilestone>(props: BadgeGridProps<Tile>): ReactElement {
    const { badges, caption, current, onOpen } = props;
    const { t } = useTranslation();
    const { accentWash } = usePalette();
    const itemName = useItemName();
    const earned = useAccountState(selectMilestonesById);
    const { width, fontScale } = useWindowDimensions();
    const columns = Math.max(2, Math.floor(Math.min(width, CONTENT_WIDTH) / (TILE_WIDTH * Math.max(1, fontScale))));
    // Rounded down, or the last tile of a row could be pushed to the next.
    const share = { width: `${Math.floor(1000 / Math.min(columns, Math.max(3, badges.length))) / 10}%` } as const;
    return (
        <View style={styles.grid}>
            {badges.map((badge) => {
                const locked = 'type' in badge && !earned.has(badge.id);
                const name = milestoneName(badge, itemName);
                const state = locked ? t('milestones.collection.locked') : tierText(badge);
                return (
                    <Tappable
                        key={badge.id}
                        aria-label={t('milestones.collection.tile', { name, state })}
                        onPress={() => onOpen(badge)}
                        style={[styles.tile, share, badge.id === current && { backgroundColor: accentWash }]}
                    >
                        <BadgeArt badge={badge} size={BADGE_SIZE} locked={locked} />
                        <AppText
                            variant="caption"
                            tone={locked ? 'softInk' : 'ink'}
                            centered
                            numberOfLines={3}
                            style={styles.caption}
                        >
                            {caption?.(badge) ?? name}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -gap.tiny },
    tile: {
        alignItems: 'center',
        gap: gap.tiny,
        paddingVertical: gap.small,
        paddingHorizontal: gap.tiny,
        borderRadius: radius.control,
    },
    caption: { alignSelf: 'stretch' },
});
