import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NOTATION } from '@/assets/notation';
import type { Exercise } from '@/src/domain/catalogue';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Sticking } from './Sticking';

/** The header, the sticking, the metronome and the tabs. On a short screen, the notation gives way to them. */
const ROOM_FOR_THE_REST = 460;
const LOWEST_NOTATION = 100;

export const NotationPanel = memo(function NotationPanel({ exercise }: { exercise: Exercise }): ReactElement {
    const { t } = useTranslation();
    const { id, beatNote, timeSignature } = exercise;
    const { source, aspectRatio } = NOTATION[id];
    const maxHeight = Math.max(LOWEST_NOTATION, useWindowDimensions().height - ROOM_FOR_THE_REST);
    return (
        <Panel>
            <Image
                accessible
                accessibilityLabel={t('trainer.notation', { name: exerciseName(id) })}
                source={source}
                tintColor={usePalette().ink}
                contentFit="contain"
                style={[styles.image, { aspectRatio, maxHeight }]}
            />
            <Sticking exercise={exercise} />
            {beatNote !== 'quarter' && (
                <AppText variant="label" centered>
                    {t(`trainer.clicks.${beatNote}`, { signature: timeSignature })}
                </AppText>
            )}
        </Panel>
    );
});

const styles = StyleSheet.create({ image: { width: '100%', maxWidth: 480, alignSelf: 'center' } });
