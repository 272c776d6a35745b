import { createContext, use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from './palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}
