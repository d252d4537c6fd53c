import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import moment from 'moment';

import { type ImportAnswers, type ImportQuestion, inEnglish, MAX_IMPORT_BYTES, readLog } from '../src/domain/transfer';

const USAGE = `Usage: npm run -s import:preview -- FILE [--answer N]...

Reads a CSV file as the app does, and prints its entries and skipped rows as JSON.
Where the app would ask, it lists the choices. Give one --answer for each question, in order.`;

function describeQuestion({ question, choices }: ImportQuestion): string {
    const lines = choices.map(({ label }, index) => `  --answer ${index + 1}  ${inEnglish(label)}`);
    return [inEnglish(question), ...lines].join('\n');
}

function preview(file: string, picks: string[]): object {
    // npm runs scripts in the package's folder, and names the caller's in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const bytes = statSync(path).size > MAX_IMPORT_BYTES ? null : readFileSync(path);
    const today = moment().format('YYYY-MM-DD');

    const answers: ImportAnswers = {};
    let result = readLog(bytes, today);
    for (let asked = 0; result.kind === 'question'; asked++) {
        const choice = result.choices[Number(picks[asked]) - 1];
        if (!choice) throw new Error(describeQuestion(result));
        result = readLog(bytes, today, Object.assign(answers, choice.answer));
    }
    if (result.kind === 'refusal') throw new Error(inEnglish(result.reason));

    if (result.unknownExercises.length > 0)
        console.error(`Not in the catalogue: ${result.unknownExercises.join(', ')}`);
    return {
        entries: result.entries.map(({ date, minutes, note }) => ({ date, minutes, note })),
        skipped: result.skipped.map(({ row, reason }) => ({ row, reason: inEnglish(reason) })),
    };
}

try {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { answer: { type: 'string', multiple: true, default: [] }, help: { type: 'boolean', short: 'h' } },
    });
    if (values.help) console.log(USAGE);
    else if (positionals.length !== 1) throw new Error(USAGE);
    else console.log(JSON.stringify(preview(positionals[0], values.answer)));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
