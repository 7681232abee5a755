import {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicator,
  ActionsheetDragIndicatorWrapper,
} from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTransition } from '../../theme/motion';
import { sizes, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePresence } from './usePresence';

interface Props {
  isOpen: boolean;
  title: string;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, scrolls = true, onClose, children }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const transition = useTransition();
  const maxHeight = height - insets.top - sizes.touch;
  if (!usePresence(isOpen)) return null;

  return (
    <Actionsheet isOpen={isOpen} onClose={onClose}>
      <ActionsheetBackdrop {...transition} />
      <ActionsheetContent
        aria-label={title}
        accessibilityViewIsModal
        h="auto"
        shadowOpacity={0}
        {...transition}
        style={{ ...styles.sheet, maxHeight, paddingBottom: insets.bottom }}
      >
        <ActionsheetDragIndicatorWrapper>
          <ActionsheetDragIndicator style={styles.grip} />
        </ActionsheetDragIndicatorWrapper>
        <View style={[layout.row, styles.header]}>
          <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
        </View>
        {scrolls ? (
          <ScrollView style={styles.body} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
      </ActionsheetContent>
    </Actionsheet>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center', paddingHorizontal: 0, paddingTop: space.xs },
  grip: { width: 36 },
  header: { alignSelf: 'stretch', paddingLeft: space.gutter, paddingRight: space.sm, paddingBottom: space.xs },
  body: { alignSelf: 'stretch', flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
