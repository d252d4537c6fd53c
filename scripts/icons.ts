/** Renders every icon from assets/images/drum.svg. The PNG files are committed: run this after changing it. */
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/src/constants/palette';

interface Icon {
    file: string;
    pixels: number;
    /** The drum's share of the width, in percent. */
    drum: number;
    /** The corner radius of the green tile, in percent. No tile is drawn without it. */
    tileRadius?: number;
}

const ICONS: Icon[] = [
    { file: 'assets/images/icon.png', pixels: 1024, drum: 68, tileRadius: 0 },
    // Android's launchers may crop everything outside the middle 61%.
    { file: 'assets/images/adaptive-icon.png', pixels: 1024, drum: 48 },
    { file: 'assets/images/notification-icon.png', pixels: 96, drum: 96 },
    { file: 'assets/images/splash.png', pixels: 640, drum: 64, tileRadius: 50 },
    { file: 'assets/images/favicon.png', pixels: 48, drum: 84, tileRadius: 20 },
    { file: 'public/icon-192.png', pixels: 192, drum: 68, tileRadius: 0 },
    { file: 'public/icon-512.png', pixels: 512, drum: 68, tileRadius: 0 },
];

const drawing = readFileSync('assets/images/drum.svg', 'utf8');
const { accent, onAccent } = PALETTES.light;

for (const { file, pixels, drum, tileRadius } of ICONS) {
    const inset = (100 - drum) / 2;
    const tile = tileRadius === undefined ? '' : `<rect width="100" height="100" rx="${tileRadius}" fill="${accent}"/>`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${onAccent}">
        ${tile}<g transform="translate(${inset} ${inset}) scale(${drum / 100})">${drawing}</g>
    </svg>`;
    const options = { fitTo: { mode: 'width', value: pixels }, font: { loadSystemFonts: false } } as const;
    writeFileSync(file, new Resvg(svg, options).render().asPng());
}
