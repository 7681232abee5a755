import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../theme/context';
import type { ColorName } from '../../theme/tokens';
import { Text } from './Text';

export function Tag({ label, color = 'ink', fill = 'well' }: { label: string; color?: ColorName; fill?: ColorName }) {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function LiveTag() {
  const { t } = useTranslation();
  return <Tag label={t('common.live')} color="onBar" fill="live" />;
}

const styles = StyleSheet.create({ tag: { borderRadius: 5, paddingHorizontal: 6, paddingVertical: 1 } });
