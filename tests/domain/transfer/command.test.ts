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

beforeAll(() => writeFileSync(join(folder, 'log.csv'), 'Date,Minutes,Note\n01/02/2020,5,Rolls\n02/02/2020,,\n'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a question ends the command, with its cause', () => {
    expect(run('log.csv')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('01/02/2020') });
});

test("a file in the caller's folder is printed as JSON", () => {
    expect(JSON.parse(run('log.csv', '--answer', '1').stdout)).toEqual({
        entries: [{ date: '2020-02-01', minutes: 5, note: 'Rolls' }],
        skipped: [{ row: 3, reason: 'The duration is missing.' }],
    });
});
