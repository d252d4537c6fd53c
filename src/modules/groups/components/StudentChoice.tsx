import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupCalls } from '@/src/api/groupCalls';
import { studentsOf } from '@/src/domain/groups/roster';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { FieldError } from '@/src/modules/core/components/TextField';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { ServerData } from '@/src/modules/shared/remote/ServerData';

import { useGroupId } from '../hooks/useGroup';

interface StudentChoiceProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    /** Also offers the whole group, as null. */
    orEveryone?: boolean;
}

export function StudentChoice<Values extends FieldValues, Output>({
    control,
    name,
    label,
    orEveryone,
}: StudentChoiceProps<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const choice = (userId: string | null, text: string): ReactElement => (
        <Chip key={userId} label={text} chosen={field.value === userId} onPress={() => field.onChange(userId)} />
    );
    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            <FieldError message={translateProblem(fieldState.error?.message)} />
            <ServerData call={groupCalls.detail(useGroupId())}>
                {({ members }) =>
                    studentsOf(members).length === 0 ? (
                        <Banner icon="info-circle" message={t('groups.admin.noStudents')} />
                    ) : (
                        <Line wrap role="radiogroup" aria-label={label}>
                            {orEveryone && choice(null, t('groups.challenges.everyone'))}
                            {studentsOf(members).map((student) => choice(student.userId, student.name))}
                        </Line>
                    )
                }
            </ServerData>
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
