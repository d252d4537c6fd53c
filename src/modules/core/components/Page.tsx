import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, gap } from '@/src/constants/metrics';

import { PageHeader } from './PageHeader';
import type { PageHeaderProps } from './PageHeader.types';
import { RevealContext, useFieldReveal } from '../hooks/useFieldReveal';
import { usePalette } from '../hooks/usePalette';

interface FrameProps extends PageHeaderProps {
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A screen that brings its own list. It keeps clear of the keyboard and the device's edges. */
export function PageFrame({ title, headerRight, footer, children }: FrameProps): ReactElement {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const headerHeight = use(HeaderHeightContext) ?? 0;
    const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
    const edges = { paddingTop: title ? 0 : insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom };
    return (
        <View role="main" style={[styles.fill, edges, { backgroundColor: palette.page }]}>
            <PageHeader title={title} headerRight={headerRight} />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={title ? headerHeight : 0}
                style={styles.fill}
            >
                <View style={styles.fill}>{children}</View>
                {footer && (
                    <View style={[styles.footer, { borderTopColor: palette.outline }]}>
                        <View style={[pageColumn, styles.footerColumn]}>{footer}</View>
                    </View>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}

/** The pull-to-refresh control for a scroll view or list. */
export function usePullToRefresh(
    onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControl['props']> | undefined {
    const { fill } = usePalette();
    const [refreshing, setRefreshing] = useState(false);
    if (!onRefresh) return undefined;
    const refresh = (): void => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
    };
    return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={fill} colors={[fill]} />;
}

interface ScrollBodyProps {
    onRefresh?(): Promise<unknown>;
    /** Extra room at the end, for a floating button. */
    clearance?: number;
    children: ReactNode;
}

/** A scrolling column of cards. */
export function ScrollBody({ onRefresh, clearance = gap.large, children }: ScrollBodyProps): ReactElement {
    const { scrollRef, contentRef, scrollProps, reveal } = useFieldReveal();
    const refreshControl = usePullToRefresh(onRefresh);
    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            {...scrollProps}
        >
            <View ref={contentRef} collapsable={false} style={[pageColumn, { paddingBottom: clearance }]}>
                <RevealContext value={reveal}>{children}</RevealContext>
            </View>
        </ScrollView>
    );
}

/** The usual screen: a header over a scrolling column. */
export function Page({ onRefresh, children, ...frame }: FrameProps & Pick<ScrollBodyProps, 'onRefresh'>): ReactElement {
    return (
        <PageFrame {...frame}>
            <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
        </PageFrame>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', gap: gap.medium, padding: gap.medium },
    footer: { borderTopWidth: StyleSheet.hairlineWidth },
    footerColumn: { gap: gap.small, paddingVertical: gap.snug },
});

/** The width, padding and spacing of a page's content, for a list's `contentContainerStyle`. */
export const pageColumn = styles.column;
