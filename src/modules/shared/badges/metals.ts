import { type Tier, TIERS, TOP_RANK } from '@/src/domain/milestones/badges';

export interface Metal {
    /** The rim, from its lit edge to its shaded one. */
    light: string;
    mid: string;
    dark: string;
    /** The enamel inside the rim, from top to bottom. */
    face: string;
    deep: string;
    /** The motif. */
    bright: string;
}

const metal = (light: string, mid: string, dark: string, face: string, deep: string, bright = '#FFFDF7'): Metal => ({
    light,
    mid,
    dark,
    face,
    deep,
    bright,
});

export const METALS: Record<Tier, Metal> = {
    maple: metal('#F7E3BC', '#E0BC80', '#AE8447', '#3F8F5F', '#1F5737'),
    bronze: metal('#F8C9A0', '#D48B52', '#94532A', '#8A4A26', '#46210F'),
    silver: metal('#F4F7FA', '#BAC4CF', '#7A8796', '#5C6C80', '#28323F'),
    gold: metal('#FFEDA6', '#F2BE37', '#B47C0C', '#A5690A', '#553102'),
    emerald: metal('#B5F5D6', '#3FCB8E', '#12855A', '#0E7A55', '#053626'),
    sapphire: metal('#C4E0FF', '#62A5F5', '#2A62C4', '#2455B8', '#0E2159'),
    ruby: metal('#FFCDD0', '#F26B7A', '#B8253F', '#AE1B39', '#520818'),
    amethyst: metal('#E9D5FF', '#B184F2', '#7443C7', '#6534B5', '#2A1159'),
    diamond: metal('#F2FDFF', '#A5E2F2', '#4F9DBD', '#27364F', '#090E1A'),
};

export const UNEARNED: Record<'light' | 'dark', Metal> = {
    light: metal('#CDD3D8', '#D5DADE', '#BCC3C9', '#F5F7F8', '#EEF1F3', '#929BA3'),
    dark: metal('#52565A', '#44484B', '#36393B', '#252729', '#1F2022', '#7D838A'),
};

const LATER_ENAMELS = ['diamond', 'emerald', 'sapphire', 'ruby', 'amethyst', 'gold'] as const;

/** Past the top tier the rim stays diamond and the enamel keeps changing, so no badge looks like the last. */
export function metalFor(rank: number): Metal {
    if (rank < TOP_RANK) return METALS[TIERS[rank]];
    const { face, deep } = METALS[LATER_ENAMELS[(rank - TOP_RANK) % LATER_ENAMELS.length]];
    return { ...METALS.diamond, face, deep };
}
