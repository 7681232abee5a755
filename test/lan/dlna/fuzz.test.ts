import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeRenderer } from '../../../dev/tv/dlna/description';
import { noDlnaQuirks } from '../../../dev/tv/dlna/quirks';
import { readMetadata, readRequest, writeFault, writeResponse } from '../../../dev/tv/dlna/wire';
import { parseClockTime, toClockTime } from '../../../src/lan/dlna/clockTime';
import { parseDescription } from '../../../src/lan/dlna/description';
import { parseFormats } from '../../../src/lan/dlna/formats';
import { toLightMetadata, toMetadata } from '../../../src/lan/dlna/metadata';
import { callAction, parseSoapReply } from '../../../src/lan/dlna/soap';
import { parseSearchReply } from '../../../src/lan/dlna/ssdp';
import { CastError } from '../../../src/shared/castError';

fc.configureGlobal({ seed: 1900, numRuns: 500 });

const TV = { address: '192.0.2.7', port: 1900 };
const ORIGIN = `http://${TV.address}:7676`;
const fragments = fc.constantFrom(
  ...['<', '>', '&', '"', "'", '/', '\\', '@', ':', '//', '\0', '\ud83c', '\r\n', ']]>', '<![CDATA[', '<!--', '&amp;'],
  ...['&#0;', '&#x110000;', '<device/>', '<service>', '</root>', '<__proto__>', '</dc:title>', 'http://192.0.2.9/'],
);
const anyText = fc.string({ unit: fc.oneof(fragments, fc.string({ unit: 'binary', maxLength: 3 })) });

/** The text with a few stretches cut out and others put in. */
const damaged = (original) =>
  fc
    .array(fc.tuple(fc.noBias(fc.nat(original.length)), fc.nat(20), anyText), { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut), original),
    );

function orCastError(parse) {
  try {
    return parse();
  } catch (error) {
    expect(error).toBeInstanceOf(CastError);
    return null;
  }
}

test('a damaged description is refused, or names only its own host', () => {
  const quirks = { ...noDlnaQuirks, embedded: true, servicePaths: 'urlBase' };
  const original = describeRenderer({ id: 'uuid:1', name: 'Den TV', model: 'Vista' }, ORIGIN, quirks);
  const withAnyPath = anyText.map((path) => original.replace('control/AVTransport', () => path));
  fc.assert(
    fc.property(fc.oneof(damaged(original), withAnyPath), (xml) => {
      const device = orCastError(() => parseDescription(xml, `${ORIGIN}/description.xml`))?.device;
      if (!device) return;
      expect(device.id && device.name).toBeTruthy();
      for (const url of [device.controlUrl, device.volumeUrl, device.formatsUrl].filter(Boolean)) {
        expect(new URL(url)).toMatchObject({ protocol: 'http:', hostname: TV.address, username: '' });
      }
    }),
  );
});

test('a damaged SOAP reply is refused, or gives only text', () => {
  const outputs = { RelTime: '0:01:06', TrackMetaData: '<DIDL-Lite/>', TrackURI: `${ORIGIN}/?a&b` };
  const replies = [writeResponse('urn:type', 'GetPositionInfo', outputs, noDlnaQuirks), writeFault(701, noDlnaQuirks)];
  fc.assert(
    fc.property(fc.oneof(...replies.map(damaged), anyText), fc.constantFrom(200, 500), (text, status) => {
      const parsed = orCastError(() => parseSoapReply('GetPositionInfo', { status, text }));
      if (status === 500) expect(parsed).toBeNull();
      for (const value of Object.values(parsed ?? {})) expect(value).toBeTypeOf('string');
    }),
  );
});

test('a damaged search reply is dropped, or points at its sender', () => {
  const reply = `HTTP/1.1 200 OK\r\nCache-Control: max-age:1800\r\nLocation:${ORIGIN}/d.xml\r\nUSN: uuid:1::urn\r\n\r\n`;
  expect(parseSearchReply(Buffer.from(reply), TV)).toMatchObject({ udn: 'uuid:1', lifetimeSec: 1800 });
  const packets = damaged(reply).map((text) => Buffer.from(text));
  fc.assert(
    fc.property(fc.oneof(packets, fc.uint8Array()), (packet) => {
      const location = parseSearchReply(packet, TV)?.location ?? ORIGIN;
      expect(new URL(location)).toMatchObject({ protocol: 'http:', hostname: TV.address });
    }),
  );
});

test('a damaged list of formats gives only MIME types', () => {
  const sink = 'http-get:*:video/mp4:DLNA.ORG_OP=01, rtsp-rtp-udp:*:video/x-ms-wmv:*,http-get:*:audio/L16;rate=44100:*';
  expect(parseFormats(sink)).toEqual(['video/mp4', 'audio/L16']);
  fc.assert(fc.property(damaged(sink), (text) => parseFormats(text).every((type) => /^[\w.+*/-]+$/.test(type))));
});

test('a time survives writing and reading, and a damaged one is a time or unknown', () => {
  expect(['00:05:00', '0:05:00.5', '0:05:00.1/4', '4:00'].map(parseClockTime)).toEqual([300, 300.5, 300.25, null]);
  fc.assert(fc.property(fc.nat(999 * 3600), (seconds) => parseClockTime(toClockTime(seconds + 0.9)) === seconds));
  fc.assert(fc.property(damaged('0:05:00.033'), (text) => Number.isFinite(Math.sqrt(parseClockTime(text) ?? 0))));
});

async function asTheTvReadsIt(item) {
  let request;
  const http = async ({ data }) => ((request = data), { status: 200, text: '' });
  const inputs = { CurrentURI: item.url, CurrentURIMetaData: toMetadata({ mime: 'video/mp4', ...item }) };
  await callAction(http, { url: ORIGIN, service: 'AVTransport', action: 'SetAVTransportURI', inputs });
  const { CurrentURI, CurrentURIMetaData } = readRequest(request, 'SetAVTransportURI');
  return { url: CurrentURI, ...readMetadata(CurrentURIMetaData, noDlnaQuirks) };
}

test('any printable title and link reach a strict parser intact', () => {
  const units = fc.oneof(fragments, fc.string({ unit: 'grapheme', maxLength: 2 }));
  const printable = fc.string({ unit: units.filter((unit) => !/[\p{Cc}\p{Cs}]/u.test(unit)) });
  return fc.assert(
    fc.asyncProperty(printable, printable, async (words, query) => {
      const item = { title: `[${words}]`, url: `${ORIGIN}/film.mp4?${query}&end` };
      expect(await asTheTvReadsIt({ ...item, posterUrl: item.url })).toMatchObject(item);
    }),
  );
});

test('no title or link adds markup, or a character that XML forbids', () => {
  const tagsOf = (xml) => xml.match(/<[^ >]*/g);
  fc.assert(
    fc.property(anyText, anyText, fc.constantFrom(toMetadata, toLightMetadata), (title, url, write) => {
      const xml = write({ title, url, mime: 'video/mp4' });
      expect(tagsOf(xml)).toEqual(tagsOf(write({ title: '', url: '', mime: 'video/mp4' })));
      expect(xml.includes('\0') || /\p{Cs}/u.test(xml)).toBe(false);
    }),
  );
});
