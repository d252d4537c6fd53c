import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { type RosterMember, studentsOf } from '@/src/domain/groups/roster';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { AskFirst } from './AskFirst';
import { MemberRow } from './MembersView';

function RemoveStudent({ groupId, student }: { groupId: string; student: RosterMember }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const { userId, name } = student;
    const remove = (newCode: boolean): Promise<void> =>
        dispatch(changeServer(groupCalls.removeStudent(groupId, userId, newCode)));
    return (
        <AskFirst
            title={t('groups.admin.removeTitle', { name })}
            message={t('groups.admin.removeMessage')}
            answers={[
                { label: t('groups.admin.removeWithCode'), task: () => remove(true) },
                { label: t('groups.admin.removeOnly'), look: 'quietDanger', task: () => remove(false) },
            ]}
            doneMessage={t('groups.removed')}
        >
            {(control) => (
                <GlyphButton
                    icon="user-times"
                    tone="softInk"
                    label={t('groups.admin.removeStudent', { name })}
                    {...control}
                />
            )}
        </AskFirst>
    );
}

export function StudentsAdmin({ group }: { group: GroupDetail }): ReactElement {
    const { t } = useTranslation();
    const students = studentsOf(group.members);
    if (students.length === 0) return <EmptyBox icon="user-plus" message={t('groups.admin.noStudents')} />;
    return (
        <RowGroup title={t('groups.admin.students')}>
            {students.map((student) => (
                <MemberRow
                    key={student.userId}
                    member={student}
                    trailing={<RemoveStudent groupId={group.id} student={student} />}
                />
            ))}
        </RowGroup>
    );
}
