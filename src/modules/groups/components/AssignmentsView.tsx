import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { Assignment } from '@/src/domain/contract/assignments';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { dateText } from '@/src/modules/core/utils/formatting';
import { challengeSubject, challengeTitle, daysMetText } from '@/src/modules/shared/challenges/challengeWording';
import { localDate } from '@/src/utils/localDate';

import { AddAction } from './Additions';
import { Feed } from './Feed';

function AssignmentCard({ assignment, teaches }: { assignment: Assignment; teaches: boolean }): ReactElement {
    const { t } = useTranslation();
    const { students, days, at } = assignment;
    const started = t('challenges.started', { date: dateText(localDate(at)) });
    return (
        <Panel testID="assignment">
            <View>
                <AppText variant="heading">{challengeTitle(assignment)}</AppText>
                <AppText variant="detail">{`${challengeSubject(assignment)} · ${started}`}</AppText>
            </View>
            {students.map(({ userId, firstName, status, daysMet }) => (
                <View key={userId} style={styles.student}>
                    <Line>
                        <Fill>
                            <AppText variant="label">{firstName}</AppText>
                        </Fill>
                        <AppText variant="detail" tone={status === 'failed' ? 'danger' : undefined}>
                            {`${t(`challenges.status.${status}`)} · ${daysMetText(daysMet, days)}`}
                        </AppText>
                    </Line>
                    <ProgressBar share={daysMet / days} label={firstName} />
                </View>
            ))}
            {!teaches && (
                <ActionButton
                    look="quiet"
                    label={t('groups.challenges.mine')}
                    onPress={() =>
                        router.navigate(
                            { pathname: '/challenges', params: { list: students[0].status } },
                            { withAnchor: true },
                        )
                    }
                />
            )}
        </Panel>
    );
}

/** The teacher sees how each student is doing. A student sees only their own line. */
export function AssignmentsView({ group }: { group: GroupDetail }): ReactElement {
    const teaches = group.role === 'teacher';
    return (
        <>
            {teaches && <AddAction kind="challenges" />}
            <Feed name="challenges">
                {(items) => items.map((item) => <AssignmentCard key={item.id} assignment={item} teaches={teaches} />)}
            </Feed>
        </>
    );
}

const styles = StyleSheet.create({ student: { gap: gap.tiny } });
