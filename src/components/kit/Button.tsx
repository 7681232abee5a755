import { Button as GluestackButton } from '@gluestack-ui/themed';
import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { opacity, radius, sizes, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTone, type Tone } from './tones';

export interface Action {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

interface Props extends Action {
  tone?: Tone;
  busy?: boolean;
  /** For a screen reader, when the label alone does not say what is acted on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, spokenLabel, icon, tone = 'primary', busy, disabled, onPress, style }: Props) {
  const { ink, backgroundColor } = useTone(tone);
  // When the theme changes, gluestack's own state styles go back to those that the button first had.
  const [isPressed, setIsPressed] = useState(false);
  const isDisabled = disabled || busy;
  const isLink = tone === 'link';
  return (
    <GluestackButton
      aria-label={spokenLabel ?? label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={StyleSheet.flatten([
        styles.button,
        isLink && styles.link,
        { backgroundColor, opacity: isDisabled ? opacity.disabled : isPressed ? opacity.pressed : 1 },
        style,
      ])}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={isLink ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </GluestackButton>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 'auto',
    minHeight: 48,
    minWidth: sizes.touch,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  link: { minHeight: sizes.touch, paddingHorizontal: 0, gap: space.xs },
  label: { flexShrink: 1 },
});
