import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupCalls } from '@/src/api/groupCalls';
import { gap } from '@/src/constants/metrics';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { CHALLENGE_STATUSES, lastChallengeDate } from '@/src/domain/challenges/progress';
import type { Assignment, StudentLine } from '@/src/domain/contract/assignments';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { studentsOf } from '@/src/domain/groups/roster';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';
import {
    challengeSubject,
    challengeTitle,
    daysMetText,
    startText,
} from '@/src/modules/shared/challenges/challengeWording';

import { AskFirst } from './AskFirst';
import { useAssignedChallenge } from '../hooks/useAssignedChallenge';

// A longer list is folded away unless its challenge is running.
const ALWAYS_LISTED = 5;
const FIRST_PAINT_ROWS = 10;

interface AssignmentProps {
    assignment: Assignment;
    group: GroupDetail;
}

function Terms({ assignment, startDate }: { assignment: Assignment; startDate: string }): ReactElement {
    const today = useAccountState(selectToday);
    return (
        <View>
            <AppText variant="heading">{challengeTitle(assignment)}</AppText>
            <AppText variant="detail">{`${challengeSubject(assignment)} · ${startText(startDate, today)}`}</AppText>
        </View>
    );
}

/** Leads with the days that were done, so that six of seven never looks like none. */
function Progress({ name, line, days }: { name: string; line: StudentLine; days: number }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const { status, daysMet, daysMissed, startDate } = line;
    const coming = status === 'active' && daysMet === 0 && startDate > today;
    const state = coming ? startText(startDate, today) : t(`groups.challenges.state.${status}`, { count: daysMissed });
    return (
        <View testID="progress" style={styles.student}>
            <Line spread wrap style={styles.figures}>
                <AppText variant="label" style={styles.name}>
                    {name}
                </AppText>
                <AppText variant="detail" tone={status === 'completed' ? 'accent' : undefined}>
                    {coming ? state : `${daysMetText(daysMet, days)} · ${state}`}
                </AppText>
            </Line>
            <ProgressBar share={daysMet / days} label={name} />
        </View>
    );
}

/** How each student is doing, in the order of every list of members. */
export function TeacherAssignment({ assignment, group }: AssignmentProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const [chosen, setListed] = useState<boolean>();
    const { id, students, days, startDate } = assignment;
    const long = students.length > ALWAYS_LISTED;
    const listed = chosen ?? (!long || (startDate <= today && today <= lastChallengeDate(assignment)));
    const lines = new Map(students.map((line) => [line.userId, line]));
    const roster = studentsOf(group.members).flatMap(({ userId, name }) => {
        const line = lines.get(userId);
        return line ? { name, line } : [];
    });
    const drawn = useFirstItems(roster, FIRST_PAINT_ROWS);
    const tally = CHALLENGE_STATUSES.flatMap((status) => {
        const count = students.filter((line) => line.status === status).length;
        return count > 0 ? t(`groups.challenges.tally.${status}`, { count }) : [];
    });
    const withdraw = (): Promise<void> => dispatch(changeServer(groupCalls.remove(group.id, 'challenges', id)));

    return (
        <Panel testID="assignment">
            <Terms assignment={assignment} startDate={startDate} />
            {long && startDate <= today && <AppText variant="label">{tally.join(' · ')}</AppText>}
            {listed &&
                drawn.map(({ name, line }) => <Progress key={line.userId} name={name} line={line} days={days} />)}
            <Line wrap style={styles.actions}>
                {long && (
                    <ActionButton
                        look="quiet"
                        label={t(listed ? 'groups.challenges.hideStudents' : 'groups.challenges.showStudents', {
                            count: students.length,
                        })}
                        onPress={() => setListed(!listed)}
                    />
                )}
                <AskFirst
                    title={t('groups.challenges.withdrawTitle', { terms: challengeTitle(assignment) })}
                    message={t('groups.challenges.withdrawMessage')}
                    answers={[{ label: t('groups.challenges.withdrawConfirm'), task: withdraw }]}
                    doneMessage={t('groups.challenges.withdrawn')}
                >
                    {(control) => <ActionButton look="quiet" label={t('groups.challenges.withdraw')} {...control} />}
                </AskFirst>
            </Line>
        </Panel>
    );
}

/** The student's own line, from their device once it has the challenge, as their log may be ahead of the server. */
export function StudentAssignment({ assignment, group }: AssignmentProps): ReactElement {
    const { t } = useTranslation();
    const [line] = assignment.students;
    const own = { ...line, ...useAssignedChallenge(line.challengeId).challenge };
    const params = { id: group.id, challenge: line.challengeId };
    return (
        <Panel testID="assignment">
            <Terms assignment={assignment} startDate={own.startDate} />
            <Progress name={t('groups.challenges.you')} line={own} days={assignment.days} />
            <ActionButton
                look="quiet"
                label={t('groups.challenges.mine')}
                onPress={() => router.navigate({ pathname: '/groups/[id]/check-off', params })}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    student: { gap: gap.tiny },
    figures: { rowGap: 0 },
    name: { flexShrink: 1, minWidth: 0 },
    actions: { justifyContent: 'center' },
});
