import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Point } from '../src/domain/placementGeometry';
import type { Sticker } from '../src/domain/sticker';
import type { Touch } from '../src/domain/touches';
import { decodeImage, encodePng, readRgbaPixels } from '../src/rendering/skiaImage';
import { selectAllStickers } from '../src/storage/stickerRows';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { buildImage } from './cutoutHelpers';
import { pressButton, renderApp } from './renderApp';
import { createPaint } from './renderingHelpers';
import type { CollectionSeed } from './seedCollection';
import { fireGestureTouches, type TouchPhase } from './touchEvents';

const STAGE_SIZE = { width: 300, height: 300 };
/** Where the brush first shows the centre of a cutout, in stage points. */
export const CUTOUT_CENTER = { x: 150, y: 136 };

/** Returns a 300 px square PNG with up to three white discs of radius 36, in a column on black. */
export function buildDiscPhoto(discCount: number): Uint8Array {
  return encodePng(
    buildImage(300, 300, 'black', (canvas) => {
      for (const index of range(discCount)) {
        canvas.drawCircle(150, 55 + index * 95, 36, createPaint('white'));
      }
    }),
  );
}

/** Returns a phone whose platform engine uses each photo as its own mask, which keeps tests quick. */
export function createMaskingServices(): FakeServices {
  const services = createFakeServices();
  const { files } = services;
  services.platformSegmenter.segmentSubjects = async (...[photoUri]: string[]) => {
    const maskUri = files.getCacheUri('mask.png');
    await files.copyFile(photoUri, maskUri);
    return { status: 'segmented', maskUri };
  };
  return services;
}

export function openCapture(): Promise<void> {
  return pressButton('Capture a sticker');
}

export async function takePhoto({ camera, files }: FakeServices, photo: Uint8Array): Promise<void> {
  camera.photoUri = files.getCacheUri('camera/photo');
  await files.writeFile(camera.photoUri, photo);
  await pressButton('Take photo');
}

/** Sets the files that the picker returns next. */
export async function setPickedPhotos({ photoPicker, files }: FakeServices, photos: Uint8Array[]) {
  const uris = photos.map((_, index) => `file:///picked/${index}`);
  await Promise.all(uris.map((uri, index) => files.writeFile(uri, photos[index])));
  photoPicker.result = { status: 'picked', uris };
}

export async function pickPhotos(services: FakeServices, photos: Uint8Array[]): Promise<void> {
  await setPickedPhotos(services, photos);
  await pressButton('Choose from Photos');
}

/** Waits for the review view with this title and lays out its stage, which Jest does not do. */
export async function waitForView(title: string): Promise<void> {
  await screen.findByRole('heading', { name: title });
  await fireEvent(screen.getByTestId('review-stage'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...STAGE_SIZE } },
  });
}

/** `changedTouches` are in stage points. */
export function fireBrushTouches(phase: TouchPhase, changedTouches: Touch[]): Promise<void> {
  return fireGestureTouches('brush-gesture', phase, changedTouches);
}

export async function drawStroke(start: Point, end = start): Promise<void> {
  await fireBrushTouches('Down', [{ id: 0, ...start }]);
  await fireBrushTouches('Move', [{ id: 0, ...end }]);
  await fireBrushTouches('Up', [{ id: 0, ...end }]);
}

export async function waitForStickerDetail(): Promise<void> {
  await screen.findByRole('button', { name: 'Delete this sticker' });
}

/** Returns the alpha of the saved PNG at each of `points`, given as fractions of its size. */
export async function readAlphas({ files }: FakeServices, sticker: Sticker, points: Point[]) {
  const { imagePath, width, height } = sticker;
  const rgba = readRgbaPixels(decodeImage(await files.readBytes(files.getDocumentUri(imagePath))));
  return points.map(
    ({ x, y }) => rgba[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + 3],
  );
}

export async function renderCapture(services: FakeServices, seed: CollectionSeed = {}) {
  await renderApp(seed, services);
  await openCapture();
}

/** Launches the app, photographs `discCount` discs and waits for their review. */
export async function reviewDiscs(
  services: FakeServices,
  discCount: number,
  seed?: CollectionSeed,
) {
  await renderCapture(services, seed);
  await takePhoto(services, buildDiscPhoto(discCount));
  await waitForView(discCount === 1 ? 'Check the cutout' : `${discCount} stickers found`);
}

/** Returns the saved stickers, newest first. */
export async function readStickers({ openDatabase }: FakeServices): Promise<Sticker[]> {
  return selectAllStickers(await openDatabase());
}

export async function saveSticker(services: FakeServices): Promise<Sticker> {
  await pressButton('Save sticker');
  await waitForStickerDetail();
  return (await readStickers(services))[0];
}
