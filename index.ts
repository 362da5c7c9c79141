import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { reportUncaughtErrors } from './src/native/uncaughtErrors';

const services = createNativeServices();

reportUncaughtErrors((error) => services.adsAndAnalytics.reportCrash(error));
registerRootComponent(() => createElement(App, { services }));
