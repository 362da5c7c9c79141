import { once } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type * as OnnxRuntime from 'onnxruntime-web';

import stickerModel from '../assets/models/sticker.onnx';
import type { Services } from '../src/services/services';
import { FakeAdsAndAnalytics } from './fakes/FakeAdsAndAnalytics';
import { FakeArchiver } from './fakes/FakeArchiver';
import { FakeBackButton } from './fakes/FakeBackButton';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeCamera } from './fakes/FakeCamera';
import { FakeFileStore } from './fakes/FakeFileStore';
import { FakeIncomingFiles } from './fakes/FakeIncomingFiles';
import { FakeLinks } from './fakes/FakeLinks';
import { FakePhotoLibrary, FakePhotoPicker } from './fakes/fakePhotos';
import { FakePlatformSegmenter } from './fakes/FakePlatformSegmenter';
import { FakeShareSheet } from './fakes/FakeShareSheet';
import { FakeWidget } from './fakes/FakeWidget';
import { SkiaPhotoNormalizer } from './fakes/SkiaPhotoNormalizer';
import { SqlJsDatabase } from './fakes/SqlJsDatabase';
import { WasmSegmentationModel } from './fakes/WasmSegmentationModel';

/** Defined by test/setup/environment.js. */
declare const ort: typeof OnnxRuntime;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of one simulated phone. Its database and files survive a relaunch. */
export function createFakeServices() {
  const files = new FakeFileStore();
  const backButton = new FakeBackButton();
  const services = {
    openDatabase: once(() => SqlJsDatabase.open()),
    createId: (): string => randomUUID(),
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToBackButton: backButton.subscribeToPresses,
    appInfo: {
      version: '1.0.0',
      privacyPolicyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
    },
    files,
    camera: new FakeCamera(),
    photoPicker: new FakePhotoPicker(),
    photoNormalizer: new SkiaPhotoNormalizer(files),
    photoLibrary: new FakePhotoLibrary(files),
    platformSegmenter: new FakePlatformSegmenter(),
    segmentationModel: new WasmSegmentationModel(ort, () => files.readAsset(stickerModel)),
    shareSheet: new FakeShareSheet(files),
    incomingFiles: new FakeIncomingFiles(),
    links: new FakeLinks(),
    archiver: new FakeArchiver(files),
    billing: new FakeBilling(),
    adsAndAnalytics: new FakeAdsAndAnalytics(),
    widget: new FakeWidget(),
  } satisfies Services;
  return { ...services, backButton };
}
