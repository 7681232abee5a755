import { useEffect, useState } from 'react';
import type { PermissionKind, PermissionStatus } from '../../ports/permissions';
import { useNotices } from '../notices/context';
import { usePlatform } from '../platform/context';

/** Asks on first use, and reads the answer again when the viewer comes back from the system's settings. */
export function usePermission(kind: PermissionKind): PermissionStatus | 'asking' {
  const { permissions, system } = usePlatform();
  const notices = useNotices();
  const [status, setStatus] = useState<PermissionStatus | 'asking'>('asking');

  useEffect(() => {
    const asked = permissions.request(kind).then(setStatus);
    notices.watch(asked);
    // Android's own prompt also ends in a foreground event, before its answer is in.
    return system.on('foreground', () => notices.watch(asked.then(() => permissions.check(kind)).then(setStatus)));
  }, [kind, notices, permissions, system]);

  return status;
}
