import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { PrivacySummary } from './PrivacySummary';

afterEach(jest.restoreAllMocks);

test.each([
  ['ios', /part of your own iPhone backup/],
  ['android', /isn’t in Android’s cloud backup/],
] as const)('on %s the summary says what the system backs up', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <PrivacySummary />
    </I18nextProvider>,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
