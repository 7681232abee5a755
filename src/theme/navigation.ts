import type { Theme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object/mapValues';
import { fonts, palettes } from './tokens';

// Each weight is a family of its own: asking Android for a weight as well brings the system font back.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const navigationThemes = mapValues(palettes, (colors, scheme): Theme => ({
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.card,
    text: colors.ink,
    border: colors.line,
    notification: colors.danger,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.semiBold),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
}));
