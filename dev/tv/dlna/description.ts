import type { DlnaQuirks } from './quirks';
import { element, toDocument, toText } from './wire';

export const RENDERER_PATH = '/upnp/renderer.xml';
export const DIAL_PATH = '/upnp/dial.xml';
export const DIAL_SERVICE = 'urn:dial-multiscreen-org:service:dial:1';

export interface Identity {
  id: string;
  name: string;
  model: string;
}

/** A service's control URL as the description gives it, and the request target that it must resolve to. */
export function controlPath(service: string, { servicePaths }: DlnaQuirks): [listed: string, served: string] {
  const query = `/upnphost/udhisapi.dll?control=uuid:1+urn:upnp-org:serviceId:${service}`;
  const colons = `urn:schemas-upnp-org:service:${service}_control`;
  const paths: Record<DlnaQuirks['servicePaths'], [string, string]> = {
    rooted: [`/control/${service}`, `/control/${service}`],
    relative: [`control/${service}`, `/upnp/control/${service}`],
    urlBase: [`control/${service}`, `/base/control/${service}`],
    colons: [colons, `/upnp/${colons}`],
    query: [query, query],
  };
  return paths[servicePaths];
}

const service = (type: string, path: string) =>
  element('service', element('serviceType', type) + element('controlURL', path));

function device(type: string, { id, name, model }: Identity, content: string, quirks: DlnaQuirks): string {
  const manufacturer = quirks.mirrorOnly ? 'Roku' : 'Sofabeam';
  const fields = { deviceType: type, friendlyName: name, manufacturer, modelName: model, UDN: id };
  const texts = Object.entries(fields).map(([field, value]) => element(field, toText(value, quirks)));
  return element('device', texts.join('') + content);
}

const root = (content: string, quirks: DlnaQuirks) =>
  toDocument(`<root${quirks.sloppyXml ? '' : ' xmlns="urn:schemas-upnp-org:device-1-0"'}>${content}</root>`, quirks);

export function describeDialDevice(identity: Identity, quirks: DlnaQuirks): string {
  const services = element('serviceList', service(DIAL_SERVICE, ''));
  const type = 'urn:dial-multiscreen-org:device:dial:1';
  return root(device(type, { ...identity, id: `${identity.id}-dial` }, services, quirks), quirks);
}

export function describeRenderer(identity: Identity, origin: string, quirks: DlnaQuirks): string {
  const urn = (kind: string) => `urn:schemas-upnp-org:${kind}:${quirks.serviceVersion}`;
  const services = [
    ...(quirks.embedded ? ['GroupRenderingControl'] : []),
    ...(quirks.noVolumeService ? [] : ['RenderingControl']),
    'ConnectionManager',
    'AVTransport',
  ].map((name) => service(urn(`service:${name}`), controlPath(name, quirks)[0]));
  const renderer = device(urn('device:MediaRenderer'), identity, element('serviceList', services.join('')), quirks);
  const base = quirks.servicePaths === 'urlBase' ? element('URLBase', `${origin}/base/`) : '';
  if (!quirks.embedded) return root(renderer + base, quirks);

  const sibling = (kind: string, content = '') =>
    device(urn(`device:${kind}`), { ...identity, id: `${identity.id}-${kind}`, name: kind }, content, quirks);
  return root(sibling('Basic', element('deviceList', sibling('MediaServer') + renderer)) + base, quirks);
}
