import { createContext, use } from 'react';

import { type Palette, PALETTES } from '@/src/constants/palette';

export const SchemeContext = createContext<'light' | 'dark'>('light');

export function usePalette(): Palette {
    return PALETTES[use(SchemeContext)];
}
