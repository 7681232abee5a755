import { randomUUID } from 'expo-crypto';
import { TransferContext } from '../features/transfer/context';
import { createTransfer } from '../features/transfer/transfer';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import { provide } from './provide';

export async function startTransferServices(
  platform: Platform,
  casting: CastingServices,
  { documents }: FilesServices,
) {
  const transfer = createTransfer({ ...platform, ...casting, documents, newId: randomUUID });
  return { providers: [provide(TransferContext, transfer)] };
}
