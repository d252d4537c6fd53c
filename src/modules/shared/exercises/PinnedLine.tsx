import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { gap, radius } from '@/src/constants/metrics';
import { setPin } from '@/src/db/pieces/editPieces';
import { selectPin } from '@/src/db/pieces/pieces';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { pinSchema } from '@/src/domain/contract/pieces';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FormField } from '@/src/modules/core/components/FormField';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill } from '@/src/modules/core/components/Line';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { EditSheet } from './EditSheet';
import { useItemName } from './useItemName';

const pinFormSchema = z.object({ text: z.string().trim().pipe(pinSchema.shape.text) });

function PinEditor({ id, current, onClose }: { id: string; current: string; onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const nameOf = useItemName();
    const [shown] = useState(current);
    const form = useSchemaForm(pinFormSchema, { text: shown }, async ({ text }) => {
        // A line that was left as it was shown must not overwrite one that a sync has brought since.
        if (text !== shown) await dispatch(setPin(id, text));
        onClose();
    });
    function remove(): void {
        form.setValue('text', '');
        void form.submit();
    }
    return (
        <EditSheet title={nameOf(id)} form={form} onClose={onClose}>
            <FormField
                control={form.control}
                name="text"
                label={t('items.pin.label')}
                placeholder={t('items.pin.placeholder')}
                hint={t('items.pin.hint')}
                multiline
                autoFocus
            />
            {shown !== '' && <ActionButton look="quietDanger" label={t('items.pin.remove')} onPress={remove} />}
        </EditSheet>
    );
}

/** An item's "next time" line, which a tap edits. Without one it draws nothing, unless it may `offerToAdd`. */
export function PinnedLine({ id, offerToAdd }: { id: string; offerToAdd?: boolean }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const nameOf = useItemName();
    const text = useAccountState((state) => selectPin(state, id));
    const [editing, setEditing] = useState(false);
    const edit = (): void => setEditing(true);
    return (
        <>
            {text !== '' && (
                <Tappable
                    aria-label={t('items.pin.labelled', { name: nameOf(id), text })}
                    accessibilityHint={t('items.pin.edit')}
                    onPress={edit}
                    style={[styles.line, { backgroundColor: palette.accentWash }]}
                >
                    <Glyph name="thumb-tack" tone="accent" />
                    <Fill>
                        <AppText variant="capitals" tone="accent">
                            {t('items.pin.label')}
                        </AppText>
                        <AppText>{text}</AppText>
                    </Fill>
                    <Glyph name="pencil" size={14} />
                </Tappable>
            )}
            {text === '' && offerToAdd && (
                <ActionButton look="quiet" icon="thumb-tack" label={t('items.pin.add')} onPress={edit} />
            )}
            {editing && <PinEditor id={id} current={text} onClose={() => setEditing(false)} />}
        </>
    );
}

/** Pins a line to an item that has none, from a row with no room for words. */
export function PinButton({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const nameOf = useItemName();
    const text = useAccountState((state) => selectPin(state, id));
    const [editing, setEditing] = useState(false);
    return (
        <>
            {text === '' && (
                <GlyphButton
                    icon="thumb-tack"
                    tone="softInk"
                    label={t('items.pin.addTo', { name: nameOf(id) })}
                    onPress={() => setEditing(true)}
                />
            )}
            {editing && <PinEditor id={id} current={text} onClose={() => setEditing(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.snug,
        paddingVertical: gap.small,
        paddingHorizontal: gap.snug,
        borderRadius: radius.control,
    },
});
