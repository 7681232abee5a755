import { useStore } from 'zustand';
import type { Stage, StageTv } from '../connection';
import { Action, Panel, Row, Setting } from '../controls';

const SKIP_SEC = 30;
const VOLUME_STEP = 5;
const conditions = Object.entries({
  Working: 'normal',
  Slow: 'slow',
  Refusing: 'refusing',
  Unplugged: 'unplugged',
} as const);

export function TvPanel({ shownTv }: Stage) {
  const { tv } = useStore(shownTv);
  return tv && <TvControls {...tv} />;
}

function TvControls({ name, remote, setCondition, ...tv }: StageTv) {
  const { state, positionSec, volume, muted } = useStore(tv.player);
  const condition = useStore(tv.condition);
  const isOff = condition === 'unplugged';
  const isIdle = state !== 'playing' && state !== 'paused';
  return (
    <Panel title={`${name} and its own remote`}>
      <Setting label="State" options={conditions} value={condition} onChange={setCondition} />
      <Row label="Playback">
        <Action label={`−${SKIP_SEC} s`} disabled={isIdle} onPress={() => remote.seek(positionSec - SKIP_SEC)} />
        <Action
          label={state === 'playing' ? 'Pause' : 'Play'}
          disabled={isIdle}
          onPress={state === 'playing' ? remote.pause : remote.play}
        />
        <Action label={`+${SKIP_SEC} s`} disabled={isIdle} onPress={() => remote.seek(positionSec + SKIP_SEC)} />
        <Action label="Stop" disabled={isIdle} onPress={remote.stop} />
      </Row>
      <Row label={`Volume ${volume}`}>
        <Action label="Quieter" disabled={isOff} onPress={() => remote.setVolume(volume - VOLUME_STEP)} />
        <Action label="Louder" disabled={isOff} onPress={() => remote.setVolume(volume + VOLUME_STEP)} />
        <Action label={muted ? 'Unmute' : 'Mute'} disabled={isOff} onPress={() => remote.setMuted(!muted)} />
      </Row>
    </Panel>
  );
}
