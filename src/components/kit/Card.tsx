import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/context';
import { radius, space } from '../../theme/tokens';

/** A padded card for free content. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.item, styles.first, styles.last, styles.padded, style]} />;
}

/** One slice of a grouped card, for the rows of a virtualised list. */
export function GroupItem({ isFirst, isLast, style, ...props }: ViewProps & { isFirst: boolean; isLast: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.item, isFirst && styles.first, isLast && styles.last, style]} />;
}

/** A few rows on one card, with a line between them. */
export function Group({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg, borderBottomWidth: 1 },
  padded: { padding: space.md, gap: space.md },
}));
