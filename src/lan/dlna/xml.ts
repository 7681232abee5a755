import { escape } from 'es-toolkit/string/escape';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { CastError } from '../../shared/castError';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // This is what turns on numeric references such as &#233;.
  htmlEntities: true,
  // TVs garble the metadata that they echo, and nothing here needs it.
  stopNodes: ['*.TrackMetaData', '*.CurrentURIMetaData', '*.NextURIMetaData'],
});

/** Real documents have a few hundred. Parsing many more would hold up the screen. */
const MAX_TAGS = 4_000;
const ROOT_END = /<\/(?:[\w-]{1,32}:)?(?:root|Envelope)\s*>/;
const NOT_ALLOWED_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** An element's text, or '' if it is missing or holds something else. */
export const xmlText = z.string().catch('');

/** Reads a device description or a SOAP envelope by local names, ignoring whatever follows its closing tag. */
export function parseXml<Shape>(xml: string, shape: z.ZodType<Shape>): Shape {
  const end = ROOT_END.exec(xml);
  if (!end) throw new CastError('badReply', 'The reply is not a whole UPnP document');
  if (xml.split('<', MAX_TAGS).length === MAX_TAGS) throw new CastError('badReply', 'The reply has too many tags');
  if (xml.includes('<!ENTITY')) throw new CastError('badReply', 'The reply declares entities');
  try {
    return shape.parse(parser.parse(xml.slice(0, end.index + end[0].length)));
  } catch {
    throw new CastError('badReply', 'The reply is malformed');
  }
}

export const escapeXml = (text: string) => escape(text.replace(NOT_ALLOWED_IN_XML, ''));
