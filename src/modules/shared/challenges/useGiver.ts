import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { selectReply } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import type { Challenge } from '@/src/domain/contract/challenges';

/** Who set a challenge, as "From Tess" and the group's name. Both are undefined for the user's own. */
export function useGiver({ groupId }: Challenge): { from?: string; groupName?: string } {
    const { t } = useTranslation();
    const group = useAccountState((state) =>
        groupId ? selectReply(state, groupCalls.list())?.groups.find(({ id }) => id === groupId) : undefined,
    );
    if (!groupId) return {};
    const name = group?.teacherName;
    return { from: name ? t('challenges.from', { name }) : t('challenges.fromTeacher'), groupName: group?.name };
}
