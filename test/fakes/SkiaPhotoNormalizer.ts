import { FilterMode, ImageFormat, MipmapMode, Skia } from 'react-native-skia';

import type { FileStore } from '../../src/services/fileStore';
import type { NormalizePhotoResult, PhotoNormalizer } from '../../src/services/photos';

const JPEG_FIRST_BYTE = 0xff;

/** Stands in for the platform's image decoder. CanvasKit applies the EXIF orientation itself. */
export class SkiaPhotoNormalizer implements PhotoNormalizer {
  private photoCount = 0;

  constructor(private readonly files: FileStore) {}

  async normalizePhoto(sourceUri: string, maxEdgePx: number): Promise<NormalizePhotoResult> {
    const bytes = await this.files.readBytes(sourceUri);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    if (!image) return { status: 'unreadable' };

    const scale = Math.min(1, maxEdgePx / Math.max(image.width(), image.height()));
    const widthPx = Math.max(1, Math.round(image.width() * scale));
    const heightPx = Math.max(1, Math.round(image.height() * scale));
    const surface = Skia.Surface.Make(widthPx, heightPx)!;
    surface.getCanvas().scale(widthPx / image.width(), heightPx / image.height());
    surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    const snapshot = surface.makeImageSnapshot();
    const isJpeg = bytes[0] === JPEG_FIRST_BYTE;
    const encoded = snapshot.encodeToBytes(isJpeg ? ImageFormat.JPEG : ImageFormat.PNG, 95);
    [snapshot, surface, image].forEach((resource) => resource.dispose());

    const uri = this.files.getCacheUri(`normalized/${this.photoCount++}.${isJpeg ? 'jpg' : 'png'}`);
    await this.files.writeFile(uri, encoded);
    return { status: 'normalized', photo: { uri, widthPx, heightPx } };
  }
}
