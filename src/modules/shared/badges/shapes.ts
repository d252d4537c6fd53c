import type { Metal } from './metals';

// Everything is drawn around the origin, in a square 100 wide.

/** A filled path or, with `line`, a stroke of that width. */
export interface Shape {
    d: string;
    paint: keyof Metal;
    line?: number;
}

export function polar(radius: number, turn: number, x = 0, y = 0): string {
    const angle = turn * 2 * Math.PI;
    return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

/** A polygon whose corners take each of `radii` in turn. */
export function polygon(corners: number, radii: number[], { twist = 0, x = 0, y = 0 } = {}): string {
    const points = Array.from({ length: corners }, (_, i) => polar(radii[i % radii.length], i / corners + twist, x, y));
    return `M${points.join('L')}Z`;
}

export const disc = (x: number, y: number, r: number): string =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const star = (x: number, y: number, r: number): string => polygon(10, [r, r / 2], { x, y });

export const glint = (x: number, y: number, r: number): string =>
    `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;
