import { AppStack } from './src/app/navigation/AppStack';
import { Launch } from './src/app/providers/Launch';
import type { Platform } from './src/ports/platform';

export function App({ platform }: { platform: Platform }) {
  return (
    <Launch platform={platform}>
      <AppStack />
    </Launch>
  );
}
