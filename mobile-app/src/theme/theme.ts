import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIGHT, type Palette } from './palette';

/** The smallest thing that a thumb can hit. */
export const TOUCH = 44;
export const RADIUS = { control: 10, card: 12, dialog: 20, tabBar: 24, sheet: 28, round: 999 };
export const COLUMN_WIDTH = { reading: 760, grid: 1120, dialog: 440 };

const WIDE_FROM = 600;

export const PaletteContext = createContext<Palette>(LIGHT);
export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook that gives these styles in the device's light or dark colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
) {
  const made = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const styles = made.get(palette) ?? StyleSheet.create(make(palette));
    made.set(palette, styles);
    return styles;
  };
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

export const useGutter = (): number => (useIsWide() ? 32 : 24);
