import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectedTv, useSession } from '../../features/session/context';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';
import { Icon, Tappable, Text } from '../kit';
import { tvIcon } from './tvIcon';

export function TvChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const tv = useConnectedTv();
  const isConnecting = useSession(({ connection }) => connection === 'connecting');
  const color = tv ? 'accent' : 'inkMuted';

  return (
    <Tappable
      accessibilityHint={t('tv.chip.hint')}
      onPress={() => navigation.navigate('DevicePicker')}
      style={styles.target}
    >
      <View style={[layout.row, styles.chip, tv && styles.connected]}>
        <Icon name={tvIcon(tv, tv !== null)} size={17} color={color} />
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {tv?.name ?? t(isConnecting ? 'tv.chip.connecting' : 'tv.chip.none')}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexShrink: 1, maxWidth: 260 },
  chip: { minHeight: 36, paddingHorizontal: 14, borderRadius: radius.pill, backgroundColor: colors.well },
  connected: { backgroundColor: colors.accentSoft },
  name: { flexShrink: 1 },
}));
