import { useEffect, useState } from 'react';
import type { Stage } from '../connection';
import { Panel, Switch } from '../controls';

export function CapturePanel({ host }: Stage) {
  const [isInCall, setIsInCall] = useState(false);
  useEffect(() => void host.capture.watchCall(setIsInCall), [host]);
  return (
    <Panel title="Camera and microphone">
      <Switch label="Incoming call" value={isInCall} onChange={host.capture.setCall} />
    </Panel>
  );
}
