import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sticker Board',
  slug: 'sticker-board',
  version: '1.0.0',
  scheme: 'stickerboard',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app-icon/icon.png',
  ios: { bundleIdentifier: 'com.example.stickerboard', useCocoaPods: true },
  android: { package: 'com.example.stickerboard' },
  plugins: [['expo-localization', { supportedLocales: ['en', 'ja'] }]],
};

export default config;
