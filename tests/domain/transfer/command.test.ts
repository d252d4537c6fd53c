import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'import-preview-'));
const root = join(__dirname, '../../..');
const run = (...args) =>
    spawnSync('npm', ['--prefix', root, 'run', '-s', 'import:preview', '--', ...args], {
        cwd: folder,
        encoding: 'utf8',
    });

const FILE = `Date,Minutes,Note,Activity,BPM
01/02/2020,5,Rolls,Waltz,90
01/02/2020,30,,Run,
02/02/2020,,,Polka,
`;

beforeAll(() => writeFileSync(join(folder, 'log.csv'), FILE));
afterAll(() => rmSync(folder, { recursive: true }));

test('a question ends the command, with its cause', () => {
    expect(run('log.csv')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('--answer 2  Run') });
});

test("a file in the caller's folder is printed as JSON", () => {
    expect(JSON.parse(run('log.csv', '--answer', '1,3', '--answer', '1').stdout)).toEqual({
        entries: [{ date: '2020-02-01', minutes: 5, note: 'Rolls', parts: [{ title: 'Waltz', minutes: 5, bpm: 90 }] }],
        skipped: [
            { row: 3, reason: '“Run” was not ticked as drumming.' },
            { row: 4, reason: 'The duration is missing.' },
        ],
    });
});
