import { Linking } from 'react-native';

import { links } from './links';

const mockLinking = jest.mocked(Linking);

test.each([
  ['stickerboard://board/1', 'stickerboard://board/1'],
  ['content://com.whatsapp.provider.media/item/42', null],
  [null, null],
])('a cold start with URL %s has initial link %s', async (url, expected) => {
  mockLinking.getInitialURL.mockResolvedValue(url);

  expect(await links.getInitialUrl()).toBe(expected);
});

test('a warm start reports app links and ignores files', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  const emitUrl = mockLinking.addEventListener.mock.lastCall?.[1];

  emitUrl?.({ url: 'file:///Inbox/a.stickerpack' });
  emitUrl?.({ url: 'stickerboard://widget' });

  expect(listener.mock.calls).toEqual([['stickerboard://widget']]);
});

test('unsubscribing removes the URL listener', () => {
  const unsubscribe = links.subscribeToUrls(jest.fn());
  const subscription = mockLinking.addEventListener.mock.results.at(-1)?.value as object;

  unsubscribe();

  expect((subscription as { remove: jest.Mock }).remove).toHaveBeenCalledTimes(1);
});

test('openWebPage rejects if no app can open the URL', async () => {
  mockLinking.openURL.mockRejectedValue(new Error('No activity found'));

  await expect(links.openWebPage('https://example.com/terms')).rejects.toThrow('No activity found');
  expect(mockLinking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});
