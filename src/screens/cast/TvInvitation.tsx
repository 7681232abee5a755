import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Button, Card, Text } from '../../components/kit';
import { useSavedDevices } from '../../features/devices/context';
import { useRecords } from '../../features/storage/hooks';
import { useHasWifi } from '../../features/wifi/context';
import { themedStyles, useColors } from '../../theme/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

/** Stays until the viewer has connected to a TV for the first time. */
export function TvInvitation() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet } = useBreakpoints();
  const hasWifi = useHasWifi();
  if (useRecords(useSavedDevices()).length > 0) return null;

  return (
    <Card style={isTablet && layout.row}>
      <View style={[layout.row, styles.pitch, isTablet && layout.fill]}>
        <View aria-hidden style={styles.picture}>
          <PhoneAndTv />
        </View>
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {t('castTab.invitation.title')}
          </Text>
          <Text variant="note" color="inkMuted">
            {t('castTab.invitation.message')}
          </Text>
        </View>
      </View>
      <Button
        tone="soft"
        icon="search"
        label={t('castTab.invitation.action')}
        disabled={!hasWifi}
        onPress={() => navigation.navigate('DevicePicker')}
      />
    </Card>
  );
}

function PhoneAndTv() {
  const { ink, card, accent, barAccent, onBar } = useColors();
  return (
    <Svg width={96} height={84} viewBox="0 0 96 84">
      <Rect x={35} y={24} width={51} height={34} rx={4} fill={barAccent} stroke={ink} strokeWidth={3} />
      <Path d="M56 34v14l12-7z" fill={onBar} />
      <Path d="M51 65h19" stroke={ink} strokeWidth={3} strokeLinecap="round" />
      <Rect x={10} y={38} width={16} height={28} rx={4} fill={card} stroke={ink} strokeWidth={2.5} />
      <Circle cx={18} cy={52} r={3} fill={accent} />
      <Path
        d="M18 31q6-20 30-14"
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 5"
      />
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  pitch: { gap: space.md },
  picture: { borderRadius: radius.md, backgroundColor: colors.accentSoft },
}));
