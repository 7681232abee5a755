import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import type { Renewal, RenewalAttempt } from './renewal';

export const [RenewalContext, useRenewal] = createServiceContext<Renewal>('Renewal');

export const useRenewalAttempt = (): RenewalAttempt | null => useStore(useRenewal().store, ({ attempt }) => attempt);
