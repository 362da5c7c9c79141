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

function expectTransform(editor: EditorPage, expected: Record<string, number>) {
  return expect.poll(() => editor.getTransform('Daisy')).toMatchObject(expected);
}

test('an unselected sticker follows a drag, and an immediate Back keeps the edit', async ({
  app,
  page,
}) => {
  const editor = await openEditor(app);
  const start = await editor.getPlacementCenter('Daisy');
  const end = offsetPoint(start, 75, -150);

  await editor.pressTouches([start]);
  await editor.moveTouches([start], [end]);
  await expect.poll(() => isStickerDrawnAt(page, end)).toBe(true);
  expect(await isStickerDrawnAt(page, start)).toBe(false);
  await editor.releaseTouches();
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
  const getFingers = (x: number, y: number) => [
    offsetPoint(center, -x, -y),
    offsetPoint(center, x, y),
  ];

  await editor.performGesture(getFingers(30, 0), getFingers(45, 0));
  await expectTransform(editor, { scale: 150, rotation: 0 });

  await editor.performGesture(getFingers(50, 0), getFingers(40, 30));
  await expectTransform(editor, { x: 50, y: 50, scale: 150, rotation: 37 });
});

test('the handles scale, rotate and move the sticker', async ({ app }) => {
  const editor = await openEditor(app);
  await editor.tapPlacement('Daisy');
  const center = await editor.getPlacementCenter('Daisy');

  const scale = await editor.getHandleCenter('scale');
  await editor.performGesture(
    [scale],
    [offsetPoint(scale, (scale.x - center.x) / 2, (scale.y - center.y) / 2)],
  );
  await expectTransform(editor, { scale: 150, rotation: 0 });

  const rotate = await editor.getHandleCenter('rotate');
  await editor.performGesture(
    [rotate],
    [offsetPoint(center, center.y - rotate.y + 3, rotate.x - center.x)],
  );
  await expectTransform(editor, { scale: 150, rotation: 90 });

  const move = await editor.getHandleCenter('move');
  await editor.performGesture([move], [offsetPoint(move, 75, 50)]);
  await expectTransform(editor, { x: 70, y: 60, scale: 150, rotation: 90 });
});

test('two fingers zoom the canvas, and a zoomed sticker still follows the fingers', async ({
  app,
}) => {
  const editor = await openEditor(app);
  const center = await editor.getPlacementCenter('Daisy');
  const getFingers = (x: number, y: number) => [
    offsetPoint(center, -x, -y),
    offsetPoint(center, x, y),
  ];

  await editor.performGesture(getFingers(0, 100), getFingers(0, 200));
  await expect(app.getButton('Zoom 200%, fit to screen')).toBeVisible();

  await editor.tapPlacement('Daisy');
  await editor.performGesture(getFingers(60, 0), getFingers(0, 30));
  await expectTransform(editor, { x: 50, y: 50, scale: 50, rotation: 90 });

  await editor.performGesture([center], [offsetPoint(center, 75, 100)]);
  await expectTransform(editor, { x: 60, y: 60 });

  await app.pressButton('Zoom 200%, fit to screen');
  await expect(app.getButton('Zoom 100%, zoom in')).toBeVisible();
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
