import { useStore } from 'zustand';
import type { Stage } from '../connection';
import { Action, Panel, Row, Setting, Switch } from '../controls';

const places = Object.entries({ 'In front': 'app', Background: 'home', Locked: 'lock' } as const);

export function PhonePanel({ host, phone, restartApp }: Stage) {
  const { hasWifi, showing, notice, wakeLocks, openedLinks } = useStore(phone);
  return (
    <Panel title="Phone">
      <Switch label="Wi-Fi" value={hasWifi} onChange={host.phone.setWifi} />
      <Setting label="App" options={places} value={showing} onChange={host.phone.show} />
      <Row>
        <Action label="Restart the app" onPress={restartApp} />
      </Row>
      {notice && <p>{`Notification: ${notice.title} · ${notice.text}`}</p>}
      {wakeLocks > 0 && <p>The app keeps the screen awake.</p>}
      {openedLinks.length > 0 && <p>Handed to another app: {openedLinks.at(-1)}</p>}
    </Panel>
  );
}
