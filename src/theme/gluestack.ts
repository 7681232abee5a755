import { config } from '@gluestack-ui/config';
import { mapValues } from 'es-toolkit/object/mapValues';
import { fonts, palettes } from './tokens';

const { light, dark } = palettes;

/** gluestack's components name a step of a scale, and take lower steps of `primary` and `error` in the dark. */
const scales: Record<string, (step: number) => string> = {
  primary: (step) => (step < 500 ? dark.accent : light.accent),
  error: (step) => (step < 500 ? dark.danger : light.danger),
  backgroundLight: (step) => (step < 100 ? light.card : step < 500 ? light.line : light.ink),
  backgroundDark: (step) => (step > 900 ? dark.theatre : step > 700 ? dark.card : step > 400 ? dark.line : dark.ink),
  textLight: (step) => (step < 100 ? light.onAccent : step < 700 ? light.inkMuted : light.ink),
  textDark: (step) => (step < 300 ? dark.ink : dark.inkMuted),
  borderLight: () => light.line,
  borderDark: () => dark.line,
};

export const gluestackConfig = {
  ...config,
  tokens: {
    ...config.tokens,
    fonts: { ...config.tokens.fonts, heading: fonts.bold, body: fonts.regular },
    colors: mapValues(config.tokens.colors, (stock, token) => {
      const [, scale = '', step] = /^(\D+)(\d+)$/.exec(token) ?? [];
      return scales[scale]?.(Number(step)) ?? stock;
    }),
  },
};
