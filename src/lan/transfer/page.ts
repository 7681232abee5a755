import { escape } from 'es-toolkit/string/escape';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { uploadPageScript } from '../../injected/bundled/uploadPage';
import type { FileAccess } from '../../ports/fileAccess';
import type { UploadPageLook } from '../../ports/transferServer';
import { pathOf, respondWithText, type Route } from '../http/exchange';
import { sendFile } from '../http/sendFile';
import { brandMark, icons } from './pageIcons';
import { pageStyle } from './pageStyle';

const POLICY =
  "default-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': POLICY,
  'X-Content-Type-Options': 'nosniff',
};

function pageHtml(look: UploadPageLook): string {
  const text = mapValues(omit(look.texts, ['problems']), escape);
  return `<!doctype html>
<html lang="${text.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${text.title} · ${text.appName}</title>
  <link rel="icon" href="/icon.svg">
  <style>${pageStyle(look)}</style>
  <script src="/page.js" defer></script>
</head>
<body data-texts="${escape(JSON.stringify(look.texts))}">
  <header><img src="/icon.svg" alt=""><b>${text.appName}</b><span>${icons.wifi}${text.title}</span></header>
  <main>
    <form id="entry" class="panel" novalidate>
      <div class="emblem">${icons.phone}</div>
      <h1>${text.codeHeading}</h1>
      <p>${text.codeHint}</p>
      <label for="code">${text.codeLabel}</label>
      <input id="code" inputmode="numeric" autocomplete="off" aria-describedby="entry-problem" autofocus>
      <p id="entry-problem" role="alert"></p>
      <button id="connect" class="main">${text.connect}</button>
    </form>
    <section id="drop" class="panel" hidden>
      <div class="emblem">${icons.upload}</div>
      <h1>${text.dropHeading}</h1>
      <p>${text.dropHint}</p>
      <button id="choose" class="main">${text.choose}</button>
      <input id="files" type="file" multiple hidden>
    </section>
    <section id="uploads" hidden>
      <div class="heading"><h2>${text.uploads}</h2><span id="summary" role="status"></span></div>
      <ul id="rows"></ul>
    </section>
  </main>
  <footer>${text.privacy}</footer>
  <template id="row">
    <li>
      <div class="kind">${icons.video}${icons.audio}${icons.image}${icons.other}</div>
      <div class="about"><b class="name" dir="auto"></b><span class="detail"></span><progress value="0"></progress></div>
      <button class="action"></button>${icons.done}
    </li>
  </template>
</body>
</html>`;
}

/** The page and all that it loads. Any other address leads to the page, since people type this one by hand. */
export function createPageRoute(look: UploadPageLook, fileAccess: FileAccess): Route {
  const fonts = new Map(Object.entries(look.fontUris ?? {}).map(([weight, uri]) => [`/${weight}.ttf`, uri]));
  const texts = new Map([
    ['/', { type: 'text/html', text: pageHtml(look) }],
    ['/page.js', { type: 'text/javascript', text: uploadPageScript }],
    ['/icon.svg', { type: 'image/svg+xml', text: brandMark(look.colors.light) }],
  ]);

  return (exchange) => {
    const fontUri = fonts.get(pathOf(exchange));
    if (fontUri) return sendFile(exchange, fileAccess, fontUri, { 'Content-Type': 'font/ttf' });
    const found = texts.get(pathOf(exchange));
    if (!found) return respondWithText(exchange, 302, { Location: '/' });
    return respondWithText(
      exchange,
      200,
      { ...PAGE_HEADERS, 'Content-Type': `${found.type}; charset=utf-8` },
      found.text,
    );
  };
}
