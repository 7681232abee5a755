import { pathToFileURL } from 'node:url';
import express, { Router } from 'express';
import { createStore } from 'zustand/vanilla';
import { createNodeFileAccess } from '../../node/fileAccess';
import { createNodeFileStore, pathsWithin } from '../../node/fileStore';
import { shareStore } from '../../rpc/sharing';
import { createOtherApp } from '../otherApp';
import type { HostContext, HostPart } from '../part';

const LOW_SPACE_BYTES = 40_000_000;
const ON_THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Under Metro the app has another origin, and a canvas takes only pictures that may cross it. */
const storageRoutes = (dataFolder: string) =>
  Router().use(
    '/storage',
    ({ headers: { origin = '' } }, response, next) => {
      if (ON_THIS_COMPUTER.test(origin)) response.set('Access-Control-Allow-Origin', origin);
      response.vary('Origin').set('Content-Security-Policy', 'sandbox');
      next();
    },
    express.static(dataFolder, { index: false }),
  );

export function filesPart(context: HostContext) {
  const { dataFolder, url } = context;
  const otherApp = createOtherApp(context);
  const disk = createNodeFileStore(dataFolder);
  const space = createStore(() => ({ isLow: false }));
  const controls = { openInApp: otherApp.openInApp, setLowSpace: (isLow: boolean) => space.setState({ isLow }) };

  return {
    controls,
    routes: storageRoutes(dataFolder),
    forStage: (signal) => ({ ...controls, watchSpace: shareStore(space, signal) }),
    forApp: (signal) => ({
      ...otherApp.forApp(signal),
      store: { ...disk, freeBytes: async () => (space.getState().isLow ? LOW_SPACE_BYTES : disk.freeBytes()) },
      access: createNodeFileAccess(pathsWithin(dataFolder)),
      rootUri: pathToFileURL(dataFolder).href,
      rootUrl: `${url}/storage`,
    }),
  } satisfies HostPart;
}
