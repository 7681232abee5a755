import type { Surroundings } from './messages';
import { tidy } from './text';

const MAX_CLIMB = 8;
const MAX_SIBLINGS = 6;
const HEADING = 'h1,h2,h3,h4,h5,h6,[role=heading]';
const PLAYER = 'video,iframe';

const parentOf = (element: Element) => element.parentElement ?? (element.parentNode as ShadowRoot | null)?.host;

/** The element and what is wrapped around it, through shadow roots and short of the body. */
function wrappersOf(element: Element): Element[] {
  const wrappers = [element];
  for (let next = parentOf(element); next && next.localName !== 'body'; next = parentOf(next)) {
    if (wrappers.push(next) >= MAX_CLIMB) break;
  }
  return wrappers;
}

function headingBefore(element: Element): Element | undefined {
  let sibling = element.previousElementSibling;
  for (let step = 0; sibling && step < MAX_SIBLINGS; step++, sibling = sibling.previousElementSibling) {
    if (sibling.matches(HEADING)) return sibling;
    if (sibling.matches(PLAYER) || sibling.querySelector(PLAYER)) break;
    if (sibling.matches('header,hgroup')) return sibling.querySelector(HEADING) ?? undefined;
  }
  return undefined;
}

function headingOf(wrapper: Element) {
  if (wrapper.matches('tr')) return tidy(wrapper.firstElementChild?.textContent);
  const isCard = wrapper.childElementCount <= MAX_SIBLINGS;
  return tidy(((isCard && wrapper.querySelector(HEADING)) || headingBefore(wrapper))?.textContent);
}

function labelsOf(wrapper: Element, depth: number) {
  if (wrapper.matches('figure')) return [wrapper.querySelector('figcaption')?.textContent];
  const attribute = (name: string) => wrapper.getAttribute(name);
  const given = ['data-title', 'data-video-title'].map(attribute);
  if (depth > 0 && !wrapper.localName.includes('-')) return given;
  const label = wrapper.ownerDocument.getElementById(attribute('aria-labelledby') ?? '');
  return [...given, attribute('title'), attribute('aria-label'), label?.textContent];
}

export function surroundingsOf(element: Element): Surroundings {
  const wrappers = wrappersOf(element);
  const shared = wrappers.findIndex((wrapper) => wrapper.getElementsByTagName(element.localName)[1]);
  const own = shared > 0 && element.matches(PLAYER) ? wrappers.slice(0, shared) : wrappers;
  const next = own.map((wrapper) => wrapper.nextElementSibling).find((sibling) => sibling && sibling.matches('p'));
  return {
    labels: own.flatMap(labelsOf).flatMap((label) => tidy(label) ?? []),
    heading: own.map(headingOf).find(Boolean),
    caption: tidy(next && next.textContent),
    markers: wrappers.map(({ localName, id, className }) => tidy(`<${localName}> ${id} ${className}`)).join(' '),
  };
}
