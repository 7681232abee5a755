import { useStore } from 'zustand';
import { permissionKinds, permissionNames } from '../../host/phoneState';
import type { Stage } from '../connection';
import { Panel, Setting } from '../controls';

const answers = Object.entries({ Ask: undefined, Allow: 'granted', Limit: 'limited', Deny: 'denied' } as const);

export function PermissionsPanel({ host, phone }: Stage) {
  const { permissions } = useStore(phone);
  return (
    <Panel title="Permissions">
      {permissionKinds.map((kind) => (
        <Setting
          key={kind}
          label={permissionNames[kind]}
          options={answers.filter(([, status]) => status !== 'limited' || kind === 'photoLibrary')}
          value={permissions[kind]}
          onChange={(status) => host.phone.setPermission(kind, status)}
        />
      ))}
    </Panel>
  );
}
