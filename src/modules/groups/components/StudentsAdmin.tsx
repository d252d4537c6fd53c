import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { changeServer } from '@/src/db/remote/serverData';
import { useAccountDispatch } from '@/src/db/store/hooks';
import { type GroupDetail, type Member, studentsOf } from '@/src/domain/contract/groups';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { AskFirst } from './AskFirst';
import { MemberRow } from './MembersView';

function RemoveStudent({ groupId, student }: { groupId: string; student: Member }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const name = student.firstName;
    const remove = (): Promise<void> => dispatch(changeServer(groupCalls.remove(groupId, 'members', student.userId)));
    // The code goes first, so that there is no moment at which the student could join again.
    const removeWithCode = (): Promise<void> => dispatch(changeServer(groupCalls.newCode(groupId))).then(remove);
    return (
        <AskFirst
            title={t('groups.admin.removeTitle', { name })}
            message={t('groups.admin.removeMessage')}
            answers={[
                { label: t('groups.admin.removeWithCode'), task: removeWithCode },
                { label: t('groups.admin.removeOnly'), look: 'quietDanger', task: remove },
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
    const students = studentsOf(group);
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
