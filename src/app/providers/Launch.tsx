import '../../i18n';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import regular from '../../../assets/fonts/Figtree_400Regular.ttf';
import semiBold from '../../../assets/fonts/Figtree_600SemiBold.ttf';
import bold from '../../../assets/fonts/Figtree_700Bold.ttf';
import type { Platform } from '../../ports/platform';
import { fonts } from '../../theme/tokens';
import { startServices } from '../services';
import { ServicesProvider } from '../ServicesProvider';
import { Breakdown } from './Breakdown';
import { queries } from './queries';
import { Shell } from './Shell';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

const fontFiles = { ...Ionicons.font, [fonts.regular]: regular, [fonts.semiBold]: semiBold, [fonts.bold]: bold };

interface Props {
  platform: Platform;
  children: ReactNode;
}

export function Launch(props: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queries}>
          <OnceLoaded {...props} />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing, and so leaves the splash up, until the fonts and the records, with the theme among them, are in. */
function OnceLoaded({ platform, children }: Props) {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const {
    data: services,
    isFetched,
    refetch,
  } = useQuery({
    queryKey: ['services'],
    queryFn: () => startServices(platform),
    staleTime: 'static',
    gcTime: Infinity,
  });

  if (!isFetched || !(hasFonts || fontError)) return null;
  if (!services) {
    return (
      <Themed theme="system">
        <Breakdown cause="storageFailed" onRetry={() => void refetch({ cancelRefetch: false })} />
      </Themed>
    );
  }
  return (
    <ServicesProvider services={services}>
      <Shell>{children}</Shell>
    </ServicesProvider>
  );
}
