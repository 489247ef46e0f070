import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { dark, light } from './colors';

export { FONT_FILES, TYPE } from './fonts';

export const RADIUS = { field: 10, tile: 14, card: 16, button: 18, pill: 20, top: 24, sheet: 28 };
export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };
export const SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.04)' };
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)' };

const Palette = createContext(light);

export function PaletteProvider({ children }) {
  return <Palette value={useColorScheme() === 'dark' ? dark : light}>{children}</Palette>;
}

export const useColors = () => use(Palette);
