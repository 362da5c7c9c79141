import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { BackHandler, Linking, Platform } from 'react-native';

import type { Services } from '../services/services';
import { createAds } from './ads';
import { createAnalyticsClient } from './analyticsClient';
import { archiver } from './archiver';
import { createBilling } from './billing/billing';
import { createCamera } from './camera';
import { configuration } from './configuration';
import { openDatabase } from './database';
import { fileStore } from './fileStore';
import { incomingFiles } from './incomingFiles';
import { links } from './links';
import { photoLibrary } from './photoLibrary';
import { photoNormalizer } from './photoNormalizer';
import { createPhotoPicker } from './photoPicker';
import { platformSegmenter } from './platformSegmenter';
import { createSegmentationModel } from './segmentationModel';
import { shareSheet } from './shareSheet';
import { widget } from './widget/widget';

export function createNativeServices(): Services {
  const { appVersion, androidPackageName, productId, privacyPolicyUrl, termsUrl } = configuration;
  const analytics = createAnalyticsClient({
    fetch,
    appKey: configuration.analyticsKey,
    systemInfo: {
      osName: Platform.OS === 'ios' ? 'iOS' : 'Android',
      osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
      appVersion,
      locale: getLocales()[0].languageTag,
    },
  });

  return {
    openDatabase,
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    subscribeToBackButton(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
    appInfo: { version: appVersion, privacyPolicyUrl, termsUrl },
    files: fileStore,
    camera: createCamera(),
    photoPicker: createPhotoPicker(androidPackageName),
    photoNormalizer,
    photoLibrary,
    platformSegmenter,
    segmentationModel: createSegmentationModel(),
    shareSheet,
    incomingFiles,
    links,
    archiver,
    billing: createBilling({ productId, androidPackageName }),
    adsAndAnalytics: { ...createAds(configuration.bannerUnitId), ...analytics },
    widget,
  };
}
