import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/context';
import { layout } from '../../theme/layout';
import type { ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
});

/** An icon on a soft rounded square. */
export function IconWell({ name, size = 44, color = 'accent', fill = 'accentSoft' }: Props & { fill?: ColorName }) {
  const backgroundColor = useColors()[fill];
  return (
    <View style={[layout.centered, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
