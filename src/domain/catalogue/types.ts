export const LEVELS = ['foundation', 'intermediate', 'complex'] as const;

export type Level = (typeof LEVELS)[number];

export interface Exercise {
    /** Permanent: entries, attempts and milestones refer to it. */
    id: string;
    name: string;
    level: Level;
    sticking: string;
    timeSignature: string;
    /** Rising tempos in BPM, from beginner to legend. */
    ladder: readonly number[];
}
