import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { SetupSteps } from './SetupSteps';

afterEach(jest.restoreAllMocks);

test.each([
  ['ios', 'Tap Edit, then Add Widget'],
  ['android', 'Tap Widgets'],
] as const)('on %s the steps include "%s"', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <SetupSteps />
    </I18nextProvider>,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
