import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconWell, Row, Text } from '../../components/kit';
import { shortAddress, siteName } from '../../features/browser/address';
import { useBrowser } from '../../features/browser/context';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, sizes } from '../../theme/tokens';

interface Props {
  site: { title: string; url: string };
  isBookmark?: boolean;
  trailing?: ReactNode;
}

export function SiteRow({ site: { title, url }, isBookmark, trailing }: Props) {
  const browser = useBrowser();
  return (
    <Row
      title={title || siteName(url)}
      titleLines={1}
      subtitle={shortAddress(url)}
      subtitleLines={1}
      leading={isBookmark ? <IconWell name="bookmark" /> : <Monogram name={siteName(url)} />}
      trailing={trailing}
      onPress={() => browser.open(url)}
    />
  );
}

/** Fetching a site's own icon would tell it each time the start page opens. */
function Monogram({ name }: { name: string }) {
  const styles = useStyles();
  const [initial = ''] = name;
  if (/[\d[]/.test(initial)) return <IconWell name="globe-outline" color="inkMuted" fill="well" />;
  return (
    <View aria-hidden style={[layout.centered, styles.monogram]}>
      <Text variant="title" color="inkMuted" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  monogram: { width: sizes.touch, height: sizes.touch, borderRadius: radius.md, backgroundColor: colors.well },
}));
