import { after, listen, quietly, type Frame } from './hooks';
import { VIDEO_HINT } from './text';

/** How many elements get a full search between one tap or quiet spell and the next. The rest get the quick one. */
const ALLOWANCE = 6_000;
const QUIET_MS = 1_000;
// Browsers answer several single selectors much faster than one list.
const QUICK_SEARCH = ['video', 'iframe', 'script', 'a[href*=".m" i]'];
const MAX_SELECTORS = 100;
const MANY_NODES = 8;

const telltale = new RegExp(
  `<(video|source|iframe|script|meta|title|h1|button|[a-z]\\w*-[\\w-]*)[ >]| ([a-z][\\w-]*)="[^"]*?(?:${VIDEO_HINT}|\\b(play|contentUrl)\\b)`,
  'gi',
);
const watchedChanges = {
  childList: true,
  subtree: true,
  attributeFilter: ['src', 'href', 'content', 'poster', 'data-src', 'data-video', 'data-url'],
};

type Root = Element | ShadowRoot;

/**
 * One native serialisation and one regular expression tell which tags and attributes are worth a query. That is far
 * cheaper than visiting each element, and finds a URL in an attribute of any name.
 */
function selectorFor(root: Root): string {
  const selectors = new Set<string>();
  for (const [, tag, attribute, word] of ('matches' in root ? root.outerHTML : root.innerHTML).matchAll(telltale)) {
    if (selectors.size < MAX_SELECTORS || !tag?.includes('-'))
      selectors.add(tag ?? `[${attribute}${word ? `*=${word}` : ''}]`);
  }
  return [...selectors].join();
}

/**
 * Hands `inspect` each new or changed element that may have to do with video, in the document and in its shadow
 * roots. Changes only pile up, with a call to `wake`, until the returned function is called.
 */
export function watchElements(frame: Frame, inspect: (element: Element) => void, wake: () => void): () => void {
  const { document } = frame;
  const watchedRoots = new WeakSet<Node>();
  const added = new Set<Root>();
  const altered = new Set<Element>();
  let allowance = ALLOWANCE;
  let changedAt = 0;
  let searchedAt = 0;

  function add(root: Element) {
    if (allowance > 0 || QUICK_SEARCH.some((quick) => root.querySelector(quick) ?? root.matches(quick)))
      added.add(root);
  }

  function note({ target, addedNodes, attributeName }: MutationRecord) {
    const parent = target as Element;
    if (attributeName || /^(script|title|h1|video)$/.test(parent.localName)) altered.add(parent);
    else if (addedNodes.length > MANY_NODES && addedNodes.length * 2 > parent.childElementCount) add(parent);
    else for (const node of addedNodes) if (node.nodeType === node.ELEMENT_NODE) add(node as Element);
  }

  const observer = new frame.MutationObserver(
    quietly((records) => {
      const now = Date.now();
      if (now - changedAt > QUIET_MS) allowance = ALLOWANCE;
      changedAt = now;
      records.forEach(note);
      // Now and then in any case, to notice what was removed.
      if (added.size + altered.size > 0 || allowance > 0 || now - searchedAt > QUIET_MS) wake();
    }),
  );

  function watch(root: Document | ShadowRoot | null) {
    if (!root || watchedRoots.has(root)) return;
    watchedRoots.add(root);
    observer.observe(root, watchedChanges);
    // Neither event leaves a shadow root.
    listen(root, 'loadstart load', ({ target }) => {
      if (/^(video|iframe)$/.test((target as Element).localName)) inspect(target as Element);
    });
    const content = 'host' in root ? root : root.documentElement;
    if (content) added.add(content);
    wake();
  }

  function visit(element: Element) {
    watch(element.shadowRoot);
    inspect(element);
  }

  function search(root: Root) {
    const size = ('matches' in root ? root.getElementsByTagName('*') : root.children).length;
    const isTooBig = size > Math.max(allowance, MANY_NODES);
    if (isTooBig && allowance > 0 && root.childElementCount <= MANY_NODES * 2) {
      // Usually one long list makes a page big, and the parts around it still get their full search.
      for (const child of root.children) search(child);
      return;
    }
    allowance -= size;
    for (const selector of (isTooBig ? QUICK_SEARCH : [selectorFor(root)]).filter(Boolean)) {
      if ('matches' in root && root.matches(selector)) visit(root);
      root.querySelectorAll(selector).forEach(quietly(visit));
    }
  }

  function searchOutermost(root: Root) {
    for (let above = root.parentNode; above; above = above.parentNode) if (added.has(above as Root)) return;
    if (root.isConnected || 'mode' in root) search(root);
  }

  function searchParsed() {
    // No hook sees a shadow root that the parser made, or that came before the detector.
    const all = document.getElementsByTagName('*');
    if (allowance > 0 && !all[ALLOWANCE]) for (const element of all) watch(element.shadowRoot);
    // The parser adds to a long script without a word to observers.
    for (const script of document.scripts) altered.add(script);
    wake();
  }

  after(frame.Element.prototype, 'attachShadow', (_host, _args, root) => watch(root as ShadowRoot));
  after(frame.HTMLMediaElement.prototype, 'play', inspect);
  listen(frame, 'click', () => (allowance = ALLOWANCE));
  watch(document);
  if (document.readyState === 'loading') listen(document, 'DOMContentLoaded', searchParsed);
  else searchParsed();

  return () => {
    searchedAt = Date.now();
    added.forEach(quietly(searchOutermost));
    added.clear();
    altered.forEach(quietly(visit));
    altered.clear();
  };
}
