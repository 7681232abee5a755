import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useNotices } from '../notices/context';
import { useWifiStatus } from '../wifi/context';
import { useCastSession } from './context';
import type { CastRequest } from './lineup';

interface CastOptions {
  /** With no TV connected, tries the last one before asking the viewer to pick. */
  tryLastTv?: boolean;
  /** For a screen with controls of its own. */
  stayHere?: boolean;
}

/** Casts, by way of Device Picker if need be, and opens the Remote. Resolves with whether the cast was started. */
export function useCast(): (request: CastRequest, options?: CastOptions) => Promise<boolean> {
  const navigation = useNavigation();
  const session = useCastSession();
  const notices = useNotices();
  const wifi = useWifiStatus();

  return useCallback(
    async (request, { tryLastTv = false, stayHere = false } = {}) => {
      const viewerPicksTv = () =>
        new Promise<boolean>((resolve) => {
          // A second tap finds the picker open already.
          if (!navigation.isFocused()) return resolve(false);
          const unsubscribe = navigation.addListener('focus', () => {
            unsubscribe();
            resolve(session.ensureTv(false));
          });
          navigation.navigate('DevicePicker');
        });

      if (!wifi.getState().address) {
        notices.show({ tone: 'problem', message: t('casting.needsWifi') });
        return false;
      }
      if (!(await session.ensureTv(tryLastTv)) && !(await viewerPicksTv())) return false;
      session.cast(request);
      if (!stayHere) navigation.navigate('Home', { screen: 'Remote' }, { pop: true });
      return true;
    },
    [navigation, notices, session, wifi],
  );
}
