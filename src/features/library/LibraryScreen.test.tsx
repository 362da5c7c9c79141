import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, listCellLabels, openLibrary } from '../../../test/libraryHelpers';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';

const stickers = [
  { name: 'Fox', tags: ['Nature'] },
  { name: 'Owl', tags: ['Nature', 'Night'] },
  { name: 'Cake', memo: 'From the night market' },
];

describe('browsing', () => {
  test('an empty library invites the first capture', async () => {
    await renderApp();

    await openTab('Library');

    expect(await screen.findByText('Capture your first sticker')).toBeOnTheScreen();
  });

  test('an unnamed sticker is labelled with its shop', async () => {
    await openLibrary({ stickers: [{ shop: 'Zine fair' }] });

    expect(listCellLabels()).toEqual(['Untitled sticker, Zine fair']);
  });

  test('an unnamed sticker without a shop is labelled with its date', async () => {
    await openLibrary({ stickers: [{ acquiredOn: '2026-05-01' }] });

    expect(listCellLabels()).toEqual(['Untitled sticker, 1 May 2026']);
  });

  test('search results show the field that matches', async () => {
    await openLibrary({ stickers });

    await enterText('Search stickers', 'night');

    expect(await screen.findByText('Tag: Night')).toBeOnTheScreen();
    expect(screen.getByText('Memo: …night market')).toBeOnTheScreen();
  });

  test('screen readers announce the number of search results', async () => {
    await openLibrary({ stickers });

    await enterText('Search stickers', 'night');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 stickers');
  });

  test("a cell's image is cleared when the cell is recycled for another sticker", async () => {
    const { stickers: saved } = await openLibrary({ stickers: [{ name: 'Fox' }] });

    const images = screen
      .getByTestId('sticker-cell')
      .queryAll(({ props }) => String(props.recyclingKey).endsWith(saved[0].thumbPath));

    expect(images).toHaveLength(1);
  });

  test('a tag chip filters the grid', async () => {
    await openLibrary({ stickers });

    await pressControl('checkbox', 'Night');

    expect(listCellLabels()).toEqual(['Owl']);
  });

  test('a search without results in a tag can be widened to all stickers', async () => {
    await openLibrary({ stickers });
    await pressControl('checkbox', 'Nature');
    await enterText('Search stickers', 'cake');
    await screen.findByText('No stickers found');

    await pressButton('Search all stickers');

    expect(listCellLabels()).toEqual(['Cake']);
  });

  test('the sort order survives a relaunch', async () => {
    const { services } = await openLibrary({ stickers });
    await pressButton('Sort by: Newest');
    await pressControl('radio', 'Name');

    await relaunchApp(services);
    await openTab('Library');

    expect(await screen.findByRole('button', { name: 'Sort by: Name' })).toBeOnTheScreen();
  });

  test('the free-tier counter opens the Paywall', async () => {
    await openLibrary({ stickers });

    await pressButton(/^3 of 30/);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

describe('the ad banner', () => {
  const queryBanner = () => screen.queryByTestId('ad-banner', { includeHiddenElements: true });

  test('is mounted only while the Library tab is open', async () => {
    await openLibrary({ stickers });
    expect(queryBanner()).not.toBeNull();

    await openTab('Boards');

    expect(queryBanner()).toBeNull();
  });

  test('is not mounted for Pro', async () => {
    await openLibrary({ stickers, isPro: true });

    expect(queryBanner()).toBeNull();
  });
});
