import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { CDPSession, Page } from 'playwright-core';
import type { PageViewProps } from '../../../src/ports/pageView';
import { installBridge } from './bridge';
import { followNavigation, guardNavigation, reportFailures } from './navigation';

interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

export interface TabOptions {
  script: string;
}

export interface TabListener extends Omit<PageViewProps, 'ref' | 'initialUrl' | 'script' | 'shouldLoad'> {
  shouldLoad(request: { url: string; isTopFrame: boolean }): Promise<boolean>;
  /** The next picture waits until this settles. */
  onPicture(jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
}

/** A web view's commands report nothing, and a tab may close or crash under any of them. */
function quietly<Args extends unknown[]>(command: (...args: Args) => Promise<unknown>) {
  return (...args: Args) => command(...args).then(noop, noop);
}

/** Chromium drops new pictures while old ones are unacknowledged, so stale ones are dropped here instead. */
function relayPictures(cdp: CDPSession, { onPicture }: TabListener) {
  const inOrder = pLimit(1);
  cdp.on('Page.screencastFrame', ({ data, sessionId }) => {
    cdp.send('Page.screencastFrameAck', { sessionId }).catch(noop);
    inOrder.clearQueue();
    inOrder(() => onPicture(Buffer.from(data, 'base64'))).catch(noop);
  });
}

/** Makes a Chromium tab behave as a phone's web view. */
export async function driveTab(page: Page, { script }: TabOptions, listener: TabListener) {
  const cdp = await page.context().newCDPSession(page);
  const topFrameId = (await cdp.send('Page.getFrameTree')).frameTree.frame.id;
  const navigation = followNavigation(cdp, topFrameId, listener);
  const onMessage = (data: string) => navigation.inTurn(() => void listener.onMessage(data));
  reportFailures(page, listener);
  relayPictures(cdp, listener);
  await Promise.all([
    cdp.send('Page.enable'),
    guardNavigation(cdp, topFrameId, listener),
    installBridge(page, script, { ...listener, onMessage }, navigation.report),
  ]);

  return {
    open: quietly((url: string) => cdp.send('Page.navigate', { url, transitionType: 'typed' })),
    go: quietly(navigation.go),
    reload: quietly(() => cdp.send('Page.reload')),
    stop: quietly(() => cdp.send('Page.stopLoading')),
    run: quietly((expression: string) => cdp.send('Runtime.evaluate', { expression })),
    /** A hidden view has no size, and gets no pictures. */
    resize: quietly(async (size: Size) => {
      await cdp.send('Page.stopScreencast');
      if (size.width === 0 || size.height === 0) return;
      await page.setViewportSize(size);
      await cdp.send('Page.startScreencast', { format: 'jpeg', quality: 80 });
    }),
    touch: quietly((type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', touchPoints: Point[]) =>
      cdp.send('Input.dispatchTouchEvent', { type, touchPoints }),
    ),
    scroll: quietly((at: Point, deltaX: number, deltaY: number) =>
      cdp.send('Input.dispatchMouseEvent', { type: 'mouseWheel', ...at, deltaX, deltaY }),
    ),
    press: quietly((key: string) => ([...key].length === 1 ? page.keyboard.type(key) : page.keyboard.press(key))),
    paste: quietly((text: string) => page.keyboard.insertText(text)),
  };
}
