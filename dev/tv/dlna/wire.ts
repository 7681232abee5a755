import { escape } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { DlnaQuirks } from './quirks';

export type Inputs = Partial<Record<string, string>>;
export type Outputs = Record<string, string | number>;
export type Actions = Record<string, (inputs: Inputs) => Outputs | void | Promise<Outputs | void>>;

/** With no code, the reply is a bare HTTP 500. */
export class Fault extends Error {
  constructor(readonly code: number | null) {
    super(`UPnP error ${code}`);
  }
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  ignoreAttributes: (name) => name !== 'protocolInfo',
});

const requestShape = z.object({
  Envelope: z.object({ Body: z.record(z.string(), z.record(z.string(), z.string()).catch({})) }),
});
const metadataShape = z.object({
  'DIDL-Lite': z.object({
    item: z.object({ title: z.string(), class: z.string(), res: z.object({ '@_protocolInfo': z.string() }) }),
  }),
});

/** Throws unless the XML is well formed. */
export const readRequest = (xml: string, action: string): Inputs | undefined =>
  requestShape.parse(parser.parse(xml, true)).Envelope.Body[action];

export function readMetadata(xml: string, { refusesEscapedMetadata }: DlnaQuirks) {
  try {
    const { title, res } = metadataShape.parse(parser.parse(xml, !refusesEscapedMetadata))['DIDL-Lite'].item;
    const [, , mime, features = ''] = res['@_protocolInfo'].split(':');
    return { title, mime, offersRanges: features.includes('DLNA.ORG_OP=01') };
  } catch {
    return null;
  }
}

export const element = (name: string, content: string | number) => `<${name}>${content}</${name}>`;

export const toText = (value: string, { sloppyXml }: DlnaQuirks) =>
  sloppyXml ? escape(value).replaceAll('&amp;', '&') : escape(value);

export const toDocument = (root: string, { sloppyXml }: DlnaQuirks) =>
  `<?xml version="1.0" encoding="utf-8"?>${root}${sloppyXml ? '\0\0<\r\n' : ''}`;

function envelope(content: (prefix: string) => string, quirks: DlnaQuirks): string {
  const s = quirks.oddSoap ? 'SOAP-ENV' : 's';
  const body = element(`${s}:Body`, content(s));
  return toDocument(
    `<${s}:Envelope xmlns:${s}="http://schemas.xmlsoap.org/soap/envelope/">${body}</${s}:Envelope>`,
    quirks,
  );
}

export function writeResponse(type: string, action: string, outputs: Outputs, quirks: DlnaQuirks): string {
  const attributes = quirks.oddSoap ? ' xmlns:dt="urn:schemas-microsoft-com:datatypes" dt:dt="string"' : '';
  const fields = Object.entries(outputs).map(([name, value]) => {
    const isGarbled = quirks.sloppyXml && name.endsWith('MetaData');
    const text = isGarbled ? '<DIDL-Lite><item><dc:title>Tom & <Jerry</item>' : toText(String(value), quirks);
    return `<${name}${attributes}>${text}</${name}>`;
  });
  return envelope(() => `<u:${action}Response xmlns:u="${type}">${fields.join('')}</u:${action}Response>`, quirks);
}

export function writeFault(code: number, quirks: DlnaQuirks): string {
  const u = quirks.oddSoap ? 'u:' : '';
  const detail = element('detail', element(`${u}UPnPError`, element(`${u}errorCode`, code)));
  return envelope((s) => element(`${s}:Fault`, element('faultstring', 'UPnPError') + detail), quirks);
}
