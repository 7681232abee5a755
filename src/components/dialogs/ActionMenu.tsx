import { compact } from 'es-toolkit/array/compact';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { IconWell, Sheet, Tappable, Text } from '../kit';
import type { Menu, MenuAction } from './context';
import type { Closable } from './DialogFrame';

export function ActionMenu({ actions, ...sheet }: Menu & Closable) {
  function choose(action: MenuAction) {
    if (!sheet.isOpen) return;
    sheet.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheet}>
      <View>
        {compact(actions).map((action) => (
          <Tappable
            key={action.label}
            disabled={action.disabled}
            onPress={() => choose(action)}
            style={[layout.row, styles.item]}
          >
            <IconWell
              name={action.icon}
              size={40}
              {...(action.destructive && { color: 'danger', fill: 'dangerSoft' })}
            />
            <Text variant="strong" color={action.destructive ? 'danger' : 'ink'} style={layout.fill}>
              {action.label}
            </Text>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ item: { minHeight: 52, gap: space.md } });
