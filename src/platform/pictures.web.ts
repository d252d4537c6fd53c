import type { View } from 'react-native';
import type Svg from 'react-native-svg';

export const PICTURES_ARE_DOWNLOADED = true;

const PIXELS_WIDE = 1080;

/** An SVG that is loaded as an image cannot use the page's fonts, so its text is written on the canvas instead. */
function writeText(context: CanvasRenderingContext2D, text: SVGTextElement, scale: number): void {
    const placement = text.getCTM();
    if (!placement || !text.textContent) return;
    const { fontSize, fontFamily, fill, textAnchor } = getComputedStyle(text);
    context.setTransform(new DOMMatrix().scale(scale).multiply(placement));
    context.font = `${fontSize} ${fontFamily}`;
    context.fillStyle = fill;
    context.textAlign = textAnchor === 'middle' ? 'center' : textAnchor === 'end' ? 'right' : 'left';
    context.fillText(text.textContent, Number(text.getAttribute('x')), Number(text.getAttribute('y')));
}

export async function pngOf(_drawing: Svg, frame: View): Promise<Uint8Array<ArrayBuffer>> {
    const svg = (frame as unknown as HTMLElement).getElementsByTagName('svg')[0];
    const scale = PIXELS_WIDE / svg.width.baseVal.value;
    const [width, height] = [PIXELS_WIDE, Math.round(svg.height.baseVal.value * scale)];

    const shapes = svg.cloneNode(true) as SVGSVGElement;
    shapes.querySelectorAll('text').forEach((text) => text.remove());
    shapes.setAttribute('width', String(width));
    shapes.setAttribute('height', String(height));
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(shapes))}`;
    await image.decode();

    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context?.drawImage(image, 0, 0);
    svg.querySelectorAll('text').forEach((text) => context && writeText(context, text, scale));
    const png = context && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve)));
    if (!png) throw new Error('The picture could not be drawn.');
    return new Uint8Array(await png.arrayBuffer());
}
