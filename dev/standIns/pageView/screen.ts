import type { Connection } from '../connection';

export type Tab = Awaited<ReturnType<Connection['host']['pages']['openTab']>>;

export async function paint(canvas: HTMLCanvasElement, jpeg: Uint8Array<ArrayBuffer>) {
  const picture = await createImageBitmap(new Blob([jpeg]));
  canvas.width = picture.width;
  canvas.height = picture.height;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(picture);
}

/** Keeps the tab the size of the canvas, and resolves once it is. */
export async function followSize(canvas: HTMLCanvasElement, tab: Tab, signal: AbortSignal) {
  let resizing = Promise.resolve();
  const resize = () =>
    (resizing = resizing.then(() => tab.resize({ width: canvas.clientWidth, height: canvas.clientHeight })));
  const observer = new ResizeObserver(() => void resize());
  observer.observe(canvas);
  signal.addEventListener('abort', () => observer.disconnect());
  await resize();
}

/** The pointer becomes a finger, so a click taps and a drag scrolls. */
export function forwardInput(canvas: HTMLCanvasElement, tab: Tab, signal: AbortSignal) {
  const at = ({ offsetX, offsetY }: MouseEvent) => ({ x: offsetX, y: offsetY });
  function on<Name extends keyof HTMLElementEventMap>(name: Name, send: (event: HTMLElementEventMap[Name]) => unknown) {
    canvas.addEventListener(name, send, { signal, passive: false });
  }

  on('pointerdown', (event) => {
    canvas.setPointerCapture(event.pointerId);
    return tab.touch('touchStart', [at(event)]);
  });
  on('pointermove', (event) => canvas.hasPointerCapture(event.pointerId) && tab.touch('touchMove', [at(event)]));
  on('pointerup', () => tab.touch('touchEnd', []));
  on('pointercancel', () => tab.touch('touchCancel', []));
  on('wheel', (event) => {
    event.preventDefault();
    return tab.scroll(at(event), event.deltaX, event.deltaY);
  });
  on('keydown', async (event) => {
    const isShortcut = event.ctrlKey || event.metaKey;
    if (isShortcut && event.key === 'v') return tab.paste(await navigator.clipboard.readText().catch(() => ''));
    if (isShortcut || event.key === 'Tab') return;
    event.preventDefault();
    return tab.press(event.key);
  });
}
