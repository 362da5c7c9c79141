import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { readSample } from '../../test/samples';
import { App } from '../App';

test('a database from a newer version asks for an update', async () => {
  const services = createFakeServices();
  await (await services.openDatabase()).executeScript('PRAGMA user_version = 999');

  await render(<App services={services} />);

  expect(await screen.findByText('Update Sticker Board')).toBeOnTheScreen();
});

test('the collection opens on a retry after a failed attempt', async () => {
  const services = createFakeServices();
  const openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(new Error('locked'));
  await render(<App services={{ ...services, openDatabase }} />);
  await screen.findByText('Your collection can’t be opened');

  await pressButton('Try again');

  expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
});

test('stickers can be recovered from their images if the database is missing', async () => {
  const services = createFakeServices();
  const { files } = services;
  await files.writeFile(files.getDocumentUri('stickers/a.png'), readSample('stickers/daisy.png'));
  await render(<App services={services} />);

  await pressButton('Recover my stickers');

  await openTab('Library');
  expect(await screen.findByRole('button', { name: 'Untitled sticker' })).toBeOnTheScreen();
});

describe('a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { services } = await renderApp();
    services.camera.Preview = () => {
      throw new Error('Preview failed to render');
    };
    await pressButton('Capture a sticker');
    await screen.findByText('Something came unstuck');
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('shows a recovery screen that leads back to Boards home', async () => {
    await causeRenderError();

    await pressButton('Try again');

    expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
  });

  test('is reported as a crash', async () => {
    const { adsAndAnalytics } = await causeRenderError();

    expect(adsAndAnalytics.crashes).toHaveLength(1);
  });
});
