// The variables of docs/configuration.md.
declare namespace NodeJS {
  interface ProcessEnv {
    APP_BUNDLE_ID?: string;
    ADMOB_IOS_APP_ID?: string;
    ADMOB_ANDROID_APP_ID?: string;
    EXPO_PUBLIC_ADMOB_IOS_BANNER_ID?: string;
    EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID?: string;
    EXPO_PUBLIC_PRO_PRODUCT_ID?: string;
    EXPO_PUBLIC_APTABASE_KEY?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
  }
}
