import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { CastError, type CastErrorCode } from '../../shared/castError';
import type { Http, Reply } from './http';
import { escapeXml, parseXml, xmlText } from './xml';

export type ServiceName = 'AVTransport' | 'RenderingControl' | 'ConnectionManager';
export type Inputs = Record<string, string | number>;
export type Outputs = Partial<Record<string, string>>;

export const FAULT = {
  invalidAction: 401,
  invalidArgs: 402,
  actionFailed: 501,
  notImplemented: 602,
  notAuthorized: 606,
  wrongState: 701,
  formatNotPlayable: 704,
  transportLocked: 705,
  seekModeUnsupported: 710,
  illegalMimeType: 714,
  resourceNotFound: 716,
} as const;

const MEANINGS: Partial<Record<number, CastErrorCode>> = {
  [FAULT.notAuthorized]: 'notAllowed',
  [FAULT.formatNotPlayable]: 'unsupportedFormat',
  [FAULT.illegalMimeType]: 'unsupportedFormat',
  [FAULT.resourceNotFound]: 'mediaUnreachable',
};

/** The TV answered, and said no. */
class Refusal extends CastError {
  readonly fault: number | null;

  constructor(action: string, status: number, fault: number | null) {
    const meaning = status === 401 || status === 403 ? 'notAllowed' : (MEANINGS[fault ?? 0] ?? 'refused');
    super(meaning, `${action} gave ${fault ? `UPnP error ${fault}` : `HTTP ${status}`}`);
    this.fault = fault;
  }
}

/** With no `faults`, any refusal counts. */
export function isRefusal(error: unknown, ...faults: number[]): boolean {
  return error instanceof Refusal && (faults.length === 0 || faults.includes(error.fault ?? 0));
}

/** For `catch`, where a "no" is as good an answer as any. */
export function ignoreRefusal(error: unknown): null {
  if (isRefusal(error)) return null;
  throw error;
}

const envelopeShape = z.object({ Envelope: z.object({ Body: z.record(z.string(), z.unknown()).catch({}) }) });
const faultShape = z.object({ detail: z.object({ UPnPError: z.object({ errorCode: z.coerce.number() }) }) });
const outputsShape = z.record(z.string(), xmlText).catch({});

/** The body decides, since some TVs send a fault with HTTP 200. */
export function parseSoapReply(action: string, { status, text }: Reply): Outputs {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && text.trim() === '') return {};
  const [malformed, body] = attempt<Record<string, unknown>, CastError>(
    () => parseXml(text, envelopeShape).Envelope.Body,
  );
  if (!succeeded || body?.Fault !== undefined) {
    throw new Refusal(action, status, faultShape.safeParse(body?.Fault).data?.detail.UPnPError.errorCode ?? null);
  }
  if (malformed) throw malformed;
  return outputsShape.parse(body[`${action}Response`]);
}

export interface SoapCall {
  url: string;
  service: ServiceName;
  action: string;
  inputs?: Inputs;
}

export async function callAction(http: Http, call: SoapCall, signal: AbortSignal): Promise<Outputs> {
  const { url, service, action, inputs = {} } = call;
  // Later versions of a service must accept calls made to the first.
  const type = `urn:schemas-upnp-org:service:${service}:1`;
  const fields = Object.entries(inputs).map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`);
  const data =
    '<?xml version="1.0" encoding="utf-8"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"' +
    ' s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `<s:Body><u:${action} xmlns:u="${type}">${fields.join('')}</u:${action}></s:Body></s:Envelope>`;
  const headers = { 'Content-Type': 'text/xml; charset="utf-8"', SOAPACTION: `"${type}#${action}"` };
  return parseSoapReply(action, await http({ url, method: 'POST', headers, data }, signal));
}
