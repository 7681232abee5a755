import { expect, it } from 'vitest';
import { ruleOnNavigation, ruleOnNewWindow } from '../../../src/features/browser/requestRules';

it.each([
  ['https://films.example/valley', 'load', 'load'],
  ['HTTP://films.example/Clip.MP4?sig=1', 'video', 'load'],
  ['about:blank', 'load', 'load'],
  ['blob:https://films.example/1', 'load', 'load'],
  ['data:text/html,Sign in', 'refuse', 'load'],
  ['javascript:void(0)', 'refuse', 'load'],
  ['file:///etc/hosts', 'refuse', 'refuse'],
  ['content://media/external/1', 'refuse', 'refuse'],
  ['sofabeam://remote', 'refuse', 'refuse'],
  ['intent://watch#Intent;end', 'otherApp', 'otherApp'],
  ['mailto:someone@films.example', 'otherApp', 'otherApp'],
  ['no scheme', 'refuse', 'refuse'],
])('rules on %s: %s at the top, %s in a frame', (url, atTop, inFrame) => {
  expect(ruleOnNavigation({ url, isTopFrame: true })).toBe(atTop);
  expect(ruleOnNavigation({ url, isTopFrame: false })).toBe(inFrame);
});

it.each([
  ['https://films.example/offer', 'load', 'popUp'],
  ['https://films.example/clip.m3u8', 'video', 'popUp'],
  ['openfilms://festival', 'otherApp', 'otherApp'],
  ['about:blank', 'refuse', 'refuse'],
  ['javascript:alert(1)', 'refuse', 'refuse'],
  ['', 'refuse', 'refuse'],
])('rules on a new window for %j: %s when its link was tapped, else %s', (url, tapped, untapped) => {
  expect(ruleOnNewWindow(url, true)).toBe(tapped);
  expect(ruleOnNewWindow(url, false)).toBe(untapped);
});
