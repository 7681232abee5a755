import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Tappable, Text } from '../../components/kit';
import { useNotices } from '../../features/notices/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';

/** What to type on the computer. */
export function AddressCard({ url, code }: { url: string; code: string }) {
  const { t } = useTranslation();
  const notices = useNotices();
  const { isNarrow } = useBreakpoints();

  async function copy() {
    if (await Clipboard.setStringAsync(url)) notices.show({ message: t('transfer.copied') });
  }

  return (
    <Card style={styles.card}>
      <Text variant="note" color="inkMuted" centered>
        {t('transfer.open')}
      </Text>
      <Tappable
        aria-label={t('transfer.copyAddress', { url })}
        onPress={() => notices.watch(copy())}
        style={[layout.row, layout.centered]}
      >
        <Text variant={isNarrow ? 'heading' : 'title'} color="accent" centered style={styles.address}>
          {url}
        </Text>
        <Icon name="copy-outline" size={18} color="accent" />
      </Tappable>
      <Text variant="note" color="inkMuted" centered style={styles.second}>
        {t('transfer.enterCode')}
      </Text>
      <Text
        role="img"
        aria-label={t('transfer.spokenCode', { digits: [...code].join(' ') })}
        variant="display"
        centered
        tabular
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xl },
  address: { flexShrink: 1 },
  second: { paddingVertical: space.sm },
  code: { fontSize: 32, lineHeight: 38, letterSpacing: 4 },
});
