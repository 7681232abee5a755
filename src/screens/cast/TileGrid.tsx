import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array/chunk';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconWell, Tappable, Text, type IconName } from '../../components/kit';
import type { StackRoutes } from '../../shared/routes';
import { themedStyles } from '../../theme/context';
import { useBreakpoints } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

export interface Tile {
  label: ParseKeys;
  icon: IconName;
  open(navigation: NavigationProp<StackRoutes>): void;
}

export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const columns = useBreakpoints().isTablet ? 6 : 3;
  if (tiles.length === 0) return null;

  return (
    <View style={styles.grid}>
      {chunk(tiles, columns).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ label, icon, open }) => (
            <Tappable key={label} onPress={() => open(navigation)} style={styles.tile}>
              <IconWell name={icon} />
              <Text variant="label" centered>
                {t(label)}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
