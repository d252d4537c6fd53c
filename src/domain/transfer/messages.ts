const SAVE_AS = 'Choose the Excel workbook (.xlsx) itself, or in your spreadsheet use Save As, then “CSV UTF-8”.';

/** English templates with i18next's placeholders. The app loads them as they are, and the command prints them. */
export const IMPORT_MESSAGES = {
    // Why a file is refused
    tooLarge: 'This file is over {{megabytes}} MB. Split it into smaller files.',
    tooManyRows: 'This file has more than {{rows}} rows. Split it into smaller files.',
    unpacksTooLarge: 'This workbook unpacks to over {{megabytes}} MB. Copy your log into a workbook of its own.',
    tooManyCells: 'This workbook spreads over more than {{cells}} cells. Copy your log into a workbook of its own.',
    empty: 'This file has no practice in it.',
    otherFormat: `This is not a CSV file, an Excel workbook or an export from this app. ${SAVE_AS}`,
    badWorkbook: 'This is not an Excel workbook that can be read. Save it again, as .xlsx or as “CSV UTF-8”.',
    badExport: 'This export is damaged or cut short, and cannot be read.',
    newerExport: 'This export was made by a newer version of the app. Update the app, and try again.',
    encoding: `Some letters on line {{line}} cannot be read, because the file is not saved as UTF-8. ${SAVE_AS}`,
    noColumns: 'No dates and durations were found. The file needs a column for each, such as Date and Minutes.',

    // Why a preview cannot be imported as it stands
    needsDate: 'Choose which column has the date.',
    needsDuration: 'Choose which column has the duration, or which have the start and the end.',
    tooManyPieces: 'This would make over {{max}} pieces. Let the column of titles join the note instead.',

    // Questions
    sheet: 'Which sheet has your practice log?',
    dateColumn: 'Which column has the date?',
    durationColumns: 'Which column says how long you practised?',
    tempoColumn: 'Which column has the tempo that you played?',
    runningTotal: 'The numbers under “{{name}}” only ever rise or only ever fall. What are they?',
    durationUnit: 'Row {{row}} has the duration “{{value}}”. Is that minutes, hours or seconds?',
    clockFormat: 'Row {{row}} has the duration “{{value}}”. Is that hours and minutes, or minutes and seconds?',
    hourFractions: 'Row {{row}} has the duration “{{value}}”. How long is that?',
    smallNumbers:
        'Row {{row}} has the duration “{{value}}”, among much larger numbers. What are the numbers under {{limit}}?',
    partMinutes:
        'Row {{row}} has the duration “{{value}}”, and the log keeps whole minutes. What should happen to such rows?',
    weekDates: 'Row {{row}} is a week, with the date “{{value}}”. Which days is it for?',
    dateOrder: 'Row {{row}} has the date “{{value}}”. In which order are the day and the month?',
    year: 'The dates have no year. In which year is the earliest, “{{value}}” on row {{row}}?',
    blankDates: 'Row {{row}} has no date. Which day are such rows for?',
    activities: 'Which of these, under “{{name}}”, are drumming?',
    longNotes: 'The note of row {{row}} would pass {{max}} characters. Rows like that: {{rows}}. What should happen?',
    doubtfulRows:
        'Row {{row}} is like an entry in your log, but not the same. The file says “{{value}}”, and your log “{{logged}}”. Rows like that: {{rows}}. What are they?',

    // Answers to choose from
    text: '{{value}}',
    namedSheet: '{{name}} (rows: {{rows}})',
    namedColumn: '{{name}}, such as “{{value}}”',
    unnamedColumn: 'Column {{number}}, such as “{{value}}”',
    twoColumns: '{{first}} and {{second}} together',
    startToEnd: 'The time from {{first}} to {{second}}',
    sumOfTopics: 'Add up the columns: {{first}}, {{second}} and any others',
    ownLength: 'Each is the length of one practice',
    differences: 'A running count: each practice is the step from one to the next',
    minutes: 'Minutes',
    hours: 'Hours',
    seconds: 'Seconds',
    hoursMinutes: 'Hours and minutes',
    minutesSeconds: 'Minutes and seconds',
    sixtieths: '{{minutes}} minutes: the minutes come after the point',
    decimals: '{{minutes}} minutes: it is a decimal number of hours',
    dayFirst: 'Day, month, year',
    monthFirst: 'Month, day, year',
    yearFirst: 'Year, month, day',
    nearestMinute: 'Round them to the nearest minute',
    weekFrom: 'The seven days that start on that date',
    weekUpTo: 'The seven days that end on that date',
    weekAround: 'The week that has that date in it',
    dayAbove: 'The same day as the row above',
    skipRows: 'Leave these rows out',
    shorten: 'Import them, and cut the end off each note',
    activity: '{{value}} (rows: {{rows}})',
    noActivity: 'Nothing given (rows: {{rows}})',
    corrections: 'The same practice: correct my log',
    morePractice: 'Other practice: add them too',

    // Why a row is left out
    title: 'This row is above the column names: “{{value}}”.',
    total: 'This is a total, not a practice.',
    repeatedHeader: 'This row repeats the column names.',
    brokenQuote: 'A quotation mark (") is not closed, or is in the wrong place.',
    longRow: 'This row is far too long.',
    extraCells: 'This row has more cells than there are columns. Put quotation marks around text that has “{{value}}”.',
    otherActivity: '“{{value}}” was not ticked as drumming.',
    missingDate: 'The date is missing.',
    badDate: '“{{value}}” is not a real date with a day, a month and a year from 1900 onwards.',
    futureDate: '“{{value}}” is in the future.',
    missingDuration: 'The duration is missing.',
    badDuration: '“{{value}}” is not a duration, such as 25 or 1h 15m.',
    badTime: '“{{value}}” is not a time of day, such as 18:05.',
    badMinutes: '“{{value}}” does not come to whole minutes from 1 to {{max}}.',
    longNote: 'The note is over {{max}} characters.',
    badNote: 'The note has a character that cannot be saved.',
    tooManyItems: 'This row has more than {{max}} pieces and exercises.',
    noRoom: 'This practice is in your log, but its entry has no room for what this row adds.',
    badRecord: 'This one of the {{list}} cannot be restored. {{problem}}',
    badRecordCell: 'Its cell under “Other records” cannot be read.',
    givenChallenge: 'A challenge that a teacher gave is not restored.',
} as const;

export type MessageCode = keyof typeof IMPORT_MESSAGES;

export interface ImportMessage {
    code: MessageCode;
    values: Record<string, string | number>;
}

const MAX_QUOTED_LENGTH = 60;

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
