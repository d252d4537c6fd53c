import type { Assignment } from '../contract/assignments';
import type { Award, Cheer, FeedPage, Post } from '../contract/groupFeeds';

type AnyItem = Post | Award | Cheer | Assignment;

export type AnyFeedPage = FeedPage<AnyItem>;

function ofMembers(item: AnyItem, memberIds: ReadonlySet<string>): AnyItem[] {
    if ('students' in item) {
        const students = item.students.filter(({ userId }) => memberIds.has(userId));
        if (students.length === item.students.length) return [item];
        return students.length > 0 ? [{ ...item, students }] : [];
    }
    const named = 'authorId' in item ? item.authorId : 'senderId' in item ? item.senderId : item.userId;
    return memberIds.has(named) ? [item] : [];
}

/** A page as it is once those outside `memberIds` have left. It is the same object if it names none of them. */
export function withoutFormerMembers(page: AnyFeedPage, memberIds: ReadonlySet<string>): AnyFeedPage {
    const items = page.items.flatMap((item) => ofMembers(item, memberIds));
    return page.items.every((item, index) => item === items[index]) ? page : { ...page, items };
}
