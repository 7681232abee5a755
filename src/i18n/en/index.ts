import { browser } from './browser';
import { castTab } from './castTab';
import { common } from './common';
import { history } from './history';
import { notices } from './notices';

export const en = {
  browser,
  castTab,
  common,
  history,
  notices,
} as const;
