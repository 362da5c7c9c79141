import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PNG } from 'pngjs';

import { buildSolidBackground } from '../builders';
import { openBoard } from '../editorHelpers';
import { pressButton, renderApp } from '../renderApp';

async function openEditor() {
  const { services } = await renderApp({
    boards: [{ title: 'Trip / 京都', background: buildSolidBackground('#000000') }],
  });
  await openBoard('Trip / 京都');
  return services;
}

/** The board is empty and black, so only the logo has bright pixels. */
function hasBrightPixels(pngBytes: Uint8Array) {
  const { data } = PNG.sync.read(Buffer.from(pngBytes));
  return data.some((value, index) => index % 4 === 0 && value > 200);
}

test('acceptance check 8: a free export has the logo, and after buying Pro a new one has none', async () => {
  const { photoLibrary } = await openEditor();
  await pressButton('Export');
  await pressButton('Save to Photos');

  await pressButton(/Export without the logo/);
  await pressButton('Subscribe');
  await pressButton('Save to Photos');

  await waitFor(() => expect(photoLibrary.savedPhotos).toHaveLength(2));
  expect(photoLibrary.savedPhotos.map(hasBrightPixels)).toEqual([true, false]);
});

test('the preview shows the rendered picture', async () => {
  await openEditor();

  await pressButton('Export');

  expect(await screen.findByLabelText(/^Picture of/)).toBeOnTheScreen();
});

test('the shared file is a PNG named after the board', async () => {
  const { shareSheet } = await openEditor();
  await pressButton('Export');

  await pressButton('Share');

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/\/Trip-京都\.png$/), mimeType: 'image/png' },
    ]),
  );
});

test('a denied Photos permission links to the system settings', async () => {
  const services = await openEditor();
  services.photoLibrary.isDenied = true;
  await pressButton('Export');

  await pressButton('Save to Photos');
  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an export that failed on full storage succeeds when tried again', async () => {
  const { files } = await openEditor();
  files.isFull = true;
  await pressButton('Export');
  await screen.findByText('Not enough storage');

  files.isFull = false;
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
});

test('a double tap on Close leaves only Export', async () => {
  await openEditor();
  await pressButton('Export');
  const closeButton = await screen.findByRole('button', { name: 'Close' });

  await act(() => Promise.all([fireEvent.press(closeButton), fireEvent.press(closeButton)]));

  expect(await screen.findByRole('button', { name: 'Add sticker' })).toBeOnTheScreen();
});
