import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../../components/kit';
import type { Folder, FolderId } from '../../features/files/records';
import { space } from '../../theme/tokens';

export function Breadcrumbs({ trail, onOpen }: { trail: Folder[]; onOpen(folderId: FolderId): void }) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const above = [{ id: null, name: t('files.title') }, ...trail.slice(0, -1)];
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t('files.location')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.trail}
      onLayout={showEnd}
      onContentSizeChange={showEnd}
    >
      {above.map(({ id, name }) => (
        <Fragment key={id ?? 'top'}>
          <Tappable onPress={() => onOpen(id)}>
            <Text variant="label" color="accent" centered numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Tappable>
          <Icon name="chevron-forward" size={14} color="inkMuted" />
        </Fragment>
      ))}
      <Text role="heading" variant="label" numberOfLines={1} style={styles.name}>
        {trail.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { alignItems: 'center', gap: space.xs },
  name: { maxWidth: 160 },
});
