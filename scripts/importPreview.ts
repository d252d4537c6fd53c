import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import moment from 'moment';

import { sharesOf } from '../src/domain/log/shares';
import { byKind } from '../src/domain/sync/kinds';
import { NO_CHOICES, withAnswer } from '../src/domain/transfer/choices';
import { openFile } from '../src/domain/transfer/file/openFile';
import type { ImportQuestion } from '../src/domain/transfer/interview';
import { columnName } from '../src/domain/transfer/layout/columns';
import { MAX_IMPORT_BYTES } from '../src/domain/transfer/limits';
import { inEnglish } from '../src/domain/transfer/messages';
import { type ImportPreview, previewImport } from '../src/domain/transfer/previewImport';
import { finish } from '../src/domain/transfer/work';

const USAGE = `Usage: npm run -s import:preview -- FILE [--answer N]...

Reads a CSV file, a workbook or an export as the app does, and prints its entries and skipped rows as JSON.
Where the app would ask, it lists the choices. Give one --answer for each question, in order.
Where several can be ticked, join them with commas: --answer 1,3`;

function describeQuestion({ text, choices, several }: ImportQuestion): string {
    const lines = choices.map(({ label }, index) => `  --answer ${index + 1}  ${inEnglish(label)}`);
    return [inEnglish(text), ...lines, ...(several ? ['To tick several, join their numbers with commas.'] : [])].join(
        '\n',
    );
}

function valuesOf(question: ImportQuestion, answer = ''): string[] {
    const picked = answer.split(',').map((number) => question.choices[Number(number) - 1]);
    if (!picked.every(Boolean) || (picked.length > 1 && !question.several)) throw new Error(describeQuestion(question));
    return picked.map(({ value }) => value);
}

async function preview(name: string, answers: string[]): Promise<ImportPreview> {
    // npm runs scripts in the package's folder, and names the caller's in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '', name);
    const bytes = statSync(path).size > MAX_IMPORT_BYTES ? null : readFileSync(path);
    const file = await openFile(bytes, async (work) => finish(work));
    if (file.kind === 'refusal') throw new Error(inEnglish(file.reason));

    const emptyAccount = { today: moment().format('YYYY-MM-DD'), rows: byKind(() => []) };
    for (let choices = NO_CHOICES, asked = 0; ; asked++) {
        const result = finish(previewImport(file, choices, emptyAccount));
        if (result.kind === 'refusal') throw new Error(inEnglish(result.reason));
        if (result.kind === 'question') choices = withAnswer(choices, result.topic, valuesOf(result, answers[asked]));
        else if (result.obstacle) throw new Error(inEnglish(result.obstacle));
        else return result;
    }
}

function print({ plan, skipped, columns, shortened }: ImportPreview): void {
    const leftOut = columns.filter(({ role, filled }) => role === 'leftOut' && filled > 0);
    if (leftOut.length > 0) console.error(`Columns left out: ${leftOut.map(columnName).join(', ')}`);
    if (shortened.length > 0) console.error(`Rows whose note is cut: ${shortened.join(', ')}`);
    const entries = plan.fresh.map((entry) => ({
        date: entry.date,
        minutes: entry.minutes,
        note: entry.note,
        parts: sharesOf(entry).map(({ exerciseId, minutes, timed, bpm = null }, _, shares) => ({
            title: plan.titleOf(exerciseId),
            minutes: timed || shares.length === 1 ? minutes : null,
            bpm,
        })),
    }));
    console.log(
        JSON.stringify({ entries, skipped: skipped.map(({ row, reason }) => ({ row, reason: inEnglish(reason) })) }),
    );
}

async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { answer: { type: 'string', multiple: true, default: [] }, help: { type: 'boolean', short: 'h' } },
    });
    if (values.help) console.log(USAGE);
    else if (positionals.length !== 1) throw new Error(USAGE);
    else print(await preview(positionals[0], values.answer));
}

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
