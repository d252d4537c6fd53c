import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type RenderedImage, Resvg } from '@resvg/resvg-js';
import { encode } from 'fast-png';

import { engrave } from './engrave';
import { CATALOGUE } from '../../src/domain/catalogue';

const FOLDER = path.join(__dirname, '../../assets/notation');

// Three pixels to a point across a card on a phone.
const PIXELS_WIDE = 960;

// Sixteen shades of black are enough for smooth edges, in far fewer bytes than full colour.
const SHADE_STEP = 17;
const PALETTE = Array.from({ length: 16 }, (_, shade) => [0, 0, 0, shade * SHADE_STEP]);

function toPng({ width, height, pixels }: RenderedImage): Uint8Array {
    const data = new Uint8Array(width * height).map((_, pixel) => Math.round(pixels[pixel * 4 + 3] / SHADE_STEP));
    return encode({ width, height, data, channels: 1, depth: 8, palette: PALETTE }, { zlib: { level: 9 } });
}

// PNG, because expo-image turns an SVG into a PictureDrawable on Android, and that takes no tint.
const rows = CATALOGUE.map((exercise) => {
    const image = new Resvg(engrave(exercise), {
        fitTo: { mode: 'width', value: PIXELS_WIDE },
        font: { loadSystemFonts: false },
    }).render();
    writeFileSync(path.join(FOLDER, `${exercise.id}.png`), toPng(image));
    const aspectRatio = `${image.width} / ${image.height}`;
    return `    '${exercise.id}': { source: require('./${exercise.id}.png'), aspectRatio: ${aspectRatio} },`;
});

writeFileSync(
    path.join(FOLDER, 'index.ts'),
    `// Written by \`npm run notation\`. Do not edit.

/** By exercise id. Each image is black on a clear ground: give expo-image the text colour as \`tintColor\`. */
export const NOTATION: Record<string, { source: number; aspectRatio: number }> = {
${rows.join('\n')}
};
`,
);
