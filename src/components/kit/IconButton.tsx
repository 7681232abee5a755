import { radius, sizes } from '../../theme/tokens';
import { layout } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { useTone, type Tone } from './tones';

interface Props extends Omit<TappableProps, 'onPress' | 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  size?: number;
  iconSize?: number;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  tone = 'plain',
  size = sizes.touch,
  iconSize = size / 2,
  onPress,
  style,
  ...props
}: Props) {
  const { ink, backgroundColor } = useTone(tone);
  return (
    <Tappable
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      style={[layout.centered, { width: size, height: size, borderRadius: radius.pill, backgroundColor }, style]}
    >
      <Icon name={icon} size={iconSize} color={ink} />
    </Tappable>
  );
}
