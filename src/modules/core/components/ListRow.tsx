import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Fill } from './Line';
import { Tappable, type TappableProps } from './Tappable';

export interface ListRowProps extends Omit<TappableProps, 'children' | 'style'> {
    title: string;
    detail?: string;
    /** A short value at the right. */
    value?: string;
    icon?: GlyphName;
    danger?: boolean;
    /** Drawn in place of the icon. */
    leading?: ReactNode;
    /** Drawn in place of the chevron that a row with `onPress` gets. */
    trailing?: ReactNode;
}

export function ListRow({
    title,
    detail,
    value,
    icon,
    danger,
    leading,
    trailing,
    ...props
}: ListRowProps): ReactElement {
    const content = (
        <>
            {leading}
            {icon && (
                <View style={styles.icon}>
                    <Glyph name={icon} size={18} tone={danger ? 'danger' : 'softInk'} />
                </View>
            )}
            <Fill>
                <AppText variant="strong" tone={danger ? 'danger' : 'ink'}>
                    {title}
                </AppText>
                {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
            </Fill>
            {value !== undefined && (
                <AppText tone="softInk" numberOfLines={1} style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing === undefined ? props.onPress && <Glyph name="chevron-right" size={12} /> : trailing}
        </>
    );
    return props.onPress ? (
        <Tappable style={styles.row} {...props}>
            {content}
        </Tappable>
    ) : (
        <View style={styles.row} testID={props.testID}>
            {content}
        </View>
    );
}

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
    chosen: boolean;
    /** Whether several rows can be chosen at once. */
    multiple?: boolean;
}

export function ChoiceRow({ chosen, multiple, ...props }: ChoiceRowProps): ReactElement {
    const mark = chosen ? <Glyph name="check" size={18} tone="accent" /> : null;
    return <ListRow role={multiple ? 'checkbox' : 'radio'} aria-checked={chosen} trailing={mark} {...props} />;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.snug,
        minHeight: 56,
        paddingVertical: gap.snug,
        paddingHorizontal: gap.medium,
    },
    icon: { width: 24, alignItems: 'center' },
    value: { maxWidth: '40%' },
});
