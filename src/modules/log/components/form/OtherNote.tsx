import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@/src/domain/contract/entries';
import { joinNotes } from '@/src/domain/log/entryDraft';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';

import type { FieldProps } from '../../hooks/useEntryForm';

/** Another version of the note. It stays with the entry until it is settled here and the form is saved. */
export function OtherNote({ text, note, change }: FieldProps & { text: string; note: string }): ReactElement {
    const { t } = useTranslation();
    const [keptApart, setKeptApart] = useState(false);
    const joined = joinNotes(note, text);
    const settle = (settled: string): void => change({ note: settled, dismissedNote: text });
    return (
        <Panel edged testID="other-note">
            <AppText variant="label">{t('log.form.otherNote.title')}</AppText>
            <AppText selectable>{text}</AppText>
            {keptApart && joined === undefined && (
                <Banner
                    icon="clone"
                    tone="good"
                    message={t('log.form.otherNote.keptApart', { max: MAX_NOTE_LENGTH })}
                />
            )}
            <Line wrap>
                <Chip label={t('log.form.otherNote.use')} onPress={() => settle(text)} />
                <Chip
                    label={t('log.form.otherNote.add')}
                    onPress={() => (joined === undefined ? setKeptApart(true) : settle(joined))}
                />
                <Chip label={t('log.form.otherNote.dismiss')} onPress={() => settle(note)} />
            </Line>
        </Panel>
    );
}
