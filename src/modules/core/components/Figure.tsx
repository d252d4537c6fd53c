import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface FigureProps {
    label: string;
    value: string | number;
    unit?: string;
    testID?: string;
}

/** A big figure under a small capital label. Several share a Line. Let it wrap, so that large text splits no number. */
export function Figure({ label, value, unit, testID }: FigureProps): ReactElement {
    return (
        <View accessible style={styles.figure}>
            <AppText variant="capitals" centered>
                {label}
            </AppText>
            <AppText variant="figure" centered testID={testID}>
                {value}
            </AppText>
            {unit !== undefined && (
                <AppText variant="caption" centered>
                    {unit}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1, flexShrink: 1, minWidth: '28%', alignSelf: 'stretch', justifyContent: 'flex-end' },
});
