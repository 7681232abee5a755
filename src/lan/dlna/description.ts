import { parseUrl } from '../../shared/parseUrl';
import { z } from 'zod';
import type { MirrorOnlyDevice } from '../../ports/castDriver';
import { CastError } from '../../shared/castError';
import type { ServiceName } from './soap';
import { parseXml, xmlText } from './xml';

const MAX_LABEL_CHARACTERS = 128;
const MAX_URL_CHARACTERS = 2048;
const SPEAKER_TYPE = /ZonePlayer|MultiroomSpk/i;
const MIRROR_ONLY_MAKER = /roku|amazon/i;

export interface RendererDescription extends MirrorOnlyDevice {
  controlUrl: string;
  volumeUrl: string | null;
  formatsUrl: string | null;
  audioOnly: boolean;
}

export type Description =
  { kind: 'renderer'; device: RendererDescription } | { kind: 'mirrorOnly' | 'other'; device: MirrorOnlyDevice };

/** The children of a list element, of which XML may give none, one or many. */
const listOf = (name: string) =>
  z
    .record(z.string(), z.unknown())
    .catch({})
    .transform((list) => [list[name]].flat().filter((child): child is unknown => typeof child === 'object'));

const deviceShape = z.object({
  UDN: xmlText,
  deviceType: xmlText,
  friendlyName: xmlText,
  manufacturer: xmlText,
  modelName: xmlText,
  serviceList: listOf('service').pipe(z.array(z.object({ serviceType: xmlText, controlURL: xmlText }))),
  deviceList: listOf('device'),
});
const documentShape = z.object({ root: z.object({ URLBase: xmlText, device: deviceShape }) });

type DeviceNode = z.infer<typeof deviceShape>;

const withEmbedded = (node: DeviceNode): DeviceNode[] => [
  node,
  ...node.deviceList.flatMap((child) => withEmbedded(deviceShape.parse(child))),
];

/** By exact name, since GroupRenderingControl is not RenderingControl, and at any version. */
const controlPathOf = (node: DeviceNode, service: ServiceName) =>
  node.serviceList.find(({ serviceType }) => serviceType.split(':')[3] === service)?.controlURL;

const toLabel = (text: string) =>
  [...text.slice(0, MAX_LABEL_CHARACTERS * 2).replace(/[\s\p{Cc}]+/gu, ' ')]
    .slice(0, MAX_LABEL_CHARACTERS)
    .join('')
    .trim();

function identify(node: DeviceNode, address: string): MirrorOnlyDevice {
  const model = toLabel(node.modelName) || toLabel(node.manufacturer);
  const name = toLabel(node.friendlyName) || model || address;
  return { id: toLabel(node.UDN) || `${name}@${address}`, name, model, address };
}

/** The URL, if it is plain HTTP to that host. No device gets to send the phone anywhere but to itself. */
export function urlOnHost(address: string, reference: string, base?: string): string | null {
  const url = parseUrl(reference, base);
  const staysThere = url?.protocol === 'http:' && url.hostname === address && !url.username && !url.password;
  return staysThere && url.href.length <= MAX_URL_CHARACTERS ? url.href : null;
}

export function parseDescription(xml: string, location: string): Description {
  const { root } = parseXml(xml, documentShape);
  const address = new URL(location).hostname;
  const nodes = withEmbedded(root.device);
  const renderer = nodes.find((node) => controlPathOf(node, 'AVTransport'));
  if (!renderer) {
    const onlyMirrors = MIRROR_ONLY_MAKER.test(`${root.device.manufacturer} ${root.device.deviceType}`);
    return { kind: onlyMirrors ? 'mirrorOnly' : 'other', device: identify(root.device, address) };
  }

  const base = urlOnHost(address, root.URLBase) ?? location;
  const urlOf = (service: ServiceName) => {
    const path = controlPathOf(renderer, service);
    // Without "./", a colon in a relative path would read as the end of a scheme.
    return path ? urlOnHost(address, /^(\w+:\/)?\//.test(path) ? path : `./${path}`, base) : null;
  };
  const controlUrl = urlOf('AVTransport');
  if (!controlUrl) throw new CastError('badReply', 'The control URL points away from the device');
  return {
    kind: 'renderer',
    device: {
      ...identify(renderer, address),
      controlUrl,
      volumeUrl: urlOf('RenderingControl'),
      formatsUrl: urlOf('ConnectionManager'),
      audioOnly: nodes.some(({ deviceType }) => SPEAKER_TYPE.test(deviceType)),
    },
  };
}
