import type { Page } from '@playwright/test';

import type { Point } from '../src/domain/placementGeometry';
import type { BoardSeed } from '../test/seedCollection';
import { EditorPage, offsetPoint } from './support/EditorPage';
import {
  buildCrowdedSeed,
  installProbes,
  installReactProbe,
  readProbes,
} from './support/editorProbes';
import { expect, test } from './support/fixtures';
import { decodePng } from './support/png';
import type { PreviewApp } from './support/PreviewApp';

// At this viewport the board measures 374 × 499 points, and a sticker at scale 1 about 125.
const BLACK = { kind: 'solid', color: '#000000', patternId: null, photoPath: null } as const;

async function openEditor(
  app: PreviewApp,
  placements: BoardSeed['placements'] = [{ stickerIndex: 0 }],
) {
  const stickers = [{ name: 'Daisy' }, { name: 'Fuji', sample: 'fuji-stamp' }];
  await app.launchApp({
    seed: { stickers, boards: [{ title: 'Spring', background: BLACK, placements }] },
  });
  return EditorPage.openBoard(app.page, 'Spring');
}

async function isStickerDrawnAt(page: Page, { x, y }: Point): Promise<boolean> {
  const image = decodePng(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }));
  return image.getPixel(0, 0)[0] > 100;
}

/** Returns two points on opposite sides of `center`. */
function getFingerPair(center: Point, offsetX: number, offsetY: number): Point[] {
  return [offsetPoint(center, -offsetX, -offsetY), offsetPoint(center, offsetX, offsetY)];
}

function expectTransform(editor: EditorPage, expected: Record<string, number>) {
  return expect.poll(() => editor.getTransform('Daisy')).toMatchObject(expected);
}

test('an unselected sticker follows a drag', async ({ app, page }) => {
  const editor = await openEditor(app);
  const start = await editor.getPlacementCenter('Daisy');
  const end = offsetPoint(start, 75, -150);

  await editor.pressTouches([start]);
  await editor.moveTouches([start], [end]);
  await expect.poll(() => isStickerDrawnAt(page, end)).toBe(true);
  expect(await isStickerDrawnAt(page, start)).toBe(false);
});

test('Back immediately after a drag keeps the edit', async ({ app, page }) => {
  const editor = await openEditor(app);
  const start = await editor.getPlacementCenter('Daisy');
  await editor.performGesture([start], [offsetPoint(start, 75, -150)]);

  await app.pressButton('Back');

  await expectTransform(await EditorPage.openBoard(page, 'Spring'), { x: 70, y: 20 });
});

