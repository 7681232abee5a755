import { limits, type Pair, type Tag, type View } from './messages';
import type { Routes } from './routes';
import { surroundingsOf } from './surroundings';
import { absolute, tidy, videoAttributesOf } from './text';

const SOCIAL = /^(og|twitter):(title|image$|site_name|video|player:stream)|^(video:duration|application-name)$/;
const MAX_META = 30;

const propertiesOf = (item: Element) =>
  [...item.querySelectorAll<Element & { content?: string; href?: string; src?: string }>('[itemprop]')]
    .filter((property) => property.parentElement?.closest('[itemscope]') === item)
    .map((property): Pair => {
      const value = property.content ?? property.href ?? property.src ?? property.textContent;
      return [property.getAttribute('itemprop') ?? '', value.slice(0, limits.attribute)];
    });

/** The element, if it names a video. */
export function tagOf(element: Element): Tag | undefined {
  const item = element.matches('[itemprop=contentUrl i]') && element.closest('[itemtype$=VideoObject]');
  const attributes = item ? propertiesOf(item) : videoAttributesOf(element);
  if (!item && (attributes.length === 0 || element.closest('audio,img,input,meta'))) return undefined;
  const picture = element.querySelector('img');
  return {
    ...surroundingsOf(element),
    name: item ? 'item' : element.localName,
    attributes,
    text: tidy(element.matches('a,button,li,option') ? element.textContent : '') ?? tidy(picture?.alt),
    poster: absolute(element.getAttribute('data-poster') ?? picture?.src, element.baseURI),
  };
}

/** Many players are only a picture and a button until they are tapped. */
export const isPlayButton = (element: Element) =>
  element.matches('button,[role=button],[class*=play]') && /\bplay\b/i.test(element.outerHTML.slice(0, 500));

/** Reads what the page says about itself. */
export function createHeadReader(document: Document, routes: Routes) {
  const headings = document.getElementsByTagName('h1');
  const firstSeen = new WeakMap<Element, { content: string; at: number }>();

  /** Many routers never update the tags that came with the first view. */
  function currentMeta(meta: HTMLMetaElement): Pair[] {
    const name = meta.getAttribute('property') ?? meta.name;
    const { content } = meta;
    if (!SOCIAL.test(name) || content.length > limits.url) return [];
    const known = firstSeen.get(meta);
    const seen = known?.content === content ? known : { content, at: Date.now() };
    firstSeen.set(meta, seen);
    return routes.isCurrent(seen.at) || document.title.includes(content) ? [[name, content]] : [];
  }

  return (): Pick<View, 'title' | 'heading' | 'logo' | 'meta'> => {
    const first = headings[0];
    const isLogo = first && (first.closest('nav,[role=banner],a[href="/"]') ?? first.querySelector('a[href="/"]'));
    return {
      title: tidy(document.title),
      heading: tidy(headings[isLogo ? 1 : 0]?.textContent),
      logo: tidy(isLogo && first.textContent),
      meta: [...document.querySelectorAll('meta')].flatMap(currentMeta).slice(0, MAX_META),
    };
  };
}
