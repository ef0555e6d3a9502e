import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** Colour values, for the places that a class cannot reach, such as SVG. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
