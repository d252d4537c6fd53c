import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { CheerPreset } from '@/src/domain/contract/groupFeeds';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { AppText } from '@/src/modules/core/components/AppText';
import type { GlyphName } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { AddAction } from './Additions';
import { RemoveButton } from './AskFirst';
import { Feed } from './Feed';
import { useMemberName } from '../hooks/useMemberName';
import { whenText } from '../utils/when';

export const CHEER_ICONS: Record<CheerPreset, GlyphName> = {
    greatJob: 'thumbs-up',
    keepGoing: 'forward',
    onFire: 'fire',
    respect: 'hand-rock-o',
    tempoBoss: 'bolt',
};

function useByline(): (userId: string, item: { firstName: string; at: number }) => string {
    const today = useAccountState(selectToday);
    const nameOf = useMemberName();
    return (userId, { firstName, at }) => `${nameOf(userId, firstName)} · ${whenText(at, today)}`;
}

export function BoardView({ group }: { group: GroupDetail }): ReactElement {
    const byline = useByline();
    const teaches = group.role === 'teacher';
    return (
        <>
            {teaches && <AddAction kind="posts" />}
            <Feed name="posts">
                {(posts) =>
                    posts.map((post) => (
                        <Panel key={post.id} testID="post">
                            <AppText selectable>{post.text}</AppText>
                            <Line>
                                <Fill>
                                    <AppText variant="detail">{byline(post.authorId, post)}</AppText>
                                </Fill>
                                {teaches && <RemoveButton kind="posts" item={post} />}
                            </Line>
                        </Panel>
                    ))
                }
            </Feed>
        </>
    );
}

export function HallOfFameView({ group }: { group: GroupDetail }): ReactElement {
    const byline = useByline();
    const teaches = group.role === 'teacher';
    return (
        <>
            {teaches && <AddAction kind="awards" />}
            <Feed name="awards">
                {(awards) => (
                    <RowGroup>
                        {awards.map((award) => (
                            <ListRow
                                key={award.id}
                                testID="award"
                                icon="trophy"
                                title={award.title}
                                detail={byline(award.userId, award)}
                                trailing={teaches && <RemoveButton kind="awards" item={award} />}
                            />
                        ))}
                    </RowGroup>
                )}
            </Feed>
        </>
    );
}

export function CheersView(): ReactElement {
    const { t } = useTranslation();
    const byline = useByline();
    return (
        <>
            <AddAction kind="cheers" />
            <Feed name="cheers">
                {(cheers) => (
                    <RowGroup>
                        {cheers.map((cheer) => (
                            <ListRow
                                key={cheer.id}
                                testID="cheer"
                                icon={CHEER_ICONS[cheer.presetId]}
                                title={t(`groups.cheers.presets.${cheer.presetId}`)}
                                detail={byline(cheer.senderId, cheer)}
                            />
                        ))}
                    </RowGroup>
                )}
            </Feed>
        </>
    );
}
