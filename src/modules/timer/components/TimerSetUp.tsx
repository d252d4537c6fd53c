import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { selectProfile } from '@/src/db/profile/profile';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { startTimer } from '@/src/db/timer/timer';
import { typedNumber } from '@/src/domain/contract/fields';
import { countdownField, MAX_COUNTDOWN_MINUTES } from '@/src/domain/timer/sessionTimer';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { FormField } from '@/src/modules/core/components/FormField';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { Segments } from '@/src/modules/core/components/Segments';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { askToNotify } from '@/src/modules/shared/alerts/useNotifierPermission';
import { alertsMayBeLate, openAlarmSetting } from '@/src/platform/exactAlarms';
import { newId } from '@/src/platform/ids';

import { TimerFace } from './TimerFace';

const MODES = ['stopwatch', 'countdown'] as const;
const typedLength = typedNumber(countdownField);
const schema = z.object({ minutes: typedLength });

export function TimerSetUp(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const { dailyGoalMin } = useAccountState(selectProfile);
    const [mode, setMode] = useState<(typeof MODES)[number]>('stopwatch');
    const countdown = mode === 'countdown';

    const start = (minutes?: number): Promise<void> => dispatch(startTimer(newId(), minutes)).catch(toastFailure);
    const firstLength = String(Math.min(dailyGoalMin, MAX_COUNTDOWN_MINUTES));
    const { control, submit } = useSchemaForm(schema, { minutes: firstLength }, async ({ minutes }) => {
        await start(minutes);
        // The first countdown is when the user can see what notifications are for.
        await askToNotify();
    });
    const typed = useWatch({ control, name: 'minutes' });
    const length = countdown ? (typedLength.safeParse(typed).data ?? 0) : 0;

    return (
        <Page
            title={t('timer.title')}
            footer={<ActionButton icon="play" label={t('timer.start')} onPress={countdown ? submit : () => start()} />}
        >
            <Segments
                options={MODES.map((value) => ({ value, label: t(`timer.modes.${value}`) }))}
                value={mode}
                onChange={(chosen) => setMode(chosen)}
            />
            {countdown && (
                <FormField
                    control={control}
                    name="minutes"
                    label={t('timer.length')}
                    aside={<AppText variant="detail">{t('timer.lengthHint', { max: MAX_COUNTDOWN_MINUTES })}</AppText>}
                    inputMode="numeric"
                    selectTextOnFocus
                    onSubmitEditing={submit}
                />
            )}
            {countdown && alertsMayBeLate() && (
                <Banner icon="bell-o" message={t('timer.onTime.message')}>
                    <ActionButton
                        look="quiet"
                        label={t('timer.onTime.open')}
                        onPress={() => openAlarmSetting().catch(toastFailure)}
                    />
                </Banner>
            )}
            <Panel>
                <TimerFace seconds={length * 60} share={length > 0 ? 1 : 0} />
                <AppText variant="detail" centered>
                    {t(`timer.hints.${mode}`)}
                </AppText>
            </Panel>
        </Page>
    );
}
