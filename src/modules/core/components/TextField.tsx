import { type ReactElement, type ReactNode, type Ref, use, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, type Text, TextInput, type TextInputProps, View } from 'react-native';

import { gap, radius, typeface } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Line } from './Line';
import { RevealContext, useErrorRef } from '../hooks/useFieldReveal';
import { usePalette } from '../hooks/usePalette';

export interface TextFieldProps extends TextInputProps {
    label: string;
    /** Keeps the label for screen readers only, as for a search box. */
    labelHidden?: boolean;
    /** At the right of the label, such as a counter. */
    aside?: ReactNode;
    icon?: GlyphName;
    /** Inside the box, at the right. */
    trailing?: ReactNode;
    hint?: string;
    error?: string;
    /** Marks a narrow field whose error is written under its whole row. */
    invalid?: boolean;
    ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
    const ref = useErrorRef<Text>(Boolean(message));
    useEffect(() => {
        // iOS has no live regions.
        if (message && Platform.OS === 'ios')
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, [message]);
    if (!message) return null;
    return (
        <AppText ref={ref} role="alert" aria-live="polite" variant="detail" tone="danger">
            {message}
        </AppText>
    );
}

export function TextField({
    label,
    labelHidden,
    aside,
    icon,
    trailing,
    hint,
    error,
    invalid = Boolean(error),
    onFocus,
    onBlur,
    style,
    ...input
}: TextFieldProps): ReactElement {
    const palette = usePalette();
    const reveal = use(RevealContext);
    const field = useRef<View>(null);
    const [focused, setFocused] = useState(false);
    const caption = !labelHidden && <AppText variant="label">{label}</AppText>;
    const borderColor = invalid ? palette.danger : focused ? palette.accent : palette.controlOutline;
    return (
        <View ref={field} collapsable={false} style={styles.field}>
            {aside ? (
                <Line spread wrap>
                    {caption}
                    {aside}
                </Line>
            ) : (
                caption
            )}
            <Line
                style={[
                    styles.box,
                    { borderColor, backgroundColor: palette.surface },
                    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
                ]}
            >
                {icon && <Glyph name={icon} />}
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    placeholderTextColor={palette.softInk}
                    onFocus={(event) => {
                        setFocused(true);
                        reveal.focus(field.current);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        reveal.focus(null);
                        onBlur?.(event);
                    }}
                    style={[
                        styles.input,
                        icon && styles.afterIcon,
                        input.multiline && styles.multiline,
                        { color: palette.ink },
                        style,
                    ]}
                    {...input}
                />
                {trailing}
            </Line>
            <FieldError message={error} />
            {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: { gap: 0, paddingLeft: gap.snug, borderRadius: radius.control, borderWidth: 1 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingVertical: gap.snug,
        paddingRight: gap.snug,
        fontFamily: typeface.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    afterIcon: { paddingLeft: gap.small },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
});
