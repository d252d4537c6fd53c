import { CATALOGUE, LEVELS } from '../../src/domain/catalogue';

// The rules of milestones, lived through one day at a time. It shares no logic with the app.

const thenEvery = (first: number[], step: number): number[] => [
    ...first,
    ...Array.from({ length: 40 }, (_, index) => first.at(-1)! + (index + 1) * step),
];

const STEPS = {
    streak: thenEvery([3, 7, 14, 30, 50, 100, 200, 365, 500], 250),
    totalMinutes: thenEvery([60, 300, 600, 1500, 3000, 6000, 15000, 30000], 15000),
    goalDays: thenEvery([1, 7, 30, 50, 100, 200, 365, 500], 250),
};

const dayAfter = (date: string): string => new Date(Date.parse(date) + 86_400_000).toISOString().slice(0, 10);

/** The date of each milestone, by id. */
export function referenceMilestones({ entries, attempts, goalOn, today }): Record<string, string> {
    const reached: Record<string, string> = {};
    const counts = { streak: 0, totalMinutes: 0, goalDays: 0 };
    const passed = new Set<string>();
    const [first = today] = [...entries, ...attempts].map(({ date }) => date).sort();

    for (let date = first; date <= today; date = dayAfter(date)) {
        const minutes = entries.reduce((sum, entry) => sum + (entry.date === date ? entry.minutes : 0), 0);
        counts.streak = minutes > 0 ? counts.streak + 1 : 0;
        counts.totalMinutes += minutes;
        if (minutes >= goalOn(date)) counts.goalDays++;
        for (const [type, steps] of Object.entries(STEPS)) {
            for (const step of steps) if (counts[type] >= step) reached[`${type}:${step}`] ??= date;
        }

        const todays = attempts.filter((attempt) => attempt.date === date);
        if (todays.length === 0) continue;
        for (const { exerciseId, bpm, rating, seconds } of todays) {
            if (['ok', 'easy'].includes(rating) && seconds >= 60) passed.add(`${exerciseId} ${bpm}`);
        }
        for (const { id, ladder } of CATALOGUE) {
            for (let rung = 1; rung < ladder.length && passed.has(`${id} ${ladder[rung - 1]}`); rung++) {
                reached[`tempoUnlocked:${id}:${ladder[rung]}`] ??= date;
            }
        }
        LEVELS.forEach((name, index) => {
            const exercises = CATALOGUE.filter(({ level }) => level === name);
            if (exercises.every(({ id, ladder }) => reached[`tempoUnlocked:${id}:${ladder.at(-1)}`])) {
                reached[`levelUp:${index + 1}`] ??= date;
            }
        });
    }
    return reached;
}

export const datesById = (milestones): Record<string, string> =>
    Object.fromEntries(milestones.map(({ id, date }) => [id, date]));
