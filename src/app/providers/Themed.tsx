import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SchemeContext } from '../../theme/context';
import { layout } from '../../theme/layout';
import { palettes, type Scheme } from '../../theme/tokens';

export function Themed({ theme, children }: { theme: Scheme | 'system'; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { canvas } = palettes[scheme];

  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[layout.fill, { backgroundColor: canvas }]}>{children}</View>
    </SchemeContext>
  );
}
