import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedItems, type FeedName, groupCalls } from '@/src/api/groupCalls';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';
import { ServerData } from '@/src/modules/shared/remote/ServerData';

import { ADDITIONS } from './Additions';
import { useGroupId } from '../hooks/useGroup';

interface FeedProps<Name extends FeedName> {
    name: Name;
    before?: number;
    /** Draws the items of one page. */
    children(items: readonly FeedItems[Name][]): ReactNode;
}

/** About as many as fill a screen. */
const FIRST_PAINT_ITEMS: Record<FeedName, number> = { posts: 5, challenges: 3, awards: 9, cheers: 9 };

function FeedPage<Name extends FeedName>(props: FeedProps<Name> & { items: FeedItems[Name][] }): ReactNode {
    return props.children(useFirstItems(props.items, FIRST_PAINT_ITEMS[props.name]));
}

/** A page of a feed, then on request the next. Each starts where the last ends, so new items leave no gap. */
export function Feed<Name extends FeedName>({ name, before, children }: FeedProps<Name>): ReactElement {
    const { t } = useTranslation();
    const [olderShown, setOlderShown] = useState(false);
    const feed: FeedName = name;
    const empty = before === undefined && (
        <EmptyBox
            icon={ADDITIONS[feed].icon}
            message={t(`groups.${feed}.empty`)}
            hint={t(`groups.${feed}.emptyHint`)}
        />
    );
    const older = (next: number): ReactElement =>
        olderShown ? (
            <Feed name={name} before={next}>
                {children}
            </Feed>
        ) : (
            <ActionButton look="quiet" label={t('groups.older')} onPress={() => setOlderShown(true)} />
        );
    return (
        <ServerData call={groupCalls.feed(useGroupId(), name, before)}>
            {({ items, next }) => (
                <>
                    {items.length > 0 ? (
                        <FeedPage name={name} items={items}>
                            {children}
                        </FeedPage>
                    ) : (
                        next === null && empty
                    )}
                    {next !== null && older(next)}
                </>
            )}
        </ServerData>
    );
}
