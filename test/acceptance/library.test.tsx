import { screen } from '@testing-library/react-native';

import { enterText, listCellLabels, openLibrary, openStickerDetail } from '../libraryHelpers';
import { pressButton } from '../renderApp';

test('acceptance check 9: searching "Expo" finds a sticker with shop "Expo Hall B" and a memo', async () => {
  await openLibrary({ stickers: [{ name: 'Fox' }, { name: 'Owl' }] });
  await openStickerDetail('Fox');
  await enterText('Shop', 'Expo Hall B');
  await enterText('Memo', 'Last one on the table');
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Select' });

  await enterText('Search stickers', 'Expo');

  expect(await screen.findByText('Shop: Expo Hall B')).toBeOnTheScreen();
  expect(listCellLabels()).toEqual(['Fox']);
});
