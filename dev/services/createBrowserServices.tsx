import { once } from 'es-toolkit';
import type * as OnnxRuntime from 'onnxruntime-web';
import { useStore } from 'zustand';

import stickerModel from '../../assets/models/sticker.onnx';
import { version } from '../../package.json';
import type { Services } from '../../src/services/services';
import { FakeAdsAndAnalytics } from '../../test/fakes/FakeAdsAndAnalytics';
import { FakeArchiver } from '../../test/fakes/FakeArchiver';
import { FakeBackButton } from '../../test/fakes/FakeBackButton';
import { FakeIncomingFiles } from '../../test/fakes/FakeIncomingFiles';
import { FakeLinks } from '../../test/fakes/FakeLinks';
import { FakePlatformSegmenter } from '../../test/fakes/FakePlatformSegmenter';
import { WasmSegmentationModel } from '../../test/fakes/WasmSegmentationModel';
import { previewState } from '../previewState';
import { BrowserBilling } from './BrowserBilling';
import { BrowserCamera } from './BrowserCamera';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserPhotoNormalizer } from './BrowserPhotoNormalizer';
import { chooseFiles, downloadFile } from './fileDialogs';
import { openBrowserDatabase } from './openBrowserDatabase';

/** Loaded by a script tag in app.html, because Metro rejects the package's dynamic import. */
declare const ort: typeof OnnxRuntime;

export function createBrowserServices() {
  ort.env.wasm.wasmPaths = `${location.origin}/`;
  ort.env.wasm.numThreads = 1;
  const files = new BrowserFileStore();
  const backButton = new FakeBackButton();
  const services = {
    openDatabase: once(openBrowserDatabase),
    createId: (): string => crypto.randomUUID(),
    openSystemSettings: async () =>
      previewState.setState({ isCameraDenied: false, isPhotosDenied: false }),
    subscribeToBackButton: backButton.subscribeToPresses,
    appInfo: { version, privacyPolicyUrl: null, termsUrl: null },
    files,
    camera: new BrowserCamera(files),
    photoPicker: {
      async pickPhotos(maxCount) {
        if (previewState.getState().isPhotosDenied) return { status: 'denied' };
        const uris = await chooseFiles(files, 'image/*', maxCount);
        return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
      },
    },
    photoNormalizer: new BrowserPhotoNormalizer(files),
    photoLibrary: {
      async savePhoto(uri) {
        if (previewState.getState().isPhotosDenied) return 'denied';
        await downloadFile(files, uri);
        return 'saved';
      },
    },
    platformSegmenter: new FakePlatformSegmenter(),
    segmentationModel: new WasmSegmentationModel(ort, () => files.readAsset(stickerModel)),
    shareSheet: {
      async shareFile({ uri }) {
        await downloadFile(files, uri);
        return 'shared';
      },
    },
    incomingFiles: Object.assign(new FakeIncomingFiles(), {
      pickFile: async () => (await chooseFiles(files, '', 1)).at(0) ?? null,
      releaseFile: (uri: string) => files.deleteFile(uri),
    }),
    links: new FakeLinks(),
    archiver: new FakeArchiver(files),
    billing: new BrowserBilling(),
    adsAndAnalytics: Object.assign(new FakeAdsAndAnalytics(), { Banner: BrowserBanner }),
    widget: { updateWidget: async (widget) => previewState.setState({ widget }) },
  } satisfies Services;
  return { ...services, backButton };
}

const BANNER_STYLE = {
  width: 320,
  alignSelf: 'center',
  textAlign: 'center',
  font: '12px/50px system-ui',
  color: '#645B51',
  background: '#EAE2D2',
} as const;

function BrowserBanner() {
  const isOffline = useStore(previewState, (state) => state.isOffline);
  return isOffline ? null : <div style={BANNER_STYLE}>Ad banner</div>;
}
