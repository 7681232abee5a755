import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCastSession } from '../session/context';
import { useRenewal } from './context';

/**
 * For the screen that holds the tabs: takes the viewer to the page of an expired link, and back to the Remote.
 * While another screen covers the tabs, such as a recording, it leaves the offer of a fresh link to the Remote.
 */
export function useRenewalOnExpiry(): void {
  const navigation = useNavigation();
  const renewal = useRenewal();
  const session = useCastSession();

  useEffect(() => {
    const show = (screen: 'Browser' | 'Remote') => navigation.isFocused() && navigation.navigate('Home', { screen });
    const subscriptions = [
      session.on('linkExpired', (entry) => navigation.isFocused() && renewal.start(entry)),
      renewal.on('started', () => show('Browser')),
      renewal.on('renewed', () => show('Remote')),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, renewal, session]);
}
