import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { Panel } from './Panel';
import { usePalette } from '../hooks/usePalette';

export function SectionLabel({ children }: { children: string }): ReactElement {
    return (
        <AppText role="heading" variant="capitals" tone="accent" style={styles.aside}>
            {children}
        </AppText>
    );
}

interface RowGroupProps {
    title?: string;
    footnote?: string;
    children: ReactNode;
}

/** A card of rows under a green capital label. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
    const divider = { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: usePalette().outline };
    return (
        <View style={styles.group}>
            {title !== undefined && <SectionLabel>{title}</SectionLabel>}
            <Panel style={styles.rows}>
                {Children.toArray(children)
                    .filter(isValidElement)
                    .map((row, index) => (
                        <View key={row.key} style={index > 0 && divider}>
                            {row}
                        </View>
                    ))}
            </Panel>
            {footnote !== undefined && (
                <AppText variant="detail" style={styles.aside}>
                    {footnote}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: gap.small },
    rows: { padding: 0, gap: 0, overflow: 'hidden' },
    aside: { marginHorizontal: gap.tiny },
});
