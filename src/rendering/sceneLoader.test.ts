import { delay, range, uniq } from 'es-toolkit';

import { buildPlacement, buildSolidBackground } from '../../test/builders';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import {
  createDisc,
  loadScene,
  readPixels,
  storeSticker,
  waitForCompleteScene,
} from '../../test/renderingHelpers';
import { DEFAULT_BACKGROUND } from '../domain/background';
import type { Placement } from '../domain/placement';
import { RenderGate } from './renderGate';
import { SceneLoader, type BoardScene } from './sceneLoader';

const WHITE = '#FFFFFF';

async function setUpLoader({ edgePx = 100, maxStickerBytes = 2 ** 26 } = {}) {
  const files = new FakeFileStore();
  const sticker = await storeSticker(files, createDisc('#0000FF'), { edgePx });
  const gate = new RenderGate();
  const loader = new SceneLoader(files, { gate, maxStickerBytes });
  const buildRequest = (
    placements: Partial<Placement>[],
    background = buildSolidBackground(WHITE),
  ) => ({
    aspect: '1:1' as const,
    content: { background, placements: placements.map(buildPlacement) },
    stickersById: new Map([[sticker.id, sticker]]),
    boardWidthPx: 3 * edgePx,
  });
  return { files, sticker, gate, loader, buildRequest, readBytes: jest.spyOn(files, 'readBytes') };
}

/** A face has one transparent pixel around the sticker and its outline. */
function getFaceWidthPx(scene: BoardScene): number | undefined {
  return scene.stickers.placement?.face.image.width();
}

function buildOutlined(outlineWidth: number, id = 'placement'): Partial<Placement> {
  return { id, outlineColor: WHITE, outlineWidth };
}

test('shows the thumbnail first and then the full-size image', async () => {
  const { loader, buildRequest, files } = await setUpLoader({ edgePx: 512 });
  const widthsPx: (number | undefined)[] = [];
  loader.subscribe(() => widthsPx.push(getFaceWidthPx(loader.getScene())));
  // A slow read ends the time slice, as a real decode does.
  jest.spyOn(files, 'readBytes').mockImplementation(async (uri) => {
    await delay(30);
    return files.contentByUri.get(uri)!;
  });

  await loadScene(loader, buildRequest([{}]));

  expect(widthsPx).toEqual([undefined, 386, 514]);
});

test('placements with the same sticker and style share their images', async () => {
  const { loader, buildRequest } = await setUpLoader();

  const { stickers } = await loadScene(loader, buildRequest([{ id: 'a' }, { id: 'b', x: 0.2 }]));

  expect(stickers.a === stickers.b && stickers.a !== undefined).toBe(true);
});

test('moving a placement publishes no new scene', async () => {
  const { loader, buildRequest } = await setUpLoader();
  const scene = await loadScene(loader, buildRequest([{}]));

  loader.requestScene(buildRequest([{ x: 0.1, rotation: 40 }]));

  expect(loader.getScene() === scene).toBe(true);
});

test('keeps the previous image until the new style is ready', async () => {
  const { loader, buildRequest } = await setUpLoader();
  await loadScene(loader, buildRequest([{}]));

  loader.requestScene(buildRequest([buildOutlined(4)]));

  expect(getFaceWidthPx(loader.getScene())).toBe(102);
  expect(getFaceWidthPx(await waitForCompleteScene(loader))).toBe(114);
});

test('renders only the latest of several quick requests', async () => {
  const [quick, direct] = [await setUpLoader(), await setUpLoader()];

  for (const width of range(1, 11))
    quick.loader.requestScene(quick.buildRequest([buildOutlined(width)]));
  await waitForCompleteScene(quick.loader);

  await loadScene(direct.loader, direct.buildRequest([buildOutlined(10)]));
  expect(quick.loader.sizeBytes).toBe(direct.loader.sizeBytes);
});

test('restyling a sticker reads its file once', async () => {
  const { loader, buildRequest, readBytes } = await setUpLoader();

  for (const width of [2, 4, 6]) await loadScene(loader, buildRequest([buildOutlined(width)]));

  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('reads nothing while the gate is held', async () => {
  const { loader, buildRequest, gate, readBytes } = await setUpLoader();
  const releaseGate = gate.hold();

  loader.requestScene(buildRequest([{}]));
  await delay(30);

  expect(readBytes).not.toHaveBeenCalled();
  releaseGate();
  expect(getFaceWidthPx(await waitForCompleteScene(loader))).toBe(102);
});

test('stays within its byte limit over many styles', async () => {
  const { loader, buildRequest } = await setUpLoader({ maxStickerBytes: 400_000 });
  const sizesBytes = [];

  for (const width of range(13)) {
    await loadScene(loader, buildRequest([buildOutlined(width)]));
    sizesBytes.push(loader.sizeBytes);
  }

  // The decoded source and the newest image come on top of the limit.
  expect(Math.max(...sizesBytes)).toBeLessThan(400_000 + 40_000 + 140_000);
});

test('disposes an evicted image', async () => {
  const { loader, buildRequest } = await setUpLoader({ maxStickerBytes: 200_000 });
  const { stickers } = await loadScene(loader, buildRequest([{}]));
  const dispose = jest.spyOn(stickers.placement!.face.image, 'dispose');

  for (const width of [1, 2, 3, 4]) await loadScene(loader, buildRequest([buildOutlined(width)]));

  expect(dispose).toHaveBeenCalledTimes(1);
});

test('never disposes an image of the current scene, even above the limit', async () => {
  const { loader, buildRequest } = await setUpLoader({ maxStickerBytes: 1 });

  const { stickers } = await loadScene(
    loader,
    buildRequest([1, 2, 3, 4].map((width) => buildOutlined(width, `${width}`))),
  );

  const centerColors = Object.values(stickers).map((sticker) =>
    readPixels(sticker!.face.image).getPixel(50, 50).join(),
  );
  expect([centerColors.length, uniq(centerColors)]).toEqual([4, ['0,0,255,255']]);
});

test('a replaced background stays drawable during the following scenes', async () => {
  const { loader, buildRequest } = await setUpLoader();
  const { background } = await loadScene(loader, buildRequest([{}], DEFAULT_BACKGROUND));
  const nextBackground = { ...DEFAULT_BACKGROUND, color: WHITE };

  await loadScene(loader, buildRequest([{}], nextBackground));
  await loadScene(loader, buildRequest([buildOutlined(4)], nextBackground));

  expect(background.image?.width()).toBe(384);
});

test('uses the thumbnail if the full-size file is missing', async () => {
  const { loader, buildRequest, files, sticker } = await setUpLoader({ edgePx: 512 });
  await files.deleteFile(files.getDocumentUri(sticker.imagePath));

  expect(getFaceWidthPx(await loadScene(loader, buildRequest([{}])))).toBe(386);
});

test('loads the stickers if the background photo is missing', async () => {
  const { loader, buildRequest } = await setUpLoader();
  const background = {
    kind: 'photo',
    color: WHITE,
    patternId: null,
    photoPath: 'missing.jpg',
  } as const;

  expect(getFaceWidthPx(await loadScene(loader, buildRequest([{}], background)))).toBe(102);
});

test('clear releases every image', async () => {
  const { loader, buildRequest } = await setUpLoader();
  await loadScene(loader, buildRequest([{}], DEFAULT_BACKGROUND));

  loader.clear();
  await delay(300);

  expect(loader.sizeBytes).toBe(0);
});
