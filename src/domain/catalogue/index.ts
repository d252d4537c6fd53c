import type { Exercise } from './types';

export * from './types';

export const CATALOGUE: readonly Exercise[] = [
    {
        id: 'single-stroke-roll',
        name: 'Single Stroke Roll',
        level: 'foundation',
        sticking: 'R L R L',
        timeSignature: '4/4',
        ladder: [60, 80, 100, 120, 140, 160, 180],
    },
];

const byId = new Map(CATALOGUE.map((exercise) => [exercise.id, exercise]));

export function findExercise(id: string): Exercise | undefined {
    return byId.get(id);
}
