import type { ExpoConfig } from 'expo/config';

const APP_NAME = 'Sticker Board';
const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'com.example.stickerboard';

// The ads SDK crashes at launch without an app id. The defaults are Google's test ids.
const ADMOB_IOS_APP_ID = process.env.ADMOB_IOS_APP_ID ?? 'ca-app-pub-3940256099942544~1458002511';
const ADMOB_ANDROID_APP_ID =
  process.env.ADMOB_ANDROID_APP_ID ?? 'ca-app-pub-3940256099942544~3347511713';

const LIGHT_BACKGROUND = '#F6F0E4';
const DARK_BACKGROUND = '#171513';

const EXCHANGE_FILE_TYPE = {
  name: 'Sticker pack',
  identifier: `${BUNDLE_ID}.stickerpack`,
  extension: 'stickerpack',
  mimeType: 'application/vnd.stickerboard.stickerpack',
};

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Photograph your stickers to cut them out. Photos stay on this phone.',
  NSPhotoLibraryUsageDescription: 'Choose photos to turn into stickers or board backgrounds.',
  NSPhotoLibraryAddUsageDescription: 'Save your finished boards to Photos.',
};

const JAPANESE_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'ステッカーを撮影して切り抜くために使用します。写真が外部に送信されることはありません。',
  NSPhotoLibraryUsageDescription: 'ステッカーやボードの背景にする写真を選ぶために使用します。',
  NSPhotoLibraryAddUsageDescription: '完成したボードを「写真」に保存するために使用します。',
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_ID,
  // The purchase, ads, picker and share libraries have no Swift package.
  useCocoaPods: true,
  infoPlist: {
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: EXCHANGE_FILE_TYPE.identifier,
        UTTypeDescription: EXCHANGE_FILE_TYPE.name,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': [EXCHANGE_FILE_TYPE.extension],
          'public.mime-type': [EXCHANGE_FILE_TYPE.mimeType],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: EXCHANGE_FILE_TYPE.name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [EXCHANGE_FILE_TYPE.identifier],
      },
    ],
    // The system then delivers a copy of an opened file, which the app deletes after the import.
    LSSupportsOpeningDocumentsInPlace: false,
  },
};

const android: ExpoConfig['android'] = {
  package: BUNDLE_ID,
  adaptiveIcon: {
    foregroundImage: './assets/app-icon/adaptive-icon.png',
    monochromeImage: './assets/app-icon/monochrome-icon.png',
    backgroundColor: LIGHT_BACKGROUND,
  },
  // Cloud backup stops at 25 MB. Device-to-device transfer is unaffected on Android 12 and later.
  allowBackup: false,
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // A content URI often has no extension, and most senders use the generic MIME type.
      data: [
        { scheme: 'content', mimeType: EXCHANGE_FILE_TYPE.mimeType },
        { scheme: 'content', mimeType: 'application/octet-stream' },
      ],
    },
  ],
};

const boardWidget = {
  name: 'BoardWidget',
  displayName: APP_NAME,
  description: 'Keep a favourite board on your Home Screen.',
  ios: {
    supportedFamilies: ['systemSmall', 'systemLarge'],
    contentMarginsDisabled: true,
    initialLayout: './src/native/widget/boardWidget.tsx',
  },
  android: {
    minWidth: 110,
    minHeight: 110,
    targetCellWidth: 2,
    targetCellHeight: 2,
    initialLayout: './src/native/widget/boardWidget.android.tsx',
  },
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'sticker-board',
  version: '1.0.0',
  scheme: 'stickerboard',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app-icon/icon.png',
  ios,
  android,
  locales: {
    en: { ios: ENGLISH_PERMISSION_TEXTS },
    ja: {
      ios: JAPANESE_PERMISSION_TEXTS,
      android: { board_widget_description: 'お気に入りのボードをホーム画面に飾れます。' },
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/app-icon/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/app-icon/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: ENGLISH_PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: ENGLISH_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        savePhotosPermission: ENGLISH_PERMISSION_TEXTS.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widget`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        enableAndroid: true,
        widgets: [boardWidget],
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: ADMOB_IOS_APP_ID,
        androidAppId: ADMOB_ANDROID_APP_ID,
        delayAppMeasurementInit: true,
        skAdNetworkItems: ['cstr6suwn9.skadnetwork'],
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // ImageDecoder, which decodes every photo, requires Android 9.
          minSdkVersion: 28,
          extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
        },
      },
    ],
    'expo-iap',
    './plugins/withCurrentIntent.ts',
    './plugins/withMlKit.ts',
  ],
};

export default config;
