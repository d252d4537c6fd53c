import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import type { Exercise, Stroke } from '@/src/domain/catalogue';
import { strokeGroupsOf } from '@/src/domain/catalogue/pattern';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';

const MARKS = ['accent', 'grace', 'buzz'] as const;

function spoken({ hand, grace, accent, buzz }: Stroke): string {
    let stroke = i18next.t(`trainer.sticking.hands.${hand}`);
    if (grace) stroke = i18next.t(grace.length === 1 ? 'trainer.sticking.flam' : 'trainer.sticking.drag', { stroke });
    if (buzz) stroke = i18next.t('trainer.sticking.buzz', { stroke });
    return accent ? i18next.t('trainer.sticking.accented', { stroke }) : stroke;
}

function StrokeLetters({ hand, grace, accent, buzz }: Stroke): ReactElement {
    return (
        <View style={styles.stroke}>
            {/* In small capitals, since a lower-case L is only a bar. */}
            {grace !== '' && (
                <AppText variant="capitals" style={styles.small}>
                    {grace}
                </AppText>
            )}
            <View>
                {accent && (
                    <AppText variant="label" tone="accent" centered style={styles.accent}>
                        {'>'}
                    </AppText>
                )}
                <AppText variant="heading" role="none" tone={accent ? 'accent' : 'ink'}>
                    {hand}
                </AppText>
            </View>
            {buzz && (
                <AppText variant="detail" style={styles.small}>
                    z
                </AppText>
            )}
        </View>
    );
}

function BarLetters({ beats }: { beats: Stroke[][] }): ReactElement {
    return (
        <Line wrap style={styles.beats}>
            {beats.map((strokes, beat) => (
                <View key={beat} style={styles.beat}>
                    {strokes.map((stroke, index) => (
                        <StrokeLetters key={index} {...stroke} />
                    ))}
                </View>
            ))}
        </Line>
    );
}

/** The hands beat by beat, breaking between bars where it can, and a key to the marks that this exercise uses. */
export function Sticking({ exercise: { bars, strokeGroups } }: { exercise: Exercise }): ReactElement {
    const { t } = useTranslation();
    const strokes = strokeGroups.flat();
    const marks = MARKS.filter((mark) => strokes.some((stroke) => stroke[mark]));
    return (
        <>
            <View
                accessible
                role="img"
                aria-label={t('trainer.sticking.spoken', { strokes: strokes.map(spoken).join(', ') })}
            >
                <Line aria-hidden wrap style={styles.beats}>
                    {bars.map((bar, index) => (
                        <BarLetters key={index} beats={strokeGroupsOf([bar])} />
                    ))}
                </Line>
            </View>
            <AppText variant="caption" centered>
                {(['hands', ...marks] as const).map((mark) => t(`trainer.sticking.key.${mark}`)).join(' ')}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    beats: {
        maxWidth: '100%',
        alignItems: 'flex-end',
        justifyContent: 'center',
        columnGap: gap.snug,
        rowGap: gap.tiny,
    },
    beat: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    stroke: { flexDirection: 'row', alignItems: 'flex-end' },
    small: { lineHeight: 20, letterSpacing: 0, paddingHorizontal: 1 },
    accent: { marginBottom: -6 },
});
