import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import type { PageView, PageViewProps } from '../../../src/ports/pageView';
import type { Connection } from '../connection';
import { followSize, forwardInput, paint, type Tab } from './screen';

const fill: CSSProperties = { position: 'absolute', width: '100%', height: '100%', background: 'white' };
const pictureStyle: CSSProperties = {
  ...fill,
  objectFit: 'cover',
  objectPosition: 'top',
  touchAction: 'none',
  outline: 0,
};
const problemStyle: CSSProperties = {
  ...fill,
  boxSizing: 'border-box',
  padding: 32,
  alignContent: 'center',
  textAlign: 'center',
  font: '16px/1.5 system-ui',
  color: 'black',
};

/** Stands in for the phone's web view: a picture of a real tab in the host's Chromium. */
export function createPageView({ host }: Connection): PageView {
  return function ChromiumPageView({ ref, ...props }: PageViewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const ready = useRef<Promise<Tab | void>>(null);
    const [problem, setProblem] = useState<string | null>(null);
    const latest = useEffectEvent(() => props);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      const mounted = new AbortController();
      const { signal } = mounted;
      const listener = () => (signal.aborted ? null : latest());
      const { script, initialUrl } = latest();

      const opening = host.pages.openTab(
        { script },
        {
          onMessage: (data) => void listener()?.onMessage(data),
          onNavigation: (navigation) => void listener()?.onNavigation(navigation),
          onProgress: (progress) => void listener()?.onProgress(progress),
          onOpenWindow: (url) => void listener()?.onOpenWindow(url),
          onFailure: (failure) => void listener()?.onFailure(failure),
          shouldLoad: async (request) => listener()?.shouldLoad(request) ?? false,
          onPicture: (jpeg) => paint(canvas, jpeg),
        },
      );
      ready.current = opening.then(
        async (tab) => {
          if (signal.aborted) return tab.close();
          signal.addEventListener('abort', () => void tab.close());
          forwardInput(canvas, tab, signal);
          await followSize(canvas, tab, signal);
          void tab.open(initialUrl);
          return tab;
        },
        (error: Error) => setProblem(error.message),
      );
      return () => mounted.abort();
    }, []);

    useImperativeHandle(ref, () => {
      const withTab = (command: (tab: Tab) => unknown) => void ready.current?.then((tab) => tab && command(tab));
      return {
        open: (url) => withTab((tab) => tab.open(url)),
        goBack: () => withTab((tab) => tab.go(-1)),
        goForward: () => withTab((tab) => tab.go(1)),
        reload: () => withTab((tab) => tab.reload()),
        stop: () => withTab((tab) => tab.stop()),
        run: (script) => withTab((tab) => tab.run(script)),
      };
    }, []);

    if (problem)
      return (
        <div role="alert" style={problemStyle}>
          Web pages can’t be shown. {problem}
        </div>
      );
    return <canvas ref={canvasRef} role="application" aria-label="Web page" tabIndex={0} style={pictureStyle} />;
  };
}
