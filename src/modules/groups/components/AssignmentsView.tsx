import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { studentsOf } from '@/src/domain/groups/roster';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { useOffline } from '@/src/modules/shared/remote/ServerData';

import { AddAction } from './Additions';
import { StudentAssignment, TeacherAssignment } from './AssignmentCard';
import { Feed } from './Feed';

function LateJoiners({ group }: { group: GroupDetail }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const offline = useOffline();
    const [run, busy] = useTask();
    const late = studentsOf(group.members).filter(({ userId }) => group.lateJoinerIds?.includes(userId));
    if (late.length === 0) return null;

    async function add(): Promise<void> {
        await dispatch(changeServer(groupCalls.addLateJoiners(group.id)));
        toastDone(t('groups.challenges.late.done'));
    }

    return (
        <Panel edged testID="late-joiners">
            <AppText>{t('groups.challenges.late.message', { names: late.map(({ name }) => name).join(', ') })}</AppText>
            <ActionButton
                look="outline"
                icon="user-plus"
                label={t('groups.challenges.late.action')}
                busy={busy}
                disabled={offline}
                onPress={() => run(add)}
            />
        </Panel>
    );
}

/** The teacher sees how each student is doing. A student sees only their own line. */
export function AssignmentsView({ group }: { group: GroupDetail }): ReactElement {
    const teaches = group.role === 'teacher';
    const AssignmentForRole = teaches ? TeacherAssignment : StudentAssignment;
    return (
        <>
            {teaches && <AddAction kind="challenges" />}
            <LateJoiners group={group} />
            <Feed name="challenges">
                {(items) => items.map((item) => <AssignmentForRole key={item.id} assignment={item} group={group} />)}
            </Feed>
        </>
    );
}
