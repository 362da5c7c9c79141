import type { AdsAndAnalytics } from './adsAndAnalytics';
import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Database } from './database';
import type { FileStore } from './fileStore';
import type { IncomingFiles, ShareSheet } from './fileTransfer';
import type { Links } from './links';
import type { PhotoLibrary, PhotoNormalizer, PhotoPicker } from './photos';
import type { PlatformSegmenter, SegmentationModel } from './segmentation';
import type { Widget } from './widget';

interface AppInfo {
  version: string;
  privacyPolicyUrl: string | null;
  termsUrl: string | null;
}

/** The phone's capabilities. The entry point passes one implementation of each to `App`. */
export interface Services {
  openDatabase: () => Promise<Database>;
  /** Returns a random UUID. */
  createId: () => string;
  openSystemSettings: () => Promise<void>;
  /** Android's back button. `handler` returns true to consume the press; the newest runs first. */
  subscribeToBackButton: (handler: () => boolean) => () => void;
  appInfo: AppInfo;
  files: FileStore;
  camera: Camera;
  photoPicker: PhotoPicker;
  photoNormalizer: PhotoNormalizer;
  photoLibrary: PhotoLibrary;
  platformSegmenter: PlatformSegmenter;
  segmentationModel: SegmentationModel;
  shareSheet: ShareSheet;
  incomingFiles: IncomingFiles;
  links: Links;
  archiver: Archiver;
  billing: Billing;
  adsAndAnalytics: AdsAndAnalytics;
  widget: Widget;
}
