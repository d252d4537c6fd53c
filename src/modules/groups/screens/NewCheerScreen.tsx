import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { CHEER_PRESETS, newCheerSchema } from '@/src/domain/contract/groupFeeds';
import { ChoiceRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { AdditionPage } from '../components/Additions';
import { CHEER_ICONS } from '../components/FeedViews';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';

export default function NewCheerScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const form = useServerForm(
        newCheerSchema,
        { presetId: CHEER_PRESETS[0] },
        (cheer) => groupCalls.add(id, 'cheers', cheer),
        t('groups.cheers.done'),
    );
    const { value, onChange } = useController({ control: form.control, name: 'presetId' }).field;
    return (
        <AdditionPage leavesFreely kind="cheers" form={form}>
            <RowGroup footnote={t('groups.cheers.hint')}>
                {CHEER_PRESETS.map((preset) => (
                    <ChoiceRow
                        key={preset}
                        icon={CHEER_ICONS[preset]}
                        title={t(`groups.cheers.presets.${preset}`)}
                        chosen={preset === value}
                        onPress={() => onChange(preset)}
                    />
                ))}
            </RowGroup>
        </AdditionPage>
    );
}
