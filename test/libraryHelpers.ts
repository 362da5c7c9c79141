import { screen, userEvent } from '@testing-library/react-native';

import type { CollectionSeed } from './seedCollection';
import { openTab, pressButton, renderApp } from './renderApp';

export async function openLibrary(seed: CollectionSeed) {
  const app = await renderApp(seed);
  await openTab('Library');
  await screen.findByRole('button', { name: 'Select' });
  return app;
}

export async function openStickerDetail(name: string): Promise<void> {
  await pressButton(name);
  await screen.findByLabelText('Memo');
}

/** Replaces the text of the input with this label. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Returns the labels of the mounted grid cells. A recycled cell keeps its position in the tree. */
export function listCellLabels(): string[] {
  return screen
    .queryAllByTestId('sticker-cell')
    .map(({ props }) => String(props.accessibilityLabel));
}
