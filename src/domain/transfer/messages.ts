const SAVE_AS = 'In your spreadsheet, choose Save As, then “CSV UTF-8”, and try that file.';

/** English templates with i18next's placeholders. The app loads them as they are, and the command prints them. */
export const IMPORT_MESSAGES = {
    // Why a file is refused
    tooLarge: 'This file is over {{megabytes}} MB. Split it into smaller files.',
    tooManyRows: 'This file has more than {{rows}} rows. Split it into smaller files.',
    empty: 'This file has no practice in it.',
    notCsv: `This is not a CSV file. ${SAVE_AS}`,
    encoding: `Some letters on line {{line}} cannot be read, because the file is not saved as UTF-8. ${SAVE_AS}`,
    noColumns: 'No dates and durations were found. The file needs a column for each, such as Date and Minutes.',

    // Questions
    dateColumn: 'Which column has the date?',
    durationColumn: 'Which column says how long you practised?',
    noteColumn: 'Which column has your notes?',
    dateOrder: 'Row {{row}} has the date “{{value}}”. In which order are the day and the month?',
    clockFormat: 'Row {{row}} has the duration “{{value}}”. Is that hours and minutes, or minutes and seconds?',
    durationUnit: 'Row {{row}} has the duration “{{value}}”. Is that minutes, hours or seconds?',

    // Answers to choose from
    namedColumn: '{{name}}, such as “{{value}}”',
    unnamedColumn: 'Column {{number}}, such as “{{value}}”',
    noNotes: 'Import without notes',
    dayFirst: 'Day, month, year',
    monthFirst: 'Month, day, year',
    yearFirst: 'Year, month, day',
    hoursMinutes: 'Hours and minutes',
    minutesSeconds: 'Minutes and seconds',
    minutes: 'Minutes',
    hours: 'Hours',
    seconds: 'Seconds',

    // Why a row is skipped
    total: 'This is a total, not a practice.',
    repeatedHeader: 'This row repeats the column names.',
    brokenQuote: 'A quotation mark (") is not closed, or is in the wrong place.',
    longRow: 'This row is far too long.',
    extraCells: 'This row has more cells than there are columns. Put quotation marks around text that has “{{value}}”.',
    missingDate: 'The date is missing.',
    badDate: '“{{value}}” is not a real date with a day, a month and a year from 1900 onwards.',
    futureDate: '“{{value}}” is in the future.',
    missingDuration: 'The duration is missing.',
    badDuration: '“{{value}}” is not a duration, such as 25 or 1h 15m.',
    badMinutes: '“{{value}}” does not come to whole minutes from 1 to {{max}}.',
    badNote: 'The note is over {{max}} characters, or has a character that cannot be saved.',
    badExercises: 'This row has more than {{max}} exercises.',
} as const;

export type MessageCode = keyof typeof IMPORT_MESSAGES;

export interface ImportMessage {
    code: MessageCode;
    values: Record<string, string | number>;
}

const MAX_QUOTED_LENGTH = 40;

function shorten(value: string | number): string | number {
    if (typeof value === 'number' || value.length <= MAX_QUOTED_LENGTH) return value;
    return `${value.slice(0, MAX_QUOTED_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function message(code: MessageCode, values: ImportMessage['values'] = {}): ImportMessage {
    return { code, values: Object.fromEntries(Object.entries(values).map(([name, value]) => [name, shorten(value)])) };
}

export function inEnglish({ code, values }: ImportMessage): string {
    return IMPORT_MESSAGES[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}
