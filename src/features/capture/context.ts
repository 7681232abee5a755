import { useMemo } from 'react';
import { createServiceContext } from '../../shared/serviceContext';
import { useFiles } from '../files/context';
import { useRecords } from '../storage/hooks';
import type { Capture } from './capture';
import { listMemos, type Memo } from './memos';

export const [CaptureContext, useCapture] = createServiceContext<Capture>('Capture');

export function useMemoList(): Memo[] {
  const files = useFiles();
  const records = useRecords(useCapture().memos.records);
  return useMemo(() => listMemos(files, records), [files, records]);
}
