import { limitLongEdge } from '../../src/rendering/skiaImage';
import type { NormalizePhotoResult, PhotoNormalizer } from '../../src/services/photos';
import type { BrowserFileStore } from './BrowserFileStore';

export class BrowserPhotoNormalizer implements PhotoNormalizer {
  constructor(private readonly files: BrowserFileStore) {}

  async normalizePhoto(sourceUri: string, maxEdgePx: number): Promise<NormalizePhotoResult> {
    const source = await this.files.readBlob(sourceUri);
    const bitmap = await createImageBitmap(source).catch(() => null);
    if (!bitmap) return { status: 'unreadable' };

    const size = limitLongEdge({ widthPx: bitmap.width, heightPx: bitmap.height }, maxEdgePx);
    const canvas = new OffscreenCanvas(size.widthPx, size.heightPx);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, size.widthPx, size.heightPx);
    bitmap.close();

    const format = source.type === 'image/jpeg' ? 'jpeg' : 'png';
    const uri = this.files.getCacheUri(`normalized/${crypto.randomUUID()}.${format}`);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.95 });
    await this.files.writeFile(uri, blob);
    return { status: 'normalized', photo: { uri, ...size } };
  }
}
