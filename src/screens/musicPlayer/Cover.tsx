import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/kit';
import { useColors } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';

const grooves = [20, 23, 26, 29, 32, 35];

/** A record in its sleeve. */
export function Cover({ size }: { size: number }) {
  const { accentSoft, barAccent, onBar, onBarAccent } = useColors();
  return (
    <View
      aria-hidden
      style={[layout.centered, styles.sleeve, { width: size, height: size, backgroundColor: accentSoft }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={62} fill={barAccent} opacity={0.1} />
        <Circle cx={50} cy={50} r={49} fill={barAccent} opacity={0.14} />
        <Circle cx={50} cy={50} r={38} fill={onBarAccent} />
        {grooves.map((groove) => (
          <Circle key={groove} cx={50} cy={50} r={groove} fill="none" stroke={onBar} strokeWidth={0.25} opacity={0.2} />
        ))}
        <Path
          d="M50 50 63 14.3A38 38 0 0 1 79.1 25.6ZM50 50 37 85.7A38 38 0 0 1 20.9 74.4Z"
          fill={onBar}
          opacity={0.08}
        />
        <Circle cx={50} cy={50} r={15} fill={barAccent} />
      </Svg>
      <View>
        <Icon name="musical-notes" size={Math.round(size * 0.15)} color="onBarAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ sleeve: { alignSelf: 'center', borderRadius: radius.xl, overflow: 'hidden' } });
