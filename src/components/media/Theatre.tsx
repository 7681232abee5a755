import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SchemeContext, themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { IconButton, Text } from '../kit';

/** The frame of a screen that shows a picture: black in both schemes. */
export function Theatre({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <SchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.theatre}>{children}</View>
    </SchemeContext>
  );
}

export function TheatreHeader({ title, subtitle, style, children }: ViewProps & { title: string; subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top + space.md,
    paddingBottom: space.md,
    paddingLeft: left + space.sm,
    paddingRight: right + space.gutter,
  };
  return (
    <View style={[layout.row, padding, style]}>
      <IconButton icon="chevron-back" iconSize={24} label={t('common.back')} onPress={navigation.goBack} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text role="status" variant="caption" color="onBarMuted" numberOfLines={1} tabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ theatre: { flex: 1, backgroundColor: colors.theatre } }));
