import Share from 'react-native-share';

import type { ShareSheet } from '../services/fileTransfer';
import { fileStore } from './fileStore';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, mimeType }) {
    // Android's file provider serves only the cache, and shares nothing without an error otherwise.
    if (!uri.startsWith(fileStore.getCacheUri(''))) {
      throw new Error(`uri must be in the cache directory, got "${uri}"`);
    }
    // `urls` would replace the type of an unknown extension with a wildcard, which chat apps discard.
    const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'dismissed';
  },
};
