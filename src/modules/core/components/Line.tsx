import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gap } from '@/src/constants/metrics';

interface LineProps extends ViewProps {
    /** Pushes the first and last child to the edges. */
    spread?: boolean;
    wrap?: boolean;
}

/** Children side by side. */
export function Line({ spread, wrap, style, ...props }: LineProps): ReactElement {
    return <View style={[styles.line, spread && styles.spread, wrap && styles.wrap, style]} {...props} />;
}

/** The child of a Line that takes the room left over. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
    return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: gap.small },
    spread: { justifyContent: 'space-between' },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1, minWidth: 0 },
});
