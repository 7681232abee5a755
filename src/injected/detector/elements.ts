import { after, listen, quietly, type Frame } from './hooks';
import { VIDEO_HINT } from './text';

/** How many elements are searched for shadow roots that no script attached, or that came before the detector. */
const MAX_SHADOW_SEARCH = 3_000;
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
  for (const [, tag, attribute, word] of ('outerHTML' in root ? root.outerHTML : root.innerHTML).matchAll(telltale)) {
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

  function note({ target, addedNodes, attributeName }: MutationRecord) {
    const parent = target as Element;
    if (attributeName || /^(script|title|h1|video)$/.test(parent.localName)) altered.add(parent);
    else if (addedNodes.length > MANY_NODES && addedNodes.length * 2 > parent.childElementCount) added.add(parent);
    else for (const node of addedNodes) if (node.nodeType === node.ELEMENT_NODE) added.add(node as Element);
  }

  const observer = new frame.MutationObserver(
    quietly((records) => {
      records.forEach(note);
      wake();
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
    for (let above = root.parentNode; above; above = above.parentNode) if (added.has(above as Root)) return;
    const selector = (root.isConnected || 'mode' in root) && selectorFor(root);
    if (!selector) return;
    if ('matches' in root && root.matches(selector)) visit(root);
    root.querySelectorAll(selector).forEach(quietly(visit));
  }

  function searchParsed() {
    const walker = document.createTreeWalker(document, NodeFilter.SHOW_ELEMENT);
    for (let count = 0; count < MAX_SHADOW_SEARCH && walker.nextNode(); count++) {
      watch((walker.currentNode as Element).shadowRoot);
    }
    // The parser adds to a long script without a word to observers.
    for (const script of document.scripts) altered.add(script);
    wake();
  }

  after(frame.Element.prototype, 'attachShadow', (_host, _args, root) => watch(root as ShadowRoot));
  after(frame.HTMLMediaElement.prototype, 'play', inspect);
  watch(document);
  if (document.readyState === 'loading') listen(document, 'DOMContentLoaded', searchParsed);
  else searchParsed();

  return () => {
    added.forEach(quietly(search));
    added.clear();
    altered.forEach(quietly(visit));
    altered.clear();
  };
}
