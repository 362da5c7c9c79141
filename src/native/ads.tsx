import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  TestIds,
} from 'react-native-google-mobile-ads';

import type { AdsAndAnalytics } from '../services/adsAndAnalytics';

type Ads = Pick<AdsAndAnalytics, 'Banner' | 'isAdPrivacyFormRequired' | 'showAdPrivacyForm'>;

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

/** If `bannerUnitId` is null, the banner shows Google's test ads. */
export function createAds(bannerUnitId: string | null): Ads {
  function Banner() {
    const [canShowAd, setCanShowAd] = useState(false);

    useEffect(() => {
      initializeAds().then(setCanShowAd, () => undefined);
    }, []);

    if (!canShowAd) return null;

    // BannerAd has no size until an ad has loaded.
    return (
      <View style={styles.container}>
        <BannerAd
          unitId={bannerUnitId ?? TestIds.BANNER}
          size={BannerAdSize.BANNER}
          requestOptions={REQUEST_OPTIONS}
          onAdFailedToLoad={() => setCanShowAd(false)}
        />
      </View>
    );
  }

  return { Banner, isAdPrivacyFormRequired, showAdPrivacyForm };
}

/** Returns false, without starting the ads SDK, if the consent state does not permit requests. */
async function initializeAds(): Promise<boolean> {
  // If the update fails, the consent from the previous launch applies.
  const consent = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
  if (!consent.canRequestAds) return false;
  await MobileAds().initialize();
  return true;
}

async function isAdPrivacyFormRequired(): Promise<boolean> {
  const consent = await AdsConsent.getConsentInfo().catch(() => null);
  const status = consent?.privacyOptionsRequirementStatus;
  return status === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
}

async function showAdPrivacyForm(): Promise<void> {
  try {
    // The form needs consent information from this launch, and the banner may not have mounted yet.
    await AdsConsent.requestInfoUpdate();
    await AdsConsent.showPrivacyOptionsForm();
  } catch {
    // `AdsAndAnalytics` methods never reject.
  }
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
