import type { Answers, Topic } from './interview';
import type { ColumnUse } from './layout/roles';
import { DURATION_UNITS, type Role } from './types';

/** What the user has said about a file so far. */
export interface ImportChoices {
    answers: Answers;
    /** By column, where it is not to be what was guessed. */
    roles: Readonly<Record<number, Role>>;
}

export const NO_CHOICES: ImportChoices = { answers: {}, roles: {} };

const SHARED_ROLES: readonly Role[] = ['piece', 'topic', 'detail', 'leftOut'];
/** An answer to one of these decides the roles afresh. */
const LAYOUT_TOPICS: readonly Topic[] = ['dateColumn', 'durationColumns', 'durationUnit', 'tempoColumn'];

export function withAnswer({ answers, roles }: ImportChoices, topic: Topic, values: readonly string[]): ImportChoices {
    if (topic === 'sheet') return { answers: { sheet: values }, roles: {} };
    return { answers: { ...answers, [topic]: values }, roles: LAYOUT_TOPICS.includes(topic) ? {} : roles };
}

/** A column that had a role which only one can have then joins the note, so that its text is not dropped. */
export function withRole(
    choices: ImportChoices,
    columns: readonly ColumnUse[],
    index: number,
    role: Role,
): ImportChoices {
    const roles = { ...choices.roles };
    const { isGrouped, guess } = columns[index];
    if (
        !SHARED_ROLES.includes(role) &&
        !(isGrouped && (role === guess || DURATION_UNITS.some((unit) => unit === role)))
    ) {
        for (const column of columns) if (column.role === role) roles[column.index] = 'detail';
    }
    return { ...choices, roles: { ...roles, [index]: role } };
}
