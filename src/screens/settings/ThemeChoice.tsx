import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Tappable, Text } from '../../components/kit';
import { useSetting } from '../../features/settings/context';
import { useColors } from '../../theme/context';
import { layout } from '../../theme/layout';
import { palettes, radius, space, type Scheme } from '../../theme/tokens';

const themes = ['system', 'light', 'dark'] as const;

export function ThemeChoice() {
  const { t } = useTranslation();
  const colors = useColors();
  const [chosen, choose] = useSetting('theme');

  return (
    <Card role="radiogroup" aria-label={t('settings.theme.title')} style={styles.choices}>
      {themes.map((theme) => {
        const isChosen = theme === chosen;
        const ink = isChosen ? 'accent' : 'inkMuted';
        return (
          <Tappable
            key={theme}
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(theme)}
            style={styles.choice}
          >
            <View style={[styles.preview, { borderColor: isChosen ? colors.accent : colors.line }]}>
              <Miniature scheme={theme === 'dark' ? 'dark' : 'light'} />
              {theme === 'system' && (
                <View style={styles.rightHalf}>
                  <Miniature scheme="dark" left="-100%" />
                </View>
              )}
            </View>
            <View style={styles.name}>
              {isChosen && <Icon name="checkmark-circle" size={16} color={ink} />}
              <Text variant="label" color={ink}>
                {t(`settings.theme.${theme}`)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

/** The Cast tab, very small. */
function Miniature({ scheme, left = 0 }: { scheme: Scheme; left?: 0 | '-100%' }) {
  const { canvas, ink, accent, line } = palettes[scheme];
  return (
    <View style={[StyleSheet.absoluteFill, styles.miniature, { left, backgroundColor: canvas }]}>
      <View style={[styles.title, { backgroundColor: ink }]} />
      <View style={[styles.block, { backgroundColor: accent }]} />
      <View style={[layout.fill, styles.tiles]}>
        {[0, 1, 2].map((tile) => (
          <View key={tile} style={[styles.block, { backgroundColor: line }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row' },
  choice: { flex: 1, gap: space.sm, justifyContent: 'flex-start' },
  preview: { height: 76, overflow: 'hidden', borderWidth: 2, borderRadius: radius.md },
  rightHalf: { flex: 1, marginLeft: '50%', overflow: 'hidden' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  miniature: { padding: space.sm, gap: 5 },
  title: { width: '32%', height: 5, borderRadius: radius.pill },
  block: { flex: 1, borderRadius: 5 },
  tiles: { flexDirection: 'row', gap: space.xs },
});
