import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '../../theme/context';
import { typeScale, type ColorName } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
  /** Figures of equal width, for numbers that change. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, tabular, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typeScale[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
