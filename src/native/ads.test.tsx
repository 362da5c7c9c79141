import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type * as ReactModule from 'react';
import { AdsConsent } from 'react-native-google-mobile-ads';

import { createAds } from './ads';

const mockInitialize = jest.fn();

jest.mock('react-native-google-mobile-ads', () => {
  const React = jest.requireActual<typeof ReactModule>('react');
  return {
    AdsConsent: {
      gatherConsent: jest.fn(),
      getConsentInfo: jest.fn(),
      requestInfoUpdate: jest.fn(),
      showPrivacyOptionsForm: jest.fn(),
    },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: (props: object) => React.createElement('BannerAd', { ...props, testID: 'banner' }),
    BannerAdSize: { BANNER: 'BANNER' },
    MobileAds: () => ({ initialize: mockInitialize }),
    TestIds: { BANNER: 'test-unit' },
  };
});

const consent = AdsConsent as unknown as Record<keyof typeof AdsConsent, jest.Mock>;

async function renderBanner(unitId: string | null = 'release-unit') {
  const { Banner } = createAds(unitId);
  await render(<Banner />);
}

beforeEach(() => {
  jest.clearAllMocks();
  consent.gatherConsent.mockResolvedValue({ canRequestAds: true });
});

test('nothing starts before the banner mounts', () => {
  createAds('release-unit');

  expect(consent.gatherConsent).not.toHaveBeenCalled();
  expect(mockInitialize).not.toHaveBeenCalled();
});

test('the SDK does not start while the consent form is open', async () => {
  consent.gatherConsent.mockReturnValue(new Promise(() => undefined));

  await renderBanner();

  expect(mockInitialize).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('the SDK does not start if consent forbids requests', async () => {
  consent.gatherConsent.mockResolvedValue({ canRequestAds: false });

  await renderBanner();

  await waitFor(() => expect(consent.gatherConsent).toHaveBeenCalled());
  expect(mockInitialize).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('with consent the banner requests a non-personalised ad', async () => {
  await renderBanner();

  const banner = await screen.findByTestId('banner');
  expect(mockInitialize).toHaveBeenCalledTimes(1);
  expect(banner).toHaveProp('unitId', 'release-unit');
  expect(banner).toHaveProp('requestOptions', { requestNonPersonalizedAdsOnly: true });
});

test("without a unit id the banner uses Google's test unit", async () => {
  await renderBanner(null);

  expect(await screen.findByTestId('banner')).toHaveProp('unitId', 'test-unit');
});

test('the stored consent applies if the update fails', async () => {
  consent.gatherConsent.mockRejectedValue(new Error('Network request failed'));
  consent.getConsentInfo.mockResolvedValue({ canRequestAds: true });

  await renderBanner();

  expect(await screen.findByTestId('banner')).toBeOnTheScreen();
});

test('the banner collapses if the ad fails to load', async () => {
  await renderBanner();

  await fireEvent(await screen.findByTestId('banner'), 'adFailedToLoad', new Error('no-fill'));

  expect(screen.toJSON()).toBeNull();
});

test.each([
  ['REQUIRED', true],
  ['NOT_REQUIRED', false],
  ['UNKNOWN', false],
])('with status %s, isAdPrivacyFormRequired is %s', async (status, expected) => {
  consent.getConsentInfo.mockResolvedValue({ privacyOptionsRequirementStatus: status });

  expect(await createAds(null).isAdPrivacyFormRequired()).toBe(expected);
});

test('a privacy form that fails to load does not reject', async () => {
  consent.showPrivacyOptionsForm.mockRejectedValue(new Error('Network request failed'));

  await expect(createAds(null).showAdPrivacyForm()).resolves.toBeUndefined();
  expect(consent.showPrivacyOptionsForm).toHaveBeenCalledTimes(1);
});
