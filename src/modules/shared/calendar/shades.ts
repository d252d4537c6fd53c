/** The shades of a calendar or heatmap, each with the fewest minutes that earn it. */
export const SHADES = [
    { from: 1, ground: 'shade1', text: 'ink' },
    { from: 15, ground: 'shade2', text: 'ink' },
    { from: 30, ground: 'shade3', text: 'ink' },
    { from: 60, ground: 'shade4', text: 'onShade4' },
] as const;

export type Shade = (typeof SHADES)[number];

/** Undefined for a day without practice. */
export function shadeFor(minutes: number): Shade | undefined {
    return SHADES.findLast(({ from }) => minutes >= from);
}
