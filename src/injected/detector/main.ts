import { PAUSE_REQUEST, type Report } from './messages';

declare const ReactNativeWebView: { postMessage(message: string): void } | undefined;

let sent = '';

function report() {
  const players = [...document.querySelectorAll('video')];
  const urls = [
    ...players.map((player) => player.currentSrc || player.src),
    ...performance.getEntriesByType('resource').map((entry) => entry.name),
  ].filter((url) => /^blob:|\.(mp4|m3u8)(\?|$)/i.test(url));
  const message = JSON.stringify({ title: document.title, urls, hasPlayer: players.length > 0 } satisfies Report);
  if (message === sent || typeof ReactNativeWebView === 'undefined') return;
  sent = message;
  ReactNativeWebView.postMessage(message);
}

setInterval(report, 200);
addEventListener('message', ({ data }) => {
  if (data !== PAUSE_REQUEST) return;
  document.querySelectorAll('video').forEach((player) => player.pause());
  for (let index = 0; index < frames.length; index++) frames[index]?.postMessage(PAUSE_REQUEST, '*');
});
