import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveOwnMilestone, selectOwnMilestone } from '@/src/db/milestones/ownMilestones';
import { selectOwnMilestones } from '@/src/db/milestones/progress';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { MAX_OWN_MILESTONES, type OwnMilestone, ownMilestoneFormSchema } from '@/src/domain/contract/ownMilestones';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { FormField } from '@/src/modules/core/components/FormField';
import { Page, PageFrame } from '@/src/modules/core/components/Page';
import { PickerField } from '@/src/modules/core/components/PickerField';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { goBack } from '@/src/modules/core/utils/navigation';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { toastSaved } from '@/src/modules/core/utils/toasts';
import { DateField } from '@/src/modules/shared/calendar/DateField';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';
import { FormPage } from '@/src/modules/shared/remote/FormPage';
import { newId } from '@/src/platform/ids';

import { BadgeChoice } from '../components/BadgeChoice';
import { NoSuchMilestone } from '../components/NoSuchMilestone';

function ItemField({ value, onChange }: { value: string | null; onChange(id: string | null): void }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const [picking, setPicking] = useState(false);
    return (
        <>
            <PickerField
                label={t('milestones.own.piece')}
                value={value ? itemName(value) : t('milestones.own.noPiece')}
                icon="music"
                onPress={() => setPicking(true)}
            />
            {value && <ActionButton look="quiet" label={t('milestones.own.unlink')} onPress={() => onChange(null)} />}
            {picking && (
                <ExercisePicker
                    chosen={value ? [value] : []}
                    onChange={([id]) => onChange(id)}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}

function OwnMilestoneForm({ shown }: { shown?: OwnMilestone }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const [id] = useState(shown?.id ?? newId);
    const { title = '', date = today, badge = 'star', exerciseId = null } = shown ?? {};
    // After travel westward, a stored date can lie ahead of today.
    const schema = ownMilestoneFormSchema(date > today ? date : today);
    const form = useSchemaForm(schema, { title, date, badge, exerciseId }, async (values) => {
        await dispatch(saveOwnMilestone(id, values, shown));
        toastSaved();
    });
    const { control } = form;
    const dateField = useController({ control, name: 'date' });
    const badgeField = useController({ control, name: 'badge' }).field;
    const itemField = useController({ control, name: 'exerciseId' }).field;
    return (
        <FormPage
            worksOffline
            title={t(shown ? 'milestones.own.edit' : 'milestones.own.new')}
            form={form}
            submitLabel={t('common.save')}
            onSent={() => goBack('/milestones')}
        >
            <FormField
                control={control}
                name="title"
                label={t('milestones.own.title')}
                placeholder={t('milestones.own.example')}
                hint={t('milestones.own.privacy')}
            />
            <DateField
                label={t('milestones.own.date')}
                value={dateField.field.value}
                onChange={dateField.field.onChange}
                error={translateProblem(dateField.fieldState.error?.message)}
            />
            <BadgeChoice value={badgeField.value} onChange={badgeField.onChange} />
            <ItemField value={itemField.value} onChange={itemField.onChange} />
        </FormPage>
    );
}

/** Adds or edits an own milestone. A sync that lands while it is open leaves the form as it is. */
export default function OwnMilestoneScreen(): ReactElement {
    const { t } = useTranslation();
    const id = String(useLocalSearchParams().id);
    const [shown] = useState(useAccountState((state) => selectOwnMilestone(state, id)));
    const [isFull] = useState(useAccountState((state) => selectOwnMilestones(state).length >= MAX_OWN_MILESTONES));
    if (shown || (id === 'new' && !isFull)) return <OwnMilestoneForm shown={shown} />;
    return id === 'new' ? (
        <Page title={t('milestones.own.new')}>
            <EmptyBox icon="star" message={t('milestones.own.tooMany', { max: MAX_OWN_MILESTONES })} />
        </Page>
    ) : (
        <PageFrame title={t('milestones.own.edit')}>
            <NoSuchMilestone />
        </PageFrame>
    );
}
