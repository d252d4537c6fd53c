import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

import { MAX_UNPACKED_BYTES } from '@/src/domain/transfer/limits';

import { brief, choices, read } from './support';

const SHEET = 'xl/worksheets/sheet1.xml';
const day = (text, format = 'dd/mm/yyyy') => ({ value: new Date(`${text}Z`), type: Date, format });
const clock = (minutes, format = 'h:mm') => ({ value: minutes / 1440, type: Number, format });
const workbook = (sheets) =>
    writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const LOG = [
    ['Date', 'Minutes'],
    [day('2026-05-04T00:00'), 25],
];

async function withSheetXml(change) {
    const files = unzipSync(await workbook({ Log: LOG }));
    return zipSync({ ...files, [SHEET]: strToU8(change(strFromU8(files[SHEET]))) });
}

test('dates, durations and text arrive as the sheet shows them', async () => {
    const file = await workbook({
        Log: [
            ['My practice'],
            [],
            ['Date', 'Piece', 'BPM', 'Time', 'Notes'],
            [day('2026-05-04T00:00'), 'Bossa', 96, clock(70), 'Légère,\n"soft"'],
            [day('2026-05-05T18:30', 'dd/mm/yyyy hh:mm'), 'Flams', null, clock(49, '[h]:mm:ss'), 0.1 + 0.2],
            ['Total', null, null, clock(119)],
        ],
    });
    const result = await read(file);
    expect(brief(result)).toEqual({
        entries: ['2026-05-04 70 [Bossa @96] Légère,\n"soft"', '2026-05-05 49 [Flam] 0.3'],
        skipped: ['6 total'],
    });
    expect(result.titles).toMatchObject([{ row: 1 }]);
});

test('start and end times', async () => {
    const file = await workbook({
        Log: [
            ['Date', 'Start', 'End'],
            [day('2026-05-04T00:00'), clock(23 * 60 + 35), clock(0)],
        ],
    });
    expect(brief(await read(file)).entries).toEqual(['2026-05-04 25']);
});

test('the sheet is asked for only if several are logs', async () => {
    const Gear = [
        ['Snare', 'Size'],
        ['Maple', 14],
    ];
    expect(brief(await read(await workbook({ Gear, Log: LOG }))).entries).toEqual(['2026-05-04 25']);
    const file = await workbook({ Spring: LOG, Gear, Summer: [LOG[0], [day('2026-06-01T00:00'), 40]] });
    const question = await read(file);
    expect(question.choices.map(({ label }) => label.values.name)).toEqual(['Spring', 'Summer']);
    expect(brief(await read(file, { sheet: choices(question)[1] })).entries).toEqual(['2026-06-01 40']);
    expect((await read(await workbook({ Gear }))).reason.code).toBe('noColumns');
});

test('a large sheet is read without a Worker, which phones lack', async () => {
    const rows = Array.from({ length: 8000 }, () => LOG[1]);
    const file = await workbook({ Log: [LOG[0], ...rows] });
    const Worker = jest.spyOn(require('node:worker_threads'), 'Worker');
    expect((await read(file)).plan.fresh).toHaveLength(8000);
    expect([unzipSync(file)[SHEET].length > 2 ** 19, Worker.mock.calls]).toEqual([true, []]);
});

test('one that would unpack past the limit is refused, whatever size it states', async () => {
    const file = Buffer.from(zipSync({ [SHEET]: new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }));
    expect((await read(file)).reason.code).toBe('unpacksTooLarge');
    const stated = Buffer.from(new Uint32Array([MAX_UNPACKED_BYTES + 1]).buffer);
    for (let at = file.indexOf(stated); at >= 0; at = file.indexOf(stated)) file.writeUInt32LE(100, at);
    expect((await read(file)).reason.code).toBe('unpacksTooLarge');
});

test.each([
    [
        'tooManyCells',
        (xml) => xml.replace('</sheetData>', '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData>'),
    ],
    ['tooManyCells', (xml) => xml.replace('</sheetData>', '<row r="2000000000"/></sheetData>')],
    ['badWorkbook', (xml) => xml.replace('<v>25', '<v>many')],
])('a sheet that is refused with %s', async (code, change) => {
    expect((await read(await withSheetXml(change))).reason.code).toBe(code);
});

test('an archive that is cut short, or is no workbook, is refused', async () => {
    const file = await workbook({ Log: LOG });
    for (const bytes of [file.subarray(0, file.length / 2), zipSync({ 'content.xml': strToU8('<a/>') })])
        expect((await read(bytes)).reason.code).toBe('badWorkbook');
});
