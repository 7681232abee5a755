import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useArrivals, useDocuments } from './context';

const AFTER_FIRST_PAINT_MS = 500;

/** Reads My Documents once the first screen is up, and shows a file that arrives from another app. */
export function useFilesUpkeep() {
  const navigation = useNavigation();
  const { load } = useDocuments();
  const { store, receiveLaunchFiles } = useArrivals();
  const arrival = useStore(store);

  useEffect(() => receiveLaunchFiles(), [receiveLaunchFiles]);

  useEffect(() => {
    const timer = setTimeout(() => void load().catch(noop), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [load]);

  useEffect(() => {
    if (!arrival) return;
    store.setState(null);
    navigation.navigate('Home', { screen: 'Files', params: arrival }, { pop: true });
  }, [arrival, navigation, store]);
}
