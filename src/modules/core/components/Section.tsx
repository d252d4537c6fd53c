import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

import { Panel } from './Panel';
import { SectionLabel } from './RowGroup';

/** A card under a green capital label. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            <Panel>{children}</Panel>
        </View>
    );
}

const styles = StyleSheet.create({ section: { gap: gap.small } });
