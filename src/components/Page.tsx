import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/context';
import { layout, useBreakpoints } from '../theme/layout';
import { sizes, space } from '../theme/tokens';
import { TvChip } from './casting/TvChip';
import { IconButton, Text } from './kit';

interface BodyProps {
  /** False for a screen that lays itself out, such as a list; `layout.column` then gives it gutters. */
  scrolls?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  children: ReactNode;
}

interface TabPageProps extends BodyProps {
  title: string;
  /** For content that needs all the height of a phone on its side. */
  hidesHeaderWhenFlat?: boolean;
}

/** The frame of a tab: its title and the TV chip. */
export function TabPage({ title, hidesHeaderWhenFlat, ...body }: TabPageProps) {
  const { isFlat } = useBreakpoints();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.header, styles.tabHeader, hidesHeaderWhenFlat && isFlat && styles.hidden]}>
        <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.tabTitle}>
          {title}
        </Text>
        <TvChip />
      </View>
      <Body {...body} />
    </View>
  );
}

interface StackPageProps extends BodyProps {
  title: string;
  /** At the header's far end: a link button or icon buttons. */
  trailing?: ReactNode;
  onBack?(): void;
}

/** The frame of a screen opened over the tabs: back, its title and an action. */
export function StackPage({ title, trailing, onBack, ...body }: StackPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const minWidth = trailing ? 76 : sizes.touch - space.md;
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>
        <View style={[styles.side, { minWidth }]}>
          <IconButton
            icon="chevron-back"
            iconSize={24}
            tone="link"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
            style={styles.back}
          />
        </View>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <View style={[styles.side, styles.end, { minWidth }]}>{trailing}</View>
      </View>
      <Body {...body} />
    </View>
  );
}

function Body({ scrolls = true, wide, children }: BodyProps) {
  const styles = useStyles();
  if (!scrolls) return <View style={layout.fill}>{children}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[layout.column, styles.content, wide && styles.wide]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: sizes.touch + space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  tabHeader: { justifyContent: 'space-between', gap: space.lg },
  hidden: { display: 'none' },
  tabTitle: { flexShrink: 0, maxWidth: '70%' },
  title: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xl },
  wide: { maxWidth: '100%' },
}));
