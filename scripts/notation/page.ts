import { readFileSync } from 'node:fs';

import { JSDOM } from 'jsdom';
import { parse, type Path } from 'opentype.js';
import { Element as ScoreElement, Font, SVGContext } from 'vexflow/core';

export const MUSIC_FONT = 'Bravura';

const loadFont = (file: string) => parse(new Uint8Array(readFileSync(require.resolve(file))).buffer);
const music = loadFont('@vexflow-fonts/bravura/bravura.otf');
const letters = loadFont('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');

const { document } = new JSDOM().window;
Object.assign(globalThis, { document });

// SMuFL puts every music symbol in Unicode's private use area.
const fontFor = (text: string) => (/^[\ue000-\uf8ff]/.test(text) ? music : letters);

function outline(text: string, x: number, y: number, pixels: number): Path {
    return fontFor(text).getPath(text, x, y, pixels);
}

function pixelsOf(cssFont: string): number {
    return Font.convertSizeToPixelValue(Font.validate(cssFont).size);
}

// VexFlow measures symbols on a canvas, which jsdom lacks.
const ruler = {
    font: '',
    measureText(text: string) {
        const pixels = pixelsOf(this.font);
        const { x1, y1, x2, y2 } = outline(text, 0, 0, pixels).getBoundingBox();
        return {
            width: fontFor(text).getAdvanceWidth(text, pixels),
            actualBoundingBoxLeft: -x1,
            actualBoundingBoxRight: x2,
            actualBoundingBoxAscent: -y1,
            actualBoundingBoxDescent: y2,
        };
    },
};
ScoreElement.setTextMeasurementCanvas({ getContext: () => ruler } as unknown as HTMLCanvasElement);

/** An SVG page that draws text as outlines, so that rendering it needs no font. */
export class Page extends SVGContext {
    constructor() {
        super(document.createElement('div'));
    }

    override fillText(text: string, x: number, y: number): this {
        return this.fillOutline(outline(text, x, y, pixelsOf(this.getFont())));
    }

    centreText(text: string, x: number, y: number, pixels: number): this {
        const { x1, x2 } = outline(text, 0, 0, pixels).getBoundingBox();
        return this.fillOutline(outline(text, x - (x1 + x2) / 2, y, pixels));
    }

    toSvg(width: number, height: number): string {
        this.resize(width, height);
        this.svg.setAttribute('xmlns', 'http://www.w3.org/2000/svg');
        return this.svg.outerHTML;
    }

    private fillOutline(shape: Path): this {
        // Not toPathData, whose rounding writes NaN for a coordinate that is a hair above a whole number.
        this.beginPath();
        for (const step of shape.commands) {
            if (step.type === 'M') this.moveTo(step.x, step.y);
            else if (step.type === 'L') this.lineTo(step.x, step.y);
            else if (step.type === 'Q') this.quadraticCurveTo(step.x1, step.y1, step.x, step.y);
            else if (step.type === 'C') this.bezierCurveTo(step.x1, step.y1, step.x2, step.y2, step.x, step.y);
            else this.closePath();
        }
        return this.fill();
    }
}
