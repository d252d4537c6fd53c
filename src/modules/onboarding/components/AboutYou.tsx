import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useAccountState, useDevice } from '@/src/db/store/hooks';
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
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { deviceTimeZone } from '@/src/platform/locale';

const schema = z.object({
    firstName: firstNameField,
    birthYear: typedNumber(birthYearField),
    dailyGoalMin: typedNumber(goalField),
});

export type Basics = z.output<typeof schema>;

/** Asks for the name, birth year and goal, and has the age confirmed. */
export function AboutYou({ busy, onConfirmed }: { busy: boolean; onConfirmed(basics: Basics): void }): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const today = useAccountState(selectToday);
    const [unconfirmed, setUnconfirmed] = useState<Basics>();
    const { control, submit } = useSchemaForm(
        schema,
        { firstName: '', birthYear: '', dailyGoalMin: String(DEFAULT_GOAL_MINUTES) },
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
                <ActionButton
                    look="quiet"
                    label={t('onboarding.signOut')}
                    onPress={() => device.setPresence('leaving').catch(toastFailure)}
                />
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
