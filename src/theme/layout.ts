import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, space } from './tokens';

export function useBreakpoints() {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < 360,
    isShort: height < 680,
    isFlat: height < 480 && width > height,
    isTablet: width >= sizes.tablet,
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Gutters, and a width that stays readable on a tablet. */
  column: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center', paddingHorizontal: space.gutter },
});
