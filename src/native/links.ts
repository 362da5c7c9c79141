import { Linking } from 'react-native';

import { APP_LINK_PREFIX } from '../domain/appLink';
import type { Links } from '../services/links';

export const links: Links = {
  async getInitialUrl() {
    const url = await Linking.getInitialURL();
    return url?.startsWith(APP_LINK_PREFIX) ? url : null;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(APP_LINK_PREFIX)) listener(url);
    });
    return () => subscription.remove();
  },

  async openWebPage(url) {
    await Linking.openURL(url);
  },
};
