import { type ImportMessage, message, type MessageCode } from './messages';
import type { Work } from './work';

export type Topic =
    | 'sheet'
    | 'dateColumn'
    | 'durationColumns'
    | 'tempoColumn'
    | 'runningTotal'
    | 'durationUnit'
    | 'clockFormat'
    | 'hourFractions'
    | 'smallNumbers'
    | 'partMinutes'
    | 'dateOrder'
    | 'weekDates'
    | 'year'
    | 'blankDates'
    | 'activities'
    | 'longNotes'
    | 'doubtfulRows';

export interface Choice<Value extends string = string> {
    value: Value;
    label: ImportMessage;
}

export interface ImportQuestion {
    kind: 'question';
    topic: Topic;
    text: ImportMessage;
    choices: Choice[];
    /** Whether more than one choice can be ticked. */
    several: boolean;
    /** The values that stand: those answered or presumed, or those to show ticked while the question is open. */
    chosen: string[];
}

export interface ImportRefusal {
    kind: 'refusal';
    reason: ImportMessage;
}

/** The values chosen so far. One that is not among a question's choices counts as no answer. */
export type Answers = Partial<Record<Topic, readonly string[]>>;

/** Ends a reading early. `untilRefused` and `untilStopped` turn it into a result. */
class Stop extends Error {
    constructor(readonly outcome: ImportQuestion | ImportRefusal) {
        super(outcome.kind);
    }
}

export function refusal(code: MessageCode, values?: ImportMessage['values']): ImportRefusal {
    return { kind: 'refusal', reason: message(code, values) };
}

export function refuse(code: MessageCode, values?: ImportMessage['values']): never {
    throw new Stop(refusal(code, values));
}

/** The work's result, or the refusal that ended it. */
export function* untilRefused<Result>(work: Work<Result>): Work<Result | ImportRefusal> {
    try {
        return yield* work;
    } catch (error) {
        if (error instanceof Stop && error.outcome.kind === 'refusal') return error.outcome;
        throw error;
    }
}

/** The work's result, or the open question or the refusal that ended it. */
export function* untilStopped<Result>(work: Work<Result>): Work<Result | ImportQuestion | ImportRefusal> {
    try {
        return yield* work;
    } catch (error) {
        if (error instanceof Stop) return error.outcome;
        throw error;
    }
}

/** Choices that are labelled by the message of the same name. */
export function choicesOf<Value extends MessageCode>(values: readonly Value[]): Choice<Value>[] {
    return values.map((value) => ({ value, label: message(value) }));
}

/** Gives a reading its answers, and stops it at the first question that has none. */
export class Interview {
    /** Every question that shaped the reading, so that the preview can show it and let it be changed. */
    readonly settled: ImportQuestion[] = [];

    constructor(private readonly answers: Answers) {}

    /** With `presumed`, the question is shown in the preview, and is not put first. */
    one<Value extends string>(
        topic: Topic,
        values: ImportMessage['values'],
        choices: Choice<Value>[],
        presumed?: Value,
    ): Value {
        const question = { topic, text: message(topic, values), choices, several: false };
        return this.settle(
            { kind: 'question', ...question, chosen: presumed ? [presumed] : [] },
            !presumed,
        )[0] as Value;
    }

    several(topic: Topic, values: ImportMessage['values'], choices: Choice[], ticked: string[]): string[] {
        const text = message(topic, values);
        return this.settle({ kind: 'question', topic, text, choices, several: true, chosen: ticked }, true);
    }

    private settle(question: ImportQuestion, needsAnswer: boolean): string[] {
        const given = new Set(this.answers[question.topic]);
        const answered = question.choices.map(({ value }) => value).filter((value) => given.has(value));
        if (answered.length === 0 && needsAnswer) throw new Stop(question);
        const chosen = answered.length > 0 ? answered : question.chosen;
        this.settled.push({ ...question, chosen });
        return chosen;
    }
}
