import type { Page } from '@playwright/test';

import type { Point } from '../src/domain/placementGeometry';
import { expect, test } from './support/fixtures';
import { decodePng } from './support/png';
import { getSamplePath, type PreviewApp } from './support/PreviewApp';

/** Touches the brush canvas. Each step lists every finger that is down, as offsets from its centre. */
async function touchCanvas(page: Page, steps: Point[][]): Promise<void> {
  const box = (await page.getByRole('img', { name: /^Cutout/ }).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const [index, offsets] of steps.entries()) {
    const isFingerAdded = offsets.length > (steps[index - 1]?.length ?? 0);
    await session.send('Input.dispatchTouchEvent', {
      type: isFingerAdded ? 'touchStart' : 'touchMove',
      touchPoints: offsets.map(({ x, y }, id) => ({
        id,
        x: box.x + box.width / 2 + x,
        y: box.y + box.height / 2 + y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns the alpha at the centre of each saved sticker's PNG, in the order of saving. */
async function readCenterAlphas(page: Page): Promise<number[]> {
  const pngs = await page.evaluate(async () => {
    const { files, openDatabase } = window.preview.services;
    const database = await openDatabase();
    const rows = await database.selectRows<{ imagePath: string }>(
      'SELECT imagePath FROM stickers ORDER BY rowid',
    );
    return Promise.all(
      rows.map(({ imagePath }) => files.readBytes(files.getDocumentUri(imagePath))),
    );
  });
  return pngs
    .map((bytes) => decodePng(Buffer.from(bytes)))
    .map((png) => png.getPixel(png.width / 2, png.height / 2)[3]);
}

async function reviewFiveStickers(app: PreviewApp, page: Page): Promise<void> {
  await app.launchApp();
  await app.pressButton('Capture a sticker');
  await app.pickFiles('Choose from Photos', getSamplePath('photos/desk-multiple.jpg'));
  await expect(page.getByText('5 stickers found')).toBeVisible();
}

async function tapFifthSticker(page: Page): Promise<void> {
  const photo = page.getByTestId('cutout-picker');
  const { width, height } = (await photo.boundingBox())!;
  await photo.tap({ position: { x: 0.35 * width, y: 0.85 * height } });
}

test('a tap on one of five stickers leaves it out', async ({ app, page }) => {
  await reviewFiveStickers(app, page);

  await tapFifthSticker(page);

  await expect(page.getByRole('checkbox', { name: 'Sticker 5' })).not.toBeChecked();
  await expect(app.getButton('Save 4 stickers')).toBeEnabled();
});

test('a brush stroke shows in the saved PNG', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Capture a sticker');
  await app.pressButton('Take photo');
  await expect(app.getButton('Undo')).toBeVisible();

  await touchCanvas(
    page,
    [-60, -20, 60].map((x) => [{ x, y: -15 }]),
  );
  await expect(app.getButton('Undo')).toBeEnabled();
  await app.pressButton('Save sticker');

  await expect(app.getButton('Delete this sticker')).toBeVisible();
  expect(await readCenterAlphas(page)).toEqual([0]);
});

test('a pinch in brush mode leaves the mask unchanged', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Capture a sticker');
  await app.pressButton('Take photo');
  await expect(app.getButton('Undo')).toBeVisible();

  const center = { x: 0, y: 0 };
  await touchCanvas(page, [
    [center],
    [{ x: -10, y: 0 }],
    [
      { x: -10, y: 0 },
      { x: 40, y: 0 },
    ],
    [
      { x: -60, y: 0 },
      { x: 90, y: 0 },
    ],
  ]);
  await app.pressButton('Save sticker');
  await expect(app.getButton('Delete this sticker')).toBeVisible();

  expect(await readCenterAlphas(page)).toEqual([255]);
});

test('a touch-up changes only its own sticker among four that are saved', async ({ app, page }) => {
  await reviewFiveStickers(app, page);

  await tapFifthSticker(page);
  await expect(page.getByRole('checkbox', { name: 'Sticker 5' })).not.toBeChecked();
  await app.pressButton('Touch up sticker 2');
  await touchCanvas(page, [[{ x: -60, y: 0 }], [{ x: -20, y: 0 }], [{ x: 60, y: 0 }]]);
  await expect(app.getButton('Undo')).toBeEnabled();
  await app.pressButton('Done');
  await app.pressButton('Save 4 stickers');
  await expect(page.getByText('4 stickers saved')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getButton(/^Untitled sticker/)).toHaveCount(4);
  expect(await readCenterAlphas(page)).toEqual([255, 0, 255, 255]);
});
