import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import type { Collection } from '../storage/collection';
import type { Arrivals } from './arrivals';
import type { Documents } from './documents';
import type { Importer } from './importer';
import type { Pictures } from './pictures';
import type { MediaFile } from './records';
import type { Sort } from './sorting';

export const [DocumentsContext, useDocuments] = createServiceContext<Documents>('Documents');
export const [PicturesContext, usePictures] = createServiceContext<Pictures>('Pictures');
export const [ImporterContext, useImporter] = createServiceContext<Importer>('Importer');
export const [ArrivalsContext, useArrivals] = createServiceContext<Arrivals>('Arrivals');
export const [StoredSortContext, useStoredSort] = createServiceContext<Collection<Sort>>('StoredSort');

/** A failure to load shows in the store's status. */
function useLoadedStore() {
  const { load, store } = useDocuments();
  useEffect(() => void load().catch(noop), [load]);
  return store;
}

export const useDocumentsStatus = () => useStore(useLoadedStore(), ({ status }) => status);

/** Every file in My Documents, in no order. */
export const useFiles = (): readonly MediaFile[] => useStore(useLoadedStore(), ({ files }) => files);

export const useTree = () => useStore(useLoadedStore(), ({ tree }) => tree());
