import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyBox } from './EmptyBox';
import type { GlyphName } from './Glyph';
import { pageColumn } from './Page';
import { usePalette } from '../hooks/usePalette';

interface InterruptionProps {
    icon: GlyphName;
    message: string;
    hint: string;
    children?: ReactNode;
}

/** Fills the screen when the app itself cannot be shown. It needs no navigator. */
export function Interruption(props: InterruptionProps): ReactElement {
    return (
        <ScrollView
            role="main"
            style={{ backgroundColor: usePalette().page }}
            contentContainerStyle={[pageColumn, styles.centered]}
        >
            <EmptyBox {...props} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
