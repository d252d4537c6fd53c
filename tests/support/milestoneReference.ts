import { CATALOGUE, LEVELS } from '../../src/domain/catalogue';

// The rules of milestones, lived through one day at a time. It shares no logic with the app.

const thenEvery = (first: number[], step: number): number[] => [
    ...first,
    ...Array.from({ length: 150 }, (_, index) => first.at(-1)! + (index + 1) * step),
];

const STEPS = {
    streak: thenEvery([3, 7, 14, 30, 50, 100, 200, 365, 500], 250),
    totalMinutes: thenEvery([60, 300, 600, 1500, 3000], 3000),
    goalDays: thenEvery([1, 7, 30, 50, 100, 200, 365, 500], 250),
    practiceDays: thenEvery([10, 25], 25),
    weekStreak: thenEvery([2, 4, 8, 13], 13),
};

const PIECE_STEPS = thenEvery([300, 600, 1500, 3000], 3000);

function minutesOn(id: string, { minutes, parts = [] }): number {
    const own = parts.find(({ exerciseId }) => exerciseId === id)?.minutes;
    return own ?? parts.reduce((left, part) => left - (part.minutes ?? 0), minutes);
}

const dayAfter = (date: string, days = 1): string =>
    new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** The date of each milestone, by id. `targets` has the target tempos of each piece. */
export function referenceMilestones({
    entries,
    attempts,
    goalOn,
    today,
    weeklyGoal = 5,
    firstWeekday = 1,
    breaks = [],
    targets = {},
}): Record<string, string> {
    const reached: Record<string, string> = {};
    const counts = { streak: 0, totalMinutes: 0, goalDays: 0, practiceDays: 0, weekStreak: 0 };
    const pieceMinutes = {};
    let daysThisWeek = 0;
    const passed = new Set<string>();
    const [first = today] = [...entries, ...attempts].map(({ date }) => date).sort();

    for (let date = first; date <= today; date = dayAfter(date)) {
        const played = entries.filter((entry) => entry.date === date);
        const minutes = played.reduce((sum, entry) => sum + entry.minutes, 0);
        counts.streak = minutes > 0 ? counts.streak + 1 : 0;
        counts.totalMinutes += minutes;
        if (minutes >= goalOn(date)) counts.goalDays++;
        if (minutes > 0) counts.practiceDays++;

        const dayOfWeek = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
        const [weekStart, weekEnd] = [dayAfter(date, -dayOfWeek), dayAfter(date, 6 - dayOfWeek)];
        if (dayOfWeek === 0) daysThisWeek = 0;
        if (!breaks.some((mark) => mark.date >= weekStart && mark.date <= weekEnd)) {
            if (minutes > 0 && ++daysThisWeek === weeklyGoal) counts.weekStreak++;
            if (date === weekEnd && daysThisWeek < weeklyGoal) counts.weekStreak = 0;
        }

        for (const [type, steps] of Object.entries(STEPS)) {
            for (const step of steps) if (counts[type] >= step) reached[`${type}:${step}`] ??= date;
        }

        for (const entry of played) {
            for (const id of entry.exerciseIds ?? []) {
                pieceMinutes[id] = (pieceMinutes[id] ?? 0) + minutesOn(id, entry);
                for (const step of PIECE_STEPS)
                    if (pieceMinutes[id] >= step) reached[`pieceMinutes:${id}:${step}`] ??= date;
                const bpm = entry.parts?.find(({ exerciseId }) => exerciseId === id)?.bpm ?? 0;
                for (const target of targets[id] ?? [])
                    if (bpm >= target) reached[`pieceTempo:${id}:${target}`] ??= date;
            }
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
