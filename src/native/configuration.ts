import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Build-time settings; see docs/configuration.md. The bundler inlines each `process.env` access. */
export const configuration = {
  appVersion: Constants.expoConfig?.version ?? '',
  androidPackageName: Constants.expoConfig?.android?.package ?? '',
  productId: process.env.EXPO_PUBLIC_PRO_PRODUCT_ID ?? 'pro_monthly',
  bannerUnitId:
    Platform.select({
      ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
      android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
    }) ?? null,
  analyticsKey: process.env.EXPO_PUBLIC_APTABASE_KEY ?? null,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? null,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL ?? null,
};
