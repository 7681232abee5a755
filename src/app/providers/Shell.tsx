import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { DialogsProvider } from '../../components/dialogs/DialogsProvider';
import { NoticeToast } from '../../components/NoticeToast';
import { usePlatform } from '../../features/platform/context';
import { usePreference } from '../../features/settings/context';
import { useScheme } from '../../theme/context';
import { navigationThemes } from '../../theme/navigation';
import { CrashBoundary } from './Breakdown';
import { Themed } from './Themed';

export function Shell({ children }: { children: ReactNode }) {
  const { system } = usePlatform();
  const theme = usePreference('theme');

  useEffect(() => {
    system.setAppearance(theme);
  }, [system, theme]);

  return (
    <Themed theme={theme}>
      <CrashBoundary>
        <Navigation>{children}</Navigation>
      </CrashBoundary>
    </Themed>
  );
}

function Navigation({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer theme={navigationThemes[useScheme()]}>
      <DialogsProvider>{children}</DialogsProvider>
      <NoticeToast />
    </NavigationContainer>
  );
}
