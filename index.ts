import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhonePlatform } from './src/native/platform';

const platform = createPhonePlatform();

registerRootComponent(() => createElement(App, { platform }));
