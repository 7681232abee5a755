import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import type { Transfer } from './transfer';

export const [TransferContext, useTransfer] = createServiceContext<Transfer>('Transfer');

export const useTransferStatus = () => useStore(useTransfer().status);

export const useTransferJobs = () => useStore(useTransfer().jobs);
