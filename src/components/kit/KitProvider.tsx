import { GluestackUIProvider } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useScheme } from '../../theme/context';
import { gluestackConfig } from '../../theme/gluestack';

/** Sheets and dialogs are drawn from here, so their content sees only the contexts above this. */
export function KitProvider({ children }: { children: ReactNode }) {
  return (
    <GluestackUIProvider config={gluestackConfig} colorMode={useScheme()}>
      {children}
    </GluestackUIProvider>
  );
}
