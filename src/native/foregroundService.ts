import { isEqual } from 'es-toolkit/predicate/isEqual';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { PermissionsAndroid, Platform } from 'react-native';
import service from 'react-native-background-actions';
import type { System } from '../ports/system';
import { onActive } from './appState';

type Notice = NonNullable<Parameters<System['keepRunning']>[0]>;

const START_TIMEOUT_MS = 10_000;
const FIRST_API_TO_ASK_FOR_NOTIFICATIONS = 33;

const wording = ({ title, text }: Notice) => ({ taskTitle: title, taskDesc: text });

/** Resolves once the task runs, not once it is requested: Android kills an app that stops a service in between. */
function start(notice: Notice) {
  const running = new Promise<void>((resolve, reject) => {
    function runUntilStopped() {
      resolve();
      return new Promise<void>(noop);
    }
    service
      .start(runUntilStopped, {
        ...wording(notice),
        taskName: 'casting',
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        foregroundServiceType: ['connectedDevice'],
      })
      .catch(reject);
  });
  return pTimeout(running, { milliseconds: START_TIMEOUT_MS });
}

/** Android stops timers when the app leaves the screen, unless a task runs in a foreground service. */
export function createForegroundService(): System['keepRunning'] {
  const inTurn = pLimit(1);
  let wanted: Notice | null = null;
  let shown: Notice | null = null;

  async function apply() {
    const notice = wanted;
    if (notice && shown) await service.updateNotification(wording(notice));
    else if (notice) await start(notice);
    else if (shown) await service.stop();
    shown = notice;
    if (notice) askToNotify().catch(noop);
  }

  /** Android refuses a start from the background. The cast goes on, and the next return to the app tries again. */
  function update() {
    inTurn(apply).catch(noop);
  }

  /** The service runs whatever the answer, but a notification from before the grant must be posted again. */
  const askToNotify = once(async () => {
    if (Number(Platform.Version) < FIRST_API_TO_ASK_FOR_NOTIFICATIONS) return;
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    update();
  });

  onActive(() => {
    if (!shown) update();
  });

  return (notice) => {
    if (isEqual(notice, wanted)) return;
    wanted = notice;
    update();
  };
}
