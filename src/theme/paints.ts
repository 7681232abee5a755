import { useScheme } from './context';
import { palettes } from './tokens';

const light = {
  ...palettes.light,
  wall: '#f9e5cb',
  lamplight: '#fdf1df',
  floor: '#f1d4ad',
  shadow: '#e3bf8f',
  wood: '#c98b4e',
  woodShade: '#a96c34',
  casing: '#231c14',
  rim: '#231c14',
  standby: '#40352a',
  faint: '#d6c7b1',
  leaf: '#5f8a55',
  leafShade: '#44703f',
  hand: '#d99a6c',
  handShade: '#a9683e',
  skyHigh: '#e07a45',
  sky: '#ef9b52',
  skyLow: '#f8c27a',
  sun: '#fff3dc',
  farHill: '#8a4148',
  nearHill: '#46243a',
};

const paints = {
  light,
  dark: {
    ...light,
    ...palettes.dark,
    wall: '#2c2114',
    lamplight: '#3d2c17',
    floor: '#21180e',
    shadow: '#150f08',
    wood: '#7a5127',
    woodShade: '#573817',
    casing: '#0c0a07',
    rim: '#8a7861',
    standby: '#1f1a15',
    faint: '#5c4f40',
    leaf: '#5b7d4c',
    leafShade: '#3d5c37',
  },
};

/** What illustrations are drawn with: the scheme's colours, and those of a living room by day or by night. */
export const usePaints = () => paints[useScheme()];

const kindColors = {
  light: { video: palettes.light.accent, audio: '#7d4477', photo: '#4f8a5b', memo: '#e0962f', other: '#a2947f' },
  dark: { video: palettes.dark.accent, audio: '#d39bcb', photo: '#8bd19f', memo: '#e0705a', other: '#8a7861' },
};

/** Tells the kinds of file apart in a chart. */
export const useKindColors = () => kindColors[useScheme()];
