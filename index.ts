import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { nativePlatformServices } from './src/platform/nativePlatformServices';

registerRootComponent(() =>
  createElement(App, { platformServices: nativePlatformServices }),
);
