import { groupCalls } from '@/src/api/groupCalls';
import { selectReply } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import { rosterOf } from '@/src/domain/groups/roster';

import { useGroupId } from './useGroup';

/** Names a member as the group's lists do. `firstName` serves for one who is not among the members held. */
export function useMemberName(): (userId: string, firstName: string) => string {
    const id = useGroupId();
    const members = useAccountState((state) => selectReply(state, groupCalls.detail(id))?.members);
    const names = new Map(rosterOf(members ?? []).map(({ userId, name }) => [userId, name]));
    return (userId, firstName) => names.get(userId) ?? firstName;
}
