import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NowPlayingBar } from '../../components/casting/NowPlayingBar';
import type { StackRoutes } from '../../shared/routes';
import { areas } from './areas';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const screens = areas.flatMap((area) => area.screens ?? []);

// Its own provider measures the screen's insets, which lose their bottom while the bar is there.
const aboveNowPlaying = ({ children }: { children: ReactNode }) => (
  <>
    <SafeAreaProvider>{children}</SafeAreaProvider>
    <NowPlayingBar atScreenEdge />
  </>
);

export function AppStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {screens.map(({ name, component, options, showsNowPlaying }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={showsNowPlaying ? aboveNowPlaying : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
