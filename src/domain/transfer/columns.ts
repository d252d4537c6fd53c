import { looksLikeDate } from './dates';
import { looksLikeDuration } from './durations';
import { FIT, fitOf, namesMoment, type Role } from './headers';
import { MAX_COLUMNS, refusal } from './limits';
import { message } from './messages';
import { readExercises } from './ownFormat';
import type { Table } from './table';
import type { ImportAnswers, ImportQuestion, ImportRefusal } from './types';

/** Where each part of an entry is, counting from 0. */
export interface Columns {
    kind: 'columns';
    date: number;
    duration: number;
    note: number | null;
    exercises: number | null;
    source: number | null;
    count: number;
}

interface Column {
    index: number;
    name: string;
    samples: string[];
}

const SAMPLES = 20;

function describeColumns({ header, rows }: Table): Column[] {
    const count = header?.length ?? rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    const columns = Array.from({ length: Math.min(count, MAX_COLUMNS) }, (_, index): Column => {
        return { index, name: header?.[index] ?? '', samples: [] };
    });
    for (const { cells } of rows) {
        for (let index = 0; index < cells.length && index < columns.length; index++) {
            const { samples } = columns[index];
            if (samples.length < SAMPLES && cells[index].trim()) samples.push(cells[index].trim());
        }
    }
    return columns;
}

function bestNamed(columns: Column[], role: Role): Column[] {
    const best = Math.max(FIT.weak, ...columns.map(({ name }) => fitOf(name, role)));
    return columns.filter(({ name }) => fitOf(name, role) === best);
}

function mostly({ samples }: Column, test: (cell: string) => boolean): boolean {
    return samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

/** The columns that could hold a role: by name and content, else by a sure name, else by content. */
function candidatesFor(columns: Column[], role: Role, test: (cell: string) => boolean): Column[] {
    const named = bestNamed(
        columns.filter(({ samples }) => samples.some(test)),
        role,
    );
    if (named.length > 0) return named;
    const surelyNamed = bestNamed(columns, role).filter(({ name }) => fitOf(name, role) >= FIT.good);
    return surelyNamed.length > 0 ? surelyNamed : columns.filter((column) => mostly(column, test));
}

function ask(topic: 'dateColumn' | 'durationColumn' | 'noteColumn', columns: Column[]): ImportQuestion {
    const choices: ImportQuestion['choices'] = columns.map(({ index, name, samples: [value = ''] }) => ({
        label: name ? message('namedColumn', { name, value }) : message('unnamedColumn', { number: index + 1, value }),
        answer: { [topic]: index },
    }));
    if (topic === 'noteColumn') choices.push({ label: message('noNotes'), answer: { noteColumn: null } });
    return { kind: 'question', question: message(topic), choices };
}

/** A lone column of numbers may be a tempo, and a “Time” of 18:30 may be the time of day. */
function isSurelyDuration({ name, samples }: Column): boolean {
    const fit = fitOf(name, 'duration');
    if (fit >= FIT.good) return true;
    return (!name || fit === FIT.weak) && !samples.some((cell) => /^(0?[6-9]|1\d|2[0-3]):/.test(cell));
}

function isProse(cell: string): boolean {
    return !looksLikeDate(cell) && !looksLikeDuration(cell) && readExercises(cell).unknown.length > 0;
}

export function findColumns(table: Table, answers: ImportAnswers): Columns | ImportQuestion | ImportRefusal {
    const all = describeColumns(table);
    const other = (...taken: (number | null)[]): Column[] => all.filter(({ index }) => !taken.includes(index));

    const dates = candidatesFor(all, 'date', looksLikeDate);
    if (dates.length === 0) return refusal('noColumns');
    if (answers.dateColumn === undefined && dates.length > 1) return ask('dateColumn', dates);
    const date = answers.dateColumn ?? dates[0].index;

    const spans = other(date).filter(({ name }) => !namesMoment(name));
    const durations = candidatesFor(spans, 'duration', looksLikeDuration);
    if (durations.length === 0) return refusal('noColumns');
    if (answers.durationColumn === undefined && (durations.length > 1 || !isSurelyDuration(durations[0]))) {
        const choices = spans.filter((column) => durations.includes(column) || mostly(column, looksLikeDuration));
        return ask('durationColumn', choices);
    }
    const duration = answers.durationColumn ?? durations[0].index;
    const source = bestNamed(other(date, duration), 'source')[0]?.index ?? null;

    const rest = other(date, duration, source);
    const named = bestNamed(rest, 'note');
    const notes = named.length > 0 ? named : rest.filter(({ samples }) => samples.some(isProse));
    const isClear = notes.length === 0 || (notes.length === 1 && (named.length === 1 || !notes[0].name));
    if (answers.noteColumn === undefined && !isClear) return ask('noteColumn', notes);
    const note = answers.noteColumn === undefined ? (notes[0]?.index ?? null) : answers.noteColumn;

    const exercises = bestNamed(rest, 'exercises')[0]?.index ?? null;
    return { kind: 'columns', date, duration, note, exercises, source, count: table.header?.length ?? all.length };
}
