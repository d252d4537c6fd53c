import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { gap } from '@/src/constants/metrics';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { useToastClearance } from '@/src/modules/core/utils/toastClearance';
import { dismissToast, type ToastKind, type ToastOffer } from '@/src/modules/core/utils/toasts';

const TICK = { name: 'check-circle', tone: 'accent' } as const;
const MARKS = {
    saved: TICK,
    done: TICK,
    info: { name: 'info-circle', tone: 'softInk' },
    failed: { name: 'exclamation-circle', tone: 'danger' },
} as const;

function ToastCard({
    type,
    text1,
    isVisible,
    props: { offer },
}: ToastConfigParams<{ offer?: ToastOffer }>): ReactElement | null {
    const givesWay = useToastClearance() > 0 && type === 'saved';
    // The library only moves a hidden toast off the screen, where its button could still be reached.
    if (!isVisible) return null;
    const accept = (): void => {
        dismissToast();
        offer?.onPress();
    };
    return (
        <Panel style={[styles.card, !offer && styles.passive, givesWay && styles.unseen]}>
            <Line style={styles.line}>
                <Glyph size={20} {...MARKS[type as ToastKind]} />
                <Fill role="status" style={styles.message}>
                    <AppText variant="label">{text1}</AppText>
                </Fill>
                {offer && <ActionButton look="quiet" label={offer.label} onPress={accept} />}
            </Line>
        </Panel>
    );
}

const render = (params: ToastConfigParams<{ offer?: ToastOffer }>): ReactElement => <ToastCard {...params} />;
const renderers = { saved: render, done: render, info: render, failed: render };

export function ToastHost(): ReactElement {
    const { top } = useSafeAreaInsets();
    const clearance = useToastClearance();
    return (
        <View style={[StyleSheet.absoluteFill, styles.host, { top: clearance }]}>
            <Toast config={renderers} type="done" topOffset={top + gap.small} />
        </View>
    );
}

const styles = StyleSheet.create({
    host: { pointerEvents: 'box-none' },
    card: { maxWidth: 420, marginHorizontal: gap.medium, paddingVertical: 0, boxShadow: '0 6px 16px rgba(0,0,0,0.25)' },
    passive: { pointerEvents: 'none' },
    // Screen readers still have it.
    unseen: { opacity: 0 },
    line: { gap: gap.snug },
    message: { flexBasis: 'auto', paddingVertical: gap.snug },
});