test('a cancelled drag returns the sticker', async ({ app, page }) => {
  const editor = await openEditor(app);
  const start = await editor.getPlacementCenter('Daisy');
  await editor.pressTouches([start]);
  await editor.moveTouches([start], [offsetPoint(start, 75, -150)]);

  await editor.cancelTouches();

  await expect.poll(() => isStickerDrawnAt(page, start)).toBe(true);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('two fingers pinch and rotate the selected sticker', async ({ app }) => {
  const editor = await openEditor(app);
  await editor.tapPlacement('Daisy');
  const center = await editor.getPlacementCenter('Daisy');
  const getFingers = (x: number, y: number) => getFingerPair(center, x, y);

  await editor.performGesture(getFingers(30, 0), getFingers(45, 0));
  await expectTransform(editor, { scale: 150, rotation: 0 });

  await editor.performGesture(getFingers(50, 0), getFingers(40, 30));
  await expectTransform(editor, { x: 50, y: 50, scale: 150, rotation: 37 });
});

test.describe('a handle', () => {
  async function selectDaisy(app: PreviewApp) {
    const editor = await openEditor(app);
    await editor.tapPlacement('Daisy');
    return { editor, center: await editor.getPlacementCenter('Daisy') };
  }

  test('scales the sticker', async ({ app }) => {
    const { editor, center } = await selectDaisy(app);
    const handle = await editor.getHandleCenter('scale');
    const end = offsetPoint(handle, (handle.x - center.x) / 2, (handle.y - center.y) / 2);

    await editor.performGesture([handle], [end]);

    await expectTransform(editor, { scale: 150, rotation: 0 });
  });

  test('rotates the sticker', async ({ app }) => {
    const { editor, center } = await selectDaisy(app);
    const handle = await editor.getHandleCenter('rotate');
    const end = offsetPoint(center, center.y - handle.y + 3, handle.x - center.x);

    await editor.performGesture([handle], [end]);

    await expectTransform(editor, { scale: 100, rotation: 90 });
  });

  test('moves the sticker', async ({ app }) => {
    const { editor } = await selectDaisy(app);
    const handle = await editor.getHandleCenter('move');

    await editor.performGesture([handle], [offsetPoint(handle, 75, 50)]);

    await expectTransform(editor, { x: 70, y: 60, scale: 100, rotation: 0 });
  });
});

test.describe('after two fingers zoom the canvas', () => {
  async function zoomCanvas(app: PreviewApp) {
    const editor = await openEditor(app);
    const center = await editor.getPlacementCenter('Daisy');
    await editor.performGesture(getFingerPair(center, 0, 100), getFingerPair(center, 0, 200));
    await expect(app.getButton('Zoom 200%, fit to screen')).toBeVisible();
    return { editor, center };
  }

  test('a sticker follows a drag', async ({ app }) => {
    const { editor, center } = await zoomCanvas(app);

    await editor.performGesture([center], [offsetPoint(center, 75, 100)]);

    await expectTransform(editor, { x: 60, y: 60 });
  });

  test('a sticker follows a pinch and a rotation', async ({ app }) => {
    const { editor, center } = await zoomCanvas(app);
    await editor.tapPlacement('Daisy');

    await editor.performGesture(getFingerPair(center, 60, 0), getFingerPair(center, 0, 30));

    await expectTransform(editor, { x: 50, y: 50, scale: 50, rotation: 90 });
  });

  test('the zoom button fits the board again', async ({ app }) => {
    await zoomCanvas(app);

    await app.pressButton('Zoom 200%, fit to screen');

    await expect(app.getButton('Zoom 100%, zoom in')).toBeVisible();
  });
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a dragged sticker does not lift, so its handles stay visible', async ({ app, page }) => {
    const editor = await openEditor(app);
    const start = await editor.getPlacementCenter('Daisy');

    await editor.pressTouches([start]);
    await editor.moveTouches([start], [offsetPoint(start, 75, -100)]);

    await expect(page.getByTestId('move-handle')).toHaveCSS('opacity', '1');
  });

  test('a sheet opens', async ({ app, page }) => {
    await openEditor(app);

    await app.pressButton('Background');

    await expect(page.getByRole('radio', { name: 'Pattern' })).toBeInViewport();
  });
});

test('a tap on a transparent corner selects the sticker beneath', async ({ app }) => {
  const editor = await openEditor(app, [
    { stickerIndex: 1, scale: 3 },
    { stickerIndex: 0, scale: 2 },
  ]);

  await editor.tapPoint(offsetPoint(await editor.getPlacementCenter('Daisy'), 110, 110));

  await expect(editor.getPlacement('Fuji')).toHaveAttribute('aria-selected', 'true');
});

test('among 200 placements, drag moves cause no commit, write or decode', async ({ app, page }) => {
  await installReactProbe(page);
  await app.launchApp({ seed: buildCrowdedSeed({ placementCount: 200, stickerCount: 4 }) });
  await installProbes(page);
  const editor = await EditorPage.openBoard(page, 'Crowded');
  const start = await editor.getPlacementCenter('Dragged');
  const lifted = offsetPoint(start, 10, 10);
  await editor.pressTouches([start]);
  await editor.moveTouches([start], [lifted], 1);
  await expect(editor.getPlacement('Dragged')).toHaveAttribute('aria-selected', 'true');
  await page.waitForTimeout(1000);
  const before = (await readProbes(page)).counts;

  await editor.moveTouches([lifted], [offsetPoint(start, 75, 100)], 10);

  expect((await readProbes(page)).counts).toEqual(before);
  await editor.releaseTouches();
  // The probes work: the drop does commit and write.
  await expect
    .poll(async () => (await readProbes(page)).counts.writeCount)
    .toBeGreaterThan(before.writeCount);
  expect((await readProbes(page)).counts.commitCount).toBeGreaterThan(before.commitCount);
  expect(before.decodeCount).toBeGreaterThan(0);
});
