import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryContent } from '@/src/domain/contract/entries';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { numberText } from '@/src/modules/core/utils/formatting';

import { EntryPreview } from './EntryPreview';
import { type Listing, ListSheet } from './ListSheet';
import { importText } from '../utils/importText';

const GROUPS = [
    { group: 'fresh', icon: 'plus-circle', tone: 'accent', always: true },
    { group: 'completed', icon: 'pencil-square', tone: 'accent', always: true },
    { group: 'alreadyThere', icon: 'check-circle', tone: 'softInk', always: true },
    { group: 'skipped', icon: 'exclamation-circle', tone: 'danger', always: true },
    { group: 'shortened', icon: 'scissors', tone: 'danger', always: false },
    { group: 'pieces', icon: 'music', tone: 'accent', always: false },
] as const;

type Group = (typeof GROUPS)[number]['group'];

function listOf<Member>(members: readonly Member[], draw: (member: Member) => ReactElement): Listing {
    return { count: members.length, draw: (index) => <View key={index}>{draw(members[index])}</View> };
}

/** How many rows are new, completed, already there and left out. Each group opens as a list. */
export function Outcomes({ preview }: { preview: ImportPreview }): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const [open, setOpen] = useState<Group>();
    const { plan, titles, skipped, shortened } = preview;
    const entry = (content: EntryContent, caption?: string): ReactElement => (
        <EntryPreview entry={content} titleOf={plan.titleOf} caption={caption} />
    );
    const lists: Record<Group, Listing> = {
        fresh: listOf(plan.fresh, entry),
        completed: listOf(plan.completed, ({ before, after }) => (
            <>
                {entry(before, t('before'))}
                {entry(after, t('after'))}
            </>
        )),
        alreadyThere: listOf(plan.alreadyThere, entry),
        skipped: listOf(titles.concat(skipped), ({ row, reason }) => (
            <ListRow testID="skipped-row" title={t('rowNumber', { row })} detail={importText(reason)} />
        )),
        shortened: listOf(shortened, (row) => <ListRow title={t('rowNumber', { row })} />),
        pieces: listOf(plan.records.pieces, ({ title, folder }) => (
            <ListRow title={title} detail={folder ?? undefined} />
        )),
    };
    return (
        <>
            <RowGroup>
                {GROUPS.filter(({ group, always }) => always || lists[group].count > 0).map(({ group, icon, tone }) => {
                    const { count } = lists[group];
                    return (
                        <ListRow
                            key={group}
                            testID={`import-${group}`}
                            leading={<Glyph name={icon} size={18} tone={count > 0 ? tone : 'softInk'} />}
                            title={t(`groups.${group}.title`)}
                            value={numberText(count)}
                            trailing={<Glyph name="chevron-right" size={12} tone={count > 0 ? 'softInk' : 'surface'} />}
                            onPress={count > 0 ? () => setOpen(group) : undefined}
                        />
                    );
                })}
            </RowGroup>
            {open && (
                <ListSheet
                    title={t(`groups.${open}.title`)}
                    hint={t(`groups.${open}.hint`)}
                    {...lists[open]}
                    onClose={() => setOpen(undefined)}
                />
            )}
        </>
    );
}
