import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const marks = {
  chevron: <Icon name="chevron-forward" size={18} color="inkMuted" />,
  check: <Icon name="checkmark-circle" size={24} color="good" />,
  busy: <Spinner />,
};

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  titleLines?: number;
  subtitle?: string;
  subtitleLines?: number;
  leading?: ReactNode;
  mark?: keyof typeof marks;
  /** Controls of their own, beside the part that is pressed. */
  trailing?: ReactNode;
  /** Shows the "more" button. */
  onMore?(): void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  titleColor,
  titleLines = 2,
  subtitle,
  subtitleLines = 2,
  leading,
  mark,
  trailing,
  onMore,
  children,
  ...press
}: Props) {
  const { t } = useTranslation();
  const hasControls = Boolean(trailing ?? onMore);
  const mainStyle = [styles.main, hasControls && styles.besideControls];
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text variant="strong" color={titleColor} numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="inkMuted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {mark && marks[mark]}
    </>
  );

  return (
    <View style={styles.row}>
      {press.onPress ? (
        <Tappable {...press} style={mainStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {onMore && (
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={20}
          tone="muted"
          label={t('common.moreFor', { title })}
          onPress={onMore}
        />
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  besideControls: { paddingRight: space.xs },
  lines: { flex: 1, gap: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
});
