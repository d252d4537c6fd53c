import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NOTATION } from '@/assets/notation';
import type { Exercise } from '@/src/domain/catalogue';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Sticking } from './Sticking';

export const NotationPanel = memo(function NotationPanel({ exercise }: { exercise: Exercise }): ReactElement {
    const { t } = useTranslation();
    const { id, beatNote, timeSignature } = exercise;
    const { source, aspectRatio } = NOTATION[id];
    return (
        <Panel>
            <Image
                accessible
                accessibilityLabel={t('trainer.notation', { name: exerciseName(id) })}
                source={source}
                tintColor={usePalette().ink}
                contentFit="contain"
                style={[styles.image, { aspectRatio }]}
            />
            {beatNote !== 'quarter' && (
                <AppText variant="label" centered>
                    {t(`trainer.clicks.${beatNote}`, { signature: timeSignature })}
                </AppText>
            )}
            <Sticking exercise={exercise} />
        </Panel>
    );
});

const styles = StyleSheet.create({ image: { width: '100%', maxWidth: 480, alignSelf: 'center' } });
