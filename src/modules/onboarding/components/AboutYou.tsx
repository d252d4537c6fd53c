import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { typedNumber } from '@/src/domain/contract/fields';
import { ageOn, birthYearField, DEFAULT_GOAL_MINUTES, firstNameField, goalField } from '@/src/domain/profile/profile';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FormField } from '@/src/modules/core/components/FormField';
import { Line } from '@/src/modules/core/components/Line';
import { Page } from '@/src/modules/core/components/Page';
import { Question } from '@/src/modules/core/components/Question';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { SignOut } from '@/src/modules/shared/session/SignOut';
import { deviceTimeZone } from '@/src/platform/locale';

const schema = z.object({
    firstName: firstNameField,
    birthYear: typedNumber(birthYearField),
    dailyGoalMin: typedNumber(goalField),
});

export type Basics = z.output<typeof schema>;

interface AboutYouProps {
    /** The answers to start from, after coming back. */
    earlier?: Basics;
    busy: boolean;
    onConfirmed(basics: Basics): void;
}

/** Asks for the name, birth year and goal, and has the age confirmed. */
export function AboutYou({ earlier, busy, onConfirmed }: AboutYouProps): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const [unconfirmed, setUnconfirmed] = useState<Basics>();
    const { control, submit } = useSchemaForm(
        schema,
        {
            firstName: earlier?.firstName ?? '',
            birthYear: String(earlier?.birthYear ?? ''),
            dailyGoalMin: String(earlier?.dailyGoalMin ?? DEFAULT_GOAL_MINUTES),
        },
        async (basics) => setUnconfirmed(basics),
    );

    return (
        <Page
            title={t('onboarding.title')}
            footer={<ActionButton label={t('common.continue')} busy={busy} onPress={submit} />}
        >
            <AppText variant="heading">{t('onboarding.intro')}</AppText>
            <FormField
                control={control}
                name="firstName"
                label={t('common.firstName')}
                hint={t('onboarding.nameHint')}
                autoComplete="given-name"
            />
            <FormField
                control={control}
                name="birthYear"
                label={t('onboarding.birthYear')}
                hint={t('onboarding.birthYearHint')}
                inputMode="numeric"
            />
            <FormField
                control={control}
                name="dailyGoalMin"
                label={t('common.dailyGoal')}
                hint={t('onboarding.goalHint')}
                inputMode="numeric"
            />
            <AppText variant="detail">{t('onboarding.timeZone', { zone: deviceTimeZone() })}</AppText>
            <Line spread wrap>
                <SignOut>{(control) => <ActionButton look="quiet" {...control} />}</SignOut>
                <ActionButton
                    look="quietDanger"
                    label={t('onboarding.deleteAccount')}
                    onPress={() => router.push('/delete-account')}
                />
            </Line>
            {unconfirmed && (
                <Question
                    title={t('onboarding.age.title', { age: ageOn(today, unconfirmed.birthYear) })}
                    message={t('onboarding.age.message', { year: unconfirmed.birthYear })}
                    answers={[{ label: t('onboarding.age.yes'), onPress: () => onConfirmed(unconfirmed) }]}
                    onClose={() => setUnconfirmed(undefined)}
                />
            )}
        </Page>
    );
}
