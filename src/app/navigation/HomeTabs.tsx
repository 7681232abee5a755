import { BottomTabBar, createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NowPlayingBar } from '../../components/casting/NowPlayingBar';
import { Icon } from '../../components/kit';
import { useFilesUpkeep } from '../../features/files/useFilesUpkeep';
import { useRenewalOnExpiry } from '../../features/renewal/useRenewalOnExpiry';
import type { TabRoutes } from '../../shared/routes';
import { useColors } from '../../theme/context';
import { sizes, typeScale } from '../../theme/tokens';
import { areas } from './areas';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabs = areas.flatMap((area) => area.tab ?? []);

export function HomeTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useRenewalOnExpiry();
  useFilesUpkeep();

  return (
    <Tabs.Navigator
      tabBar={(props) => <Bars {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.inkMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.tag,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      {tabs.map(({ name, component, label, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(label),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? activeIcon : icon} size={24} color={focused ? 'accent' : 'inkMuted'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

function Bars(props: BottomTabBarProps) {
  const isOnRemote = props.state.routes[props.state.index]?.name === 'Remote';
  return (
    <>
      {!isOnRemote && <NowPlayingBar />}
      <BottomTabBar {...props} />
    </>
  );
}
