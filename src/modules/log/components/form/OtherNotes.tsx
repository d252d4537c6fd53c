import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectEntry } from '@/src/db/log/entries';
import { useAccountState } from '@/src/db/store/hooks';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';

import type { EntryFormState } from '../../hooks/useEntryForm';

/** The texts that lost a conflict. Nothing changes for good until the form is saved. */
export function OtherNotes({ form: { control, setValue, getValues } }: { form: EntryFormState }): ReactElement {
    const { t } = useTranslation();
    const [id, dismissed] = useWatch({ control, name: ['id', 'dismissedNotes'] });
    const texts = useAccountState((state) => selectEntry(state, id)?.otherNotes) ?? [];

    function settle(text: string, note: string): void {
        setValue('note', note, { shouldValidate: true });
        setValue('dismissedNotes', [...dismissed, text]);
    }

    return (
        <>
            {texts
                .filter((text) => !dismissed.includes(text))
                .map((text) => (
                    <Panel key={text} edged>
                        <AppText variant="label">{t('log.form.otherNote.title')}</AppText>
                        <AppText selectable>{text}</AppText>
                        <Line wrap>
                            <Chip label={t('log.form.otherNote.use')} onPress={() => settle(text, text)} />
                            <Chip
                                label={t('log.form.otherNote.add')}
                                onPress={() => settle(text, `${getValues('note')}\n${text}`.trim())}
                            />
                            <Chip
                                label={t('log.form.otherNote.dismiss')}
                                onPress={() => settle(text, getValues('note'))}
                            />
                        </Line>
                    </Panel>
                ))}
        </>
    );
}
