import { createRequire } from 'node:module';

export default createRequire(import.meta.url)('../scripts/bundleInjected.js').bundleInjected;
