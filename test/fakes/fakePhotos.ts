import type { FileStore } from '../../src/services/fileStore';
import type { PhotoLibrary, PhotoPicker, PickPhotosResult } from '../../src/services/photos';

export class FakePhotoPicker implements PhotoPicker {
  result: PickPhotosResult = { status: 'cancelled' };

  async pickPhotos(): Promise<PickPhotosResult> {
    return this.result;
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  isDenied = false;
  readonly savedPhotos: Uint8Array[] = [];

  constructor(private readonly files: FileStore) {}

  async savePhoto(uri: string): Promise<'saved' | 'denied'> {
    if (this.isDenied) return 'denied';
    this.savedPhotos.push(await this.files.readBytes(uri));
    return 'saved';
  }
}
