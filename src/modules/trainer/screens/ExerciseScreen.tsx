import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLadders } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { ladderOf } from '@/src/db/trainer/trainerRun';
import { type Exercise, findExercise } from '@/src/domain/catalogue';
import NotFoundScreen from '@/src/modules/core/components/NotFoundScreen';
import { Page } from '@/src/modules/core/components/Page';
import { Segments } from '@/src/modules/core/components/Segments';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Ladder } from '../components/Ladder';
import { MetronomeBar } from '../components/MetronomeBar';
import { NotationPanel } from '../components/NotationPanel';
import { ProgressView } from '../components/ProgressView';
import { RatingSheet } from '../components/RatingSheet';
import { useRun } from '../hooks/useRun';

const VIEWS = ['exercise', 'progress'] as const;

function ExercisePage({ exercise }: { exercise: Exercise }): ReactElement {
    const { t } = useTranslation();
    const [view, setView] = useState<(typeof VIEWS)[number]>('exercise');
    const progress = ladderOf(useAccountState(selectLadders), exercise.id);
    const [picked, setPicked] = useState<number>();
    const controls = useRun(exercise);
    const { run, phase, rate } = controls;
    // Until a lower rung is picked, the tempo follows the ladder up.
    const rung = run ? exercise.ladder.indexOf(run.bpm) : (picked ?? progress.unlockedIndex);
    return (
        <Page
            title={exerciseName(exercise.id)}
            footer={<MetronomeBar exercise={exercise} rung={rung} controls={controls} />}
        >
            <Segments
                options={VIEWS.map((value) => ({ value, label: t(`trainer.views.${value}`) }))}
                value={view}
                onChange={(chosen) => setView(chosen)}
            />
            {view === 'exercise' ? (
                <>
                    <NotationPanel exercise={exercise} />
                    <Ladder
                        exercise={exercise}
                        progress={progress}
                        chosen={rung}
                        fixed={run !== undefined}
                        onChoose={(index) => setPicked(index < progress.unlockedIndex ? index : undefined)}
                    />
                </>
            ) : (
                <ProgressView exerciseId={exercise.id} />
            )}
            {run && phase === 'rating' && <RatingSheet run={run} onRate={rate} />}
        </Page>
    );
}

export default function ExerciseScreen(): ReactElement {
    const exercise = findExercise(useLocalSearchParams<{ id: string }>().id);
    return exercise ? <ExercisePage key={exercise.id} exercise={exercise} /> : <NotFoundScreen />;
}
