import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, gap, radius } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Fill, Line } from './Line';
import { Tappable } from './Tappable';
import { RevealContext, useFieldReveal } from '../hooks/useFieldReveal';
import { usePalette } from '../hooks/usePalette';

interface SheetProps {
    title: string;
    onClose(): void;
    /** Hides it while it is still mounted. iOS calls this once the sheet has really gone. */
    onceHidden?(): void;
    /** Takes the full height, so that a list being searched does not jump about. */
    tall?: boolean;
    /** Stays under the title, such as a search box. */
    header?: ReactNode;
    footer?: ReactNode;
    children?: ReactNode;
}

/** A card over the bottom of the screen, for a question or a picker. It is open while it is mounted. */
export function Sheet({ title, onClose, onceHidden, tall, header, footer, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const { scrollRef, contentRef, scrollProps, reveal } = useFieldReveal();
    const look = {
        backgroundColor: palette.page,
        borderColor: palette.outline,
        marginTop: insets.top + gap.large,
        paddingBottom: insets.bottom,
    };
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            visible={!onceHidden}
            onDismiss={onceHidden}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
                <View style={[styles.sheet, tall && styles.tall, look]}>
                    <Line style={styles.title}>
                        <Fill>
                            <AppText variant="heading">{title}</AppText>
                        </Fill>
                        <GlyphButton icon="times" tone="softInk" label={t('common.close')} onPress={onClose} />
                    </Line>
                    {header && <View style={styles.section}>{header}</View>}
                    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
                        <View ref={contentRef} collapsable={false} style={[styles.section, styles.body]}>
                            <RevealContext value={reveal}>{children}</RevealContext>
                        </View>
                    </ScrollView>
                    {footer && <View style={styles.section}>{footer}</View>}
                </View>
                <Tappable role="none" aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, flexDirection: 'column-reverse' },
    outside: { flexGrow: 1, minHeight: 0 },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        alignSelf: 'center',
        borderTopLeftRadius: radius.panel,
        borderTopRightRadius: radius.panel,
        borderTopWidth: 1,
    },
    tall: { height: '100%' },
    title: { paddingTop: gap.small, paddingLeft: gap.medium, paddingRight: gap.tiny },
    section: { gap: gap.small, paddingHorizontal: gap.medium, paddingTop: gap.small, paddingBottom: gap.snug },
    body: { gap: gap.medium },
});
