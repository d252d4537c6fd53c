import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addPiece } from '@/src/db/pieces/editPieces';
import { selectRecentItemIds } from '@/src/db/pieces/itemIndex';
import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { itemWithTitle, titleProblem } from '@/src/domain/pieces/items';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { ChoiceRow, ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SearchField } from '@/src/modules/core/components/SearchField';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { usePainted } from '@/src/modules/core/hooks/usePainted';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { translateProblem } from '@/src/modules/core/utils/problems';

import { type PickerItem, type PickerSection, pickerSections, selectPickerItems } from './pickerSections';

const FIRST_PIECES = 6;
const MORE_PIECES = 50;
const SEARCH_LABELS = {
    all: 'items.picker.searchOrAdd',
    existing: 'items.picker.search',
    catalogue: 'common.searchExercises',
} as const;

interface SectionRowsProps {
    section: PickerSection;
    /** Canonical ids. */
    chosen: readonly string[];
    multiple?: boolean;
    onToggle(id: string): void;
}

type ItemRowProps = Pick<SectionRowsProps, 'multiple' | 'onToggle'> & { item: PickerItem; chosen: boolean };

function ItemRow({ item, multiple, chosen, onToggle }: ItemRowProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ChoiceRow
            title={item.title}
            value={item.archived ? t('items.archived') : item.folder}
            multiple={multiple}
            chosen={chosen}
            onPress={() => onToggle(item.id)}
        />
    );
}

/** Pieces are drawn a few at a time, so that a keystroke costs the same however many there are. */
function SectionRows({ section: { key, title, items }, chosen, multiple, onToggle }: SectionRowsProps): ReactElement {
    const { t } = useTranslation();
    const [reach, setReach] = useState(key === 'pieces' ? FIRST_PIECES : Infinity);
    const shown = items.length > reach + 1 ? items.slice(0, reach) : items;
    return (
        <RowGroup title={title}>
            {shown.map((item) => (
                <ItemRow
                    key={item.id}
                    item={item}
                    multiple={multiple}
                    chosen={chosen.includes(item.id)}
                    onToggle={onToggle}
                />
            ))}
            {shown !== items && (
                <ActionButton
                    look="quiet"
                    label={t('items.picker.more', { count: Math.min(MORE_PIECES, items.length - reach) })}
                    onPress={() => setReach(reach + MORE_PIECES)}
                />
            )}
        </RowGroup>
    );
}

interface ExercisePickerProps {
    chosen: readonly string[];
    /** With `multiple` the picker stays open, and a second tap unchooses. */
    multiple?: boolean;
    /** 'all' can also add a piece, 'existing' cannot, and 'catalogue' leaves pieces out. */
    scope?: 'all' | 'existing' | 'catalogue';
    title?: string;
    /** An item not to offer. */
    except?: string;
    onChange(ids: string[]): void;
    onClose(): void;
}

function useChoice({ chosen, multiple, onChange, onClose }: ExercisePickerProps): [string[], (id: string) => void] {
    const { canonicalId } = useAccountState(selectPieces);
    const chosenIds = chosen.map(canonicalId);
    function toggle(id: string): void {
        if (multiple && chosenIds.includes(id)) onChange(chosen.filter((other) => canonicalId(other) !== id));
        else onChange(multiple ? [...chosen, id] : [id]);
        if (!multiple) onClose();
    }
    return [chosenIds, toggle];
}

/** The user's pieces and the catalogue, recent ones first. A name that is not there is added with one tap. */
export function ExercisePicker(props: ExercisePickerProps): ReactElement {
    const { chosen, multiple, scope = 'all', except, onClose } = props;
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const pieces = useAccountState(selectPieces);
    const recent = useAccountState(selectRecentItemIds);
    const allItems = useAccountState(selectPickerItems);
    const [query, setQuery] = useState('');
    // What was chosen on opening, or by typing, stays at the top. Tapping a row never moves it.
    const [onTop, setOnTop] = useState(chosen);
    const [run] = useTask();
    const painted = usePainted();
    const [chosenIds, toggle] = useChoice(props);

    const items = allItems.filter(({ id, level }) => id !== except && (scope !== 'catalogue' || level));
    const title = query.trim();
    const namedId = itemWithTitle(pieces, title);
    const sections = pickerSections(items, [...onTop.map(pieces.canonicalId), ...recent], query, namedId);
    const isNew = scope === 'all' && title !== '' && namedId === undefined;
    const problem = isNew ? titleProblem(pieces, title) : undefined;
    const canOnlyAdd = isNew && !problem && sections.length === 0;
    // The catalogue's later levels are below the fold, so they follow the first paint.
    const drawn = painted ? sections : sections.filter(({ key }) => key !== 'intermediate' && key !== 'complex');

    function chooseTyped(id: string): void {
        setQuery((current) => (current === query ? '' : current));
        setOnTop([id, ...onTop]);
        if (!multiple || !chosenIds.includes(id)) toggle(id);
    }

    const add = async (): Promise<void> => chooseTyped(await dispatch(addPiece({ title })));

    /** Enter acts only where there is no doubt: "page 1" may be a new piece, or the start of "page 12". */
    function submit(): void {
        const matches = sections.flatMap((section) => section.items);
        const named = matches.find(({ id }) => id === namedId);
        if (named) chooseTyped(named.id);
        else if (canOnlyAdd) void run(add);
        else if (!isNew && matches.length === 1) chooseTyped(matches[0].id);
    }

    const finish = canOnlyAdd ? (
        <ActionButton label={t('items.picker.addAndFinish')} onPress={() => run(() => add().then(onClose))} />
    ) : (
        <ActionButton label={t('common.done')} onPress={onClose} />
    );
    const search = (
        <SearchField
            label={t(SEARCH_LABELS[scope])}
            hint={scope === 'all' && pieces.byId.size === 0 ? t('items.picker.firstPiece') : undefined}
            error={translateProblem(problem)}
            autoCapitalize={scope === 'all' ? 'sentences' : 'none'}
            value={query}
            onChange={setQuery}
            onSubmitEditing={submit}
        />
    );
    return (
        <Sheet
            tall
            title={props.title ?? t(scope === 'catalogue' ? 'common.exercises' : 'items.picker.title')}
            onClose={onClose}
            header={search}
            footer={multiple && finish}
        >
            {isNew && !problem && (
                <RowGroup>
                    <ListRow
                        leading={<Glyph name="plus-circle" size={22} tone="accent" />}
                        title={t('items.picker.add', { title })}
                        detail={t('items.picker.addDetail')}
                        trailing={null}
                        onPress={() => run(add)}
                    />
                </RowGroup>
            )}
            {drawn.map((section) => (
                <SectionRows
                    key={section.key}
                    section={section}
                    chosen={chosenIds}
                    multiple={multiple}
                    onToggle={toggle}
                />
            ))}
            {sections.length === 0 && !isNew && (
                <EmptyBox
                    icon="search"
                    message={t(scope === 'catalogue' ? 'common.noSuchExercise' : 'items.picker.nothing')}
                />
            )}
        </Sheet>
    );
}
