import type { PermissionKind, PermissionStatus } from '../../../src/ports/permissions';
import { shareStore } from '../../rpc/sharing';
import type { HostContext, HostPart } from '../part';
import type { PhoneState } from '../phoneState';

export function phonePart({ phone }: HostContext) {
  const controls = {
    state: phone.getState,
    setWifi: (hasWifi: boolean) => phone.setState({ hasWifi }),
    /** With no status, the phone will ask again. */
    setPermission: (kind: PermissionKind, status?: PermissionStatus) =>
      phone.setState(({ permissions }) => ({ permissions: { ...permissions, [kind]: status } })),
    show: (showing: PhoneState['showing']) => phone.setState({ showing }),
  };

  return {
    controls,
    forStage: (signal) => ({ ...controls, watch: shareStore(phone, signal) }),
    forApp(signal) {
      controls.show('app');
      signal.addEventListener('abort', () => phone.setState({ notice: null, wakeLocks: 0 }));
      return {
        ...controls,
        watch: shareStore(phone, signal),
        setNotice: (notice: PhoneState['notice']) => phone.setState({ notice }),
        setAppearance: (appearance: PhoneState['appearance']) => phone.setState({ appearance }),
        addWakeLocks: (count: number) => phone.setState(({ wakeLocks }) => ({ wakeLocks: wakeLocks + count })),
        openLink: (url: string) => phone.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, url] })),
      };
    },
  } satisfies HostPart;
}
