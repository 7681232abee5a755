import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon, Text } from '../../components/kit';
import { themedStyles } from '../../theme/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

const rings = [
  { scale: 1, opacity: 0.07 },
  { scale: 0.78, opacity: 0.08 },
  { scale: 0.56, opacity: 0.1 },
  { scale: 0.35, opacity: 1 },
];

export function Radar({ isScanning }: { isScanning: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useBreakpoints().isShort ? 112 : 188;
  const spread = useSharedValue(0);
  const wave = useAnimatedStyle(() => ({ opacity: 0.4 * (1 - spread.get()), transform: [{ scale: spread.get() }] }));

  useEffect(() => {
    spread.set(isScanning ? withRepeat(withTiming(1, { duration: 1800 }), -1) : 0);
  }, [isScanning, spread]);

  return (
    <View style={styles.radar}>
      <View style={[layout.centered, { width: size, height: size }]}>
        <Animated.View style={[styles.ring, wave]} />
        {rings.map(({ scale, opacity }) => (
          <View key={scale} style={[styles.ring, { opacity, transform: [{ scale }] }]} />
        ))}
        <Icon name="tv" size={size * 0.16} color="onAccent" />
      </View>
      <Text aria-live="polite" variant="note" color="inkMuted" centered>
        {t(isScanning ? 'picker.scanning' : 'picker.listening')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  radar: { alignItems: 'center', gap: space.md },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
