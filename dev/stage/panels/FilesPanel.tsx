import { useEffect, useRef, useState } from 'react';
import type { Stage } from '../connection';
import { Action, Panel, Row, Switch } from '../controls';

export function FilesPanel({ host, restartApp }: Stage) {
  const [isLow, setLow] = useState(false);
  const [startsApp, setStartsApp] = useState(false);
  const chooser = useRef<HTMLInputElement>(null);

  useEffect(() => void host.files.watchSpace((space) => setLow(space.isLow)), [host]);

  async function handOver(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    await host.files.openInApp(file.name, file.type, new Uint8Array(await file.arrayBuffer()), startsApp);
    input.value = '';
    if (startsApp) restartApp();
  }

  return (
    <Panel title="Files">
      <Switch label="Low space" value={isLow} onChange={host.files.setLowSpace} />
      <Row>
        <Action label="Open a file from another app" onPress={() => chooser.current?.click()} />
        <input ref={chooser} hidden type="file" onChange={({ currentTarget }) => void handOver(currentTarget)} />
      </Row>
      <Switch label="With the app closed" value={startsApp} onChange={setStartsApp} />
    </Panel>
  );
}
