import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
    Easing,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { radius } from '@/src/constants/metrics';
import type { Feat } from '@/src/domain/milestones/celebrations';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';
import { METALS } from '@/src/modules/shared/badges/metals';

import { type Choreography, CHOREOGRAPHIES, FANFARES, type Pose } from '../utils/choreography';

const SIZE = 76;
const DISC = 52;
const PLAY_MS = 2000;
const GOLDEN_RATIO = 0.618;

const { bronze, gold, emerald, sapphire, ruby, amethyst } = METALS;
const COLOURS = {
    ripple: [emerald.mid],
    ember: [gold.mid, bronze.mid],
    confetti: [gold.mid, emerald.mid, sapphire.mid, ruby.mid, amethyst.mid],
    beam: [gold.mid, emerald.mid],
};

interface MoverProps {
    time: SharedValue<number>;
    move: Choreography['flight'];
    place?: number;
    luck?: number;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

function Mover({ time, move, place = 0, luck = 0, style, children }: MoverProps): ReactElement {
    const motion = useAnimatedStyle(() => {
        const { x = 0, y = 0, turn = 0, scale = 1, width = 1, opacity = 1 }: Pose = move(time.get(), place, luck);
        return {
            opacity,
            transform: [{ translateX: x }, { translateY: y }, { rotate: `${turn}deg` }, { scale }, { scaleX: width }],
        };
    });
    return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

/** A feat that earns no badge gets a plain coin. */
const COINS = {
    goal: 'goalDays',
    streak: 'streak',
    challenge: 'practiceDays',
    best: 'pieceTempo',
    mastered: 'tempoUnlocked',
} as const;

/** The picture of a feat, moving in the way of its fanfare. With reduced motion, time jumps to its end. */
export function Emblem({ feat }: { feat: Feat }): ReactElement {
    const time = useSharedValue(0);
    useEffect(() => time.set(withTiming(1, { duration: PLAY_MS, easing: Easing.linear })), [time]);
    const { emblem, particle, flight } = CHOREOGRAPHIES[FANFARES[feat.kind]];
    const colours = COLOURS[particle.shape];
    const paint = particle.shape === 'ripple' ? 'borderColor' : 'backgroundColor';

    return (
        <View aria-hidden testID={`animation-${feat.kind}`} style={styles.stage}>
            {Array.from({ length: particle.count }, (_, index) => (
                <Mover
                    key={index}
                    time={time}
                    move={flight}
                    place={index / particle.count}
                    luck={(index * GOLDEN_RATIO) % 1}
                    style={[styles.particle, styles[particle.shape], { [paint]: colours[index % colours.length] }]}
                />
            ))}
            <Mover time={time} move={emblem}>
                <BadgeArt badge={'milestone' in feat ? feat.milestone : { coin: COINS[feat.kind] }} size={SIZE} />
            </Mover>
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    particle: { position: 'absolute', pointerEvents: 'none', borderRadius: radius.round },
    ripple: { width: DISC, height: DISC, borderWidth: 2 },
    ember: { width: 7, height: 7 },
    confetti: { width: 7, height: 12, borderRadius: 2 },
    beam: { width: 4, height: 24 },
});
