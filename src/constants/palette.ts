export interface Palette {
    page: string;
    surface: string;
    /** Inputs, chips and empty tracks. */
    well: string;
    outline: string;
    /** The border of a control, which needs more contrast than a card's outline. */
    controlOutline: string;
    ink: string;
    softInk: string;
    /** Rings, bars and fills. Too light for text in the light theme. */
    fill: string;
    /** Buttons and green text. */
    accent: string;
    onAccent: string;
    accentWash: string;
    danger: string;
    onDanger: string;
    dangerWash: string;
    scrim: string;
    /** Days shaded by minutes, from few to many. `ink` is legible on the first three. */
    shade1: string;
    shade2: string;
    shade3: string;
    shade4: string;
    onShade4: string;
    /** Behind the words that a search found. */
    highlight: string;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
    light: {
        page: '#F8F9FA',
        surface: '#FFFFFF',
        well: '#EFF1F2',
        outline: '#E0E0E0',
        controlOutline: '#8A8A8A',
        ink: '#121212',
        softInk: '#666666',
        fill: '#51A06F',
        accent: '#2E7A4D',
        onAccent: '#FFFFFF',
        accentWash: '#E8F4EC',
        danger: '#B00020',
        onDanger: '#FFFFFF',
        dangerWash: '#FBEBEE',
        scrim: 'rgba(0,0,0,0.5)',
        shade1: '#D5ECDD',
        shade2: '#A3D3B5',
        shade3: '#6FB68A',
        shade4: '#2E7A4D',
        onShade4: '#FFFFFF',
        highlight: '#FFE9A3',
    },
    dark: {
        page: '#121212',
        surface: '#1E1E1E',
        well: '#282828',
        outline: '#404040',
        controlOutline: '#767676',
        ink: '#E1E1E1',
        softInk: '#A0A0A0',
        fill: '#51A06F',
        accent: '#51A06F',
        onAccent: '#121212',
        accentWash: '#1B2A21',
        danger: '#CF6679',
        onDanger: '#121212',
        dangerWash: '#261A1D',
        scrim: 'rgba(0,0,0,0.75)',
        shade1: '#213A2B',
        shade2: '#275137',
        shade3: '#2E6A45',
        shade4: '#5FB47F',
        onShade4: '#121212',
        highlight: '#5A4A12',
    },
};
