import pLimit from 'p-limit';
import type { PermissionKind, Permissions, PermissionStatus } from '../../src/ports/permissions';
import { permissionNames } from '../host/phoneState';
import type { Connection } from './connection';
import { ask } from './phoneUi/ask';

export function createPermissions({ host, phone }: Connection): Permissions {
  const oneAtATime = pLimit(1);

  async function prompt(kind: PermissionKind) {
    const status = await ask<PermissionStatus>(`Allow “Sofabeam” to use your ${permissionNames[kind].toLowerCase()}?`, {
      Allow: 'granted',
      ...(kind === 'photoLibrary' && { 'Limit access': 'limited' }),
      'Don’t allow': 'denied',
    });
    await host.phone.setPermission(kind, status);
    return status;
  }

  return {
    request: (kind) => oneAtATime(() => phone.getState().permissions[kind] ?? prompt(kind)),
    check: async (kind) => phone.getState().permissions[kind] ?? 'denied',
    openSettings: () => host.phone.show('settings'),
  };
}
