import type { FileAccess } from '../../ports/fileAccess';
import { contentFeaturesOf } from '../contentFeatures';
import { pathOf, respondWithText, type Route } from '../http/exchange';
import { sendFile } from '../http/sendFile';

export interface SharedFile {
  uri: string;
  mime: string;
}

/** A Cast receiver is a web page on another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Accept-Ranges, Content-Length, Content-Range',
};
const PREFLIGHT_HEADERS = {
  ...CORS_HEADERS,
  'Access-Control-Allow-Methods': 'GET, HEAD',
  'Access-Control-Allow-Headers': 'Accept-Encoding, Content-Type, Range',
  'Access-Control-Allow-Private-Network': 'true',
};

export function createStreamRoute(filesByPath: Map<string, SharedFile>, fileAccess: FileAccess): Route {
  return async (exchange) => {
    const file = filesByPath.get(pathOf(exchange));
    if (!file || !['GET', 'HEAD', 'OPTIONS'].includes(exchange.method)) return respondWithText(exchange, 404);
    if (exchange.method === 'OPTIONS') return exchange.respond(204, PREFLIGHT_HEADERS);
    return sendFile(exchange, fileAccess, file.uri, {
      ...CORS_HEADERS,
      'Content-Type': file.mime,
      // Samsung TVs neither pause nor seek without these two.
      'contentFeatures.dlna.org': contentFeaturesOf(file),
      'transferMode.dlna.org': file.mime.startsWith('image/') ? 'Interactive' : 'Streaming',
    });
  };
}
