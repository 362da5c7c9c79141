import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { IncomingFiles } from '../services/fileTransfer';
import { fileStore } from './fileStore';

const FILE_URI_PATTERN = /^(file|content):/;

/** iOS copies an opened or picked file into `Documents/Inbox` or `tmp/<bundle id>-Inbox`. */
const INBOX_COPY_PATTERN = /\/Data\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\//;

export const incomingFiles: IncomingFiles = {
  async getInitialUri() {
    const url = await Linking.getInitialURL();
    return url && FILE_URI_PATTERN.test(url) ? url : null;
  },

  subscribeToUris(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (FILE_URI_PATTERN.test(url)) listener(url);
    });
    return () => subscription.remove();
  },

  // No MIME type filter: providers disagree on the type of an unknown extension.
  async pickFile() {
    const { result } = await File.pickFileAsync({ multipleFiles: false });
    return result?.uri ?? null;
  },

  async releaseFile(uri) {
    if (Platform.OS === 'ios' && INBOX_COPY_PATTERN.test(uri)) await fileStore.deleteFile(uri);
  },
};
