import { after, listen, type Frame } from './hooks';

/** Routers often load the next view's data first, so a view begins at the tap that asked for it. */
const TAP_LEAD_MS = 3_000;
const MAX_VISITS = 100;

export interface Routes {
  /** Whether something seen at that time belongs to the view now shown. */
  isCurrent(time: number): boolean;
  isSame(time: number, otherTime: number): boolean;
  changedAt(): number;
  /** Catches a change that no hook saw: `document.open()`, or a `pushState` saved before the detector started. */
  check(): void;
}

/** Follows in-page navigation. */
export function watchRoutes(frame: Frame, changed: () => void): Routes {
  const { document, location } = frame;
  let address = location.href;
  let current = { route: routeNow(), from: 0 };
  const visits = [current];
  let tappedAt = 0;
  let changedAt = 0;

  function routeNow() {
    const { pathname, search, hash } = location;
    const isAnchor = /^(#[!/]*|#t=.*)?$/.test(hash) || document.getElementById(hash.slice(1));
    return pathname + search + (isAnchor ? '' : hash);
  }

  function check(isReplaced = false) {
    if (address === location.href) return;
    address = location.href;
    changed();
    const route = routeNow();
    if (route === current.route) return;
    const now = Date.now();
    const followsTap = tappedAt > changedAt && now - tappedAt < TAP_LEAD_MS;
    if (!followsTap && (isReplaced || document.readyState !== 'complete')) {
      // The page is only tidying its own address.
      current.route = route;
      return;
    }
    changedAt = now;
    current = { route, from: followsTap ? tappedAt : now };
    visits.unshift(current);
    visits.splice(MAX_VISITS);
  }

  listen(frame, 'click submit', () => (tappedAt = Date.now()));
  listen(frame, 'hashchange', () => check());
  listen(frame, 'popstate', () => {
    // What was loaded since the last tap belongs to the view that is being left.
    tappedAt = 0;
    check();
  });
  after(frame.History.prototype, 'pushState', () => check());
  after(frame.History.prototype, 'replaceState', () => check(true));

  const routeAt = (time: number) => visits.find(({ from }) => from <= time)?.route;
  return {
    isCurrent: (time) => routeAt(time) === current.route,
    isSame: (time, otherTime) => routeAt(time) === routeAt(otherTime),
    changedAt: () => changedAt,
    check: () => check(true),
  };
}
