import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas, Group, Picture, type SkImage, type SkPicture } from 'react-native-skia';

import { getImageFrame } from '../../../cutout/pixels';
import { recordPicture } from '../../../rendering/recordPicture';
import { drawScaledImage } from '../../../rendering/skiaImage';
import { useDeferredDisposal } from './uiThread';

export const PHOTO_SCRIM_COLOR = '#140E08';
export const PHOTO_SCRIM_OPACITY = 0.62;

/** Skia's `Image` element ignores mipmaps, so a large photo would alias. */
export function usePhotoPicture(image: SkImage): SkPicture {
  const picture = useMemo(
    () => recordPicture((canvas) => drawScaledImage(canvas, image, getImageFrame(image))),
    [image],
  );
  useDeferredDisposal(picture);
  return picture;
}

interface PhotoCanvasProps {
  image: SkImage;
  /** Points per photo pixel. */
  scale: number;
  /** Skia elements drawn over the photo, in photo pixels. */
  children?: ReactNode;
}

export function PhotoCanvas({ image, scale, children }: PhotoCanvasProps) {
  const photoPicture = usePhotoPicture(image);
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={[{ scale }]}>
        <Picture picture={photoPicture} />
        {children}
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
