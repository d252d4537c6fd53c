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
    },
};
