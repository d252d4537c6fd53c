export const gap = { tiny: 4, small: 8, snug: 12, medium: 16, large: 24, wide: 32, huge: 48 } as const;

export const radius = { control: 8, panel: 16, round: 999 } as const;

/** The smallest height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Content stops growing here, so that tablets and browsers keep a readable column. */
export const CONTENT_WIDTH = 640;

export const typeface = {
    regular: 'Figtree_400Regular',
    medium: 'Figtree_600SemiBold',
    heavy: 'Figtree_800ExtraBold',
} as const;
