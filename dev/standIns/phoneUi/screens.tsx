import { noop } from 'es-toolkit/function/noop';
import { useStore } from 'zustand';
import { permissionKinds, permissionNames } from '../../host/phoneState';
import type { Connection } from '../connection';
import { showOverlay } from './overlay';

function showCover(title: string, action: string, onAction: () => void) {
  return showOverlay(
    'cover',
    title,
    <>
      <h1>{title}</h1>
      <button onClick={onAction}>{action}</button>
    </>,
  );
}

function SystemSettings({ host, phone }: Connection) {
  const { permissions } = useStore(phone);
  return (
    <>
      <button onClick={() => void host.phone.show('app')}>Back to Sofabeam</button>
      <h1>Allow Sofabeam to use</h1>
      {permissionKinds.map((kind) => {
        const isOn = (permissions[kind] ?? 'denied') !== 'denied';
        const flip = () => void host.phone.setPermission(kind, isOn ? 'denied' : 'granted');
        return (
          <button key={kind} role="switch" aria-checked={isOn} onClick={flip}>
            {permissionNames[kind]}
          </button>
        );
      })}
    </>
  );
}

/** What the phone shows while the app is not in front. */
export function showPhoneScreens(connection: Connection) {
  const backToApp = () => void connection.host.phone.show('app');
  const screens = {
    app: () => noop,
    home: () => showCover('Sofabeam is in the background', 'Back to Sofabeam', backToApp),
    lock: () => showCover('The phone is locked', 'Unlock', backToApp),
    settings: () => showOverlay('settings', 'System settings', <SystemSettings {...connection} />),
  };
  let hide = noop;
  connection.phone.subscribe(({ showing }, before) => {
    if (showing === before.showing) return;
    hide();
    hide = screens[showing]();
  });
}

export function showStopped(reason: string) {
  showCover(reason, 'Open it here', () => location.reload());
}
