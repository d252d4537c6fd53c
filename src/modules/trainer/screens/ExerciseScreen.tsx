import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { selectWaitingRuns } from '@/src/db/trainer/trainerRun';
import { type Exercise, findExercise } from '@/src/domain/catalogue';
import { rungStates } from '@/src/domain/trainer/ladder';
import NotFoundScreen from '@/src/modules/core/components/NotFoundScreen';
import { Page } from '@/src/modules/core/components/Page';
import { Segments } from '@/src/modules/core/components/Segments';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

import { Ladder } from '../components/Ladder';
import { MetronomeBar } from '../components/MetronomeBar';
import { NotationPanel } from '../components/NotationPanel';
import { ProgressView } from '../components/ProgressView';
import { RatingQuestion } from '../components/RatingQuestion';
import { useAttempts } from '../hooks/useAttempts';
import { useRun } from '../hooks/useRun';

const VIEWS = ['exercise', 'progress'] as const;

function ExercisePage({ exercise }: { exercise: Exercise }): ReactElement {
    const { t } = useTranslation();
    const [view, setView] = useState<(typeof VIEWS)[number]>('exercise');
    const attempts = useAttempts(exercise.id);
    const states = rungStates(exercise, attempts);
    const controls = useRun(exercise);
    const unanswered = useAccountState((state) =>
        controls.playing ? undefined : selectWaitingRuns(state).find(({ exerciseId }) => exerciseId === exercise.id),
    );
    // The tempo stays where it was last played until the drummer chooses another.
    const [chosen, setChosen] = useState<number>();
    const lastPlayed = exercise.ladder.indexOf((unanswered ?? attempts.at(-1))?.bpm ?? 0);
    const wanted = unanswered || chosen === undefined ? lastPlayed : chosen;
    const rung = (states[wanted] ?? 'locked') === 'locked' ? 0 : wanted;

    function start(): void {
        // Fixed, so that an attempt from another device cannot move it in mid-run.
        setChosen(rung);
        controls.start(rung);
    }

    const footer = unanswered ? (
        <RatingQuestion key={unanswered.id} run={unanswered} />
    ) : (
        <MetronomeBar
            exercise={exercise}
            rung={rung}
            states={states}
            controls={{ ...controls, start }}
            onChoose={setChosen}
        />
    );
    return (
        <Page title={exerciseName(exercise.id)} footer={footer}>
            <Segments
                options={VIEWS.map((value) => ({ value, label: t(`trainer.views.${value}`) }))}
                value={view}
                onChange={(next) => setView(next)}
            />
            {view === 'exercise' ? (
                <>
                    <NotationPanel exercise={exercise} />
                    <Ladder
                        exercise={exercise}
                        states={states}
                        chosen={rung}
                        fixed={controls.playing || unanswered !== undefined}
                        onChoose={setChosen}
                    />
                </>
            ) : (
                <ProgressView attempts={attempts} />
            )}
        </Page>
    );
}

export default function ExerciseScreen(): ReactElement {
    const exercise = findExercise(useLocalSearchParams<{ id: string }>().id);
    return exercise ? <ExercisePage key={exercise.id} exercise={exercise} /> : <NotFoundScreen />;
}
