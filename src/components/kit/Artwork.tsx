import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { themedStyles, useColors } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ProgressLine } from './ProgressBar';
import { LiveTag } from './Tag';

const icons = {
  video: 'film',
  audio: 'musical-notes',
  photo: 'image',
  memo: 'mic',
  folder: 'folder',
  other: 'document',
} satisfies Record<string, IconName>;

interface Props {
  kind?: keyof typeof icons;
  uri?: string | null;
  /** Fills its parent's width when left out. */
  width?: number;
  aspectRatio?: number;
  fit?: 'cover' | 'contain';
  /** How much has been watched, from 0 to 1. */
  progress?: number | null;
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A picture over the placeholder for its kind, which shows while the picture loads and if it never does. */
export function Artwork({
  kind = 'video',
  uri,
  width,
  aspectRatio = 16 / 9,
  fit = 'cover',
  progress,
  isLive,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const isLarge = width === undefined || width > 120;
  return (
    <View
      style={[layout.centered, styles.frame, isLarge && styles.large, { width: width ?? '100%', aspectRatio }, style]}
    >
      {isLarge && <Ripples />}
      <Icon name={icons[kind]} size={isLarge ? 36 : 20} color="accent" />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isLive && (
        <View style={styles.live}>
          <LiveTag />
        </View>
      )}
      {!isLive && progress ? <ProgressLine value={progress} style={styles.progress} /> : null}
      {children}
    </View>
  );
}

function Ripples() {
  const { accent } = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
        {[28, 48, 70].map((size) => (
          <Circle key={size} cx={80} cy={45} r={size} fill={accent} opacity={0.06} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { backgroundColor: colors.accentSoft, borderRadius: radius.sm, overflow: 'hidden' },
  large: { borderRadius: radius.md },
  live: { position: 'absolute', left: space.xs, bottom: space.xs },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
