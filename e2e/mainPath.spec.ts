import { EditorPage, offsetPoint } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { decodePng } from './support/png';
import { getSamplePath } from './support/PreviewApp';

const MINT = [0xbb, 0xe8, 0xcf, 0xff];

test('a photo becomes a sticker on a board that survives a relaunch and exports', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Capture a sticker');
  await app.pickFiles('Choose from Photos', getSamplePath('photos/desk-single.jpg'));
  await app.pressButton('Save sticker');
  await page.getByRole('textbox', { name: 'Name' }).fill('Badge');
  await app.pressButton('Back');

  await app.openTab('Boards');
  await app.pressButton('Create a board');
  await app.pressButton('Create board');
  await app.pressButton('Background');
  await page.getByRole('radio', { name: 'Colour' }).click();
  await page.getByRole('radio', { name: 'Mint' }).click();
  await app.pressButton('Done');
  await app.pressButton('Add sticker');
  await app.pressButton('Badge');
  await app.pressButton('Done');
  const editor = await EditorPage.attach(page);
  await editor.waitForImages();
  await editor.getHandleCenter('move');
  const startPoint = await editor.getPlacementCenter('Badge');
  await editor.performGesture([startPoint], [offsetPoint(startPoint, -70, -90)]);
  await expect.poll(async () => (await editor.getTransform('Badge')).y).toBeLessThan(40);
  const transform = await editor.getTransform('Badge');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await app.relaunchApp();
  await app.openTab('Library');
  await expect(app.getButton('Badge')).toBeVisible();
  await app.openTab('Boards');
  await EditorPage.openBoard(page, 'Board 1');
  expect(await editor.getTransform('Badge')).toEqual(transform);

  await app.pressButton('Export');
  const image = decodePng((await app.downloadFile('Save to Photos')).bytes);
  expect([image.width, image.height]).toEqual([1536, 2048]);
  const centerX = (transform.x / 100) * image.width;
  const centerY = (transform.y / 100) * image.height;
  const radiusPx = (image.width * (transform.scale / 100)) / 6;
  // The badge is round: its dark green ring is opaque, and the corner of its box shows the board.
  const [red, green] = image.getPixel(centerX - 0.72 * radiusPx, centerY);
  expect(red).toBeLessThan(70);
  expect(green).toBeGreaterThan(red);
  expect(image.getPixel(centerX - 0.95 * radiusPx, centerY - 0.95 * radiusPx)).toEqual(MINT);
});
