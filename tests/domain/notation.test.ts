import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { decode } from 'fast-png';

import { CATALOGUE } from '@/src/domain/catalogue';

const FOLDER = path.join(__dirname, '../../assets/notation');
const index = readFileSync(path.join(FOLDER, 'index.ts'), 'utf8');

test('there is one image for each exercise, and no other (npm run notation)', () => {
    const images = readdirSync(FOLDER).filter((file) => file !== 'index.ts');
    expect(images.sort()).toEqual(CATALOGUE.map(({ id }) => `${id}.png`).sort());
});

test.each(CATALOGUE)('the image of $id is small, indexed with its shape, and ready to be tinted', ({ id }) => {
    const file = readFileSync(path.join(FOLDER, `${id}.png`));
    const { width, height, data, palette } = decode(file);
    expect(file.length).toBeLessThan(16_000);
    expect(index).toContain(`'${id}': { source: require('./${id}.png'), aspectRatio: ${width} / ${height} }`);
    // The lowest palette entry is clear and the highest solid. Ink in the top or bottom row means a mark was cut off.
    expect([palette[0], palette[15]]).toEqual([
        [0, 0, 0, 0],
        [0, 0, 0, 255],
    ]);
    expect(data.includes(15)).toBe(true);
    expect(Math.max(...data.slice(0, width), ...data.slice(-width))).toBe(0);
});

test.each(CATALOGUE)('the last note of $id stands clear of the repeat sign', ({ id }) => {
    const { width, height, data } = decode(readFileSync(path.join(FOLDER, `${id}.png`)));
    const inked = (x, y) => data[y * width + x] > 3;
    let staffLine = height - 1;
    while (!inked(2, staffLine)) staffLine--;
    // The band just above the line holds note heads, stems and the sign's upper dot.
    const band = Array.from({ length: 14 }, (_, row) => staffLine - 6 - row);
    const columns = Array.from({ length: width }, (_, x) => (band.some((y) => inked(x, y)) ? '#' : ' ')).join('');
    const [, gap] = /( +)#+ +#+ +#+ *$/.exec(columns);
    expect(gap.length).toBeGreaterThan(20);
});
