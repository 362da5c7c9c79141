import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Fill, Group, Path, RoundedRect } from 'react-native-skia';

import { getCropCornerRadii, type CropShape } from '../../../cutout/subject';
import type { Rect } from '../../../domain/placementGeometry';
import { THEMES } from '../../../ui/theme';
import { PHOTO_SCRIM_COLOR, PHOTO_SCRIM_OPACITY } from '../review/PhotoCanvas';

const HANDLE_LENGTH_PT = 24;
/** The white edge keeps the handles visible on any photo. */
const HANDLE_STROKES = [
  { color: THEMES.light.colors.onAccent, widthPt: 8 },
  { color: THEMES.light.colors.accent, widthPt: 5 },
];

/** Returns SVG path data for an L-shaped handle at each corner of `box`. */
function getHandlePath({ x, y, width, height }: Rect, maxLength: number): string {
  'worklet';
  const length = Math.min(maxLength, width / 3, height / 3);
  return [
    `M${x} ${y + length}V${y}h${length}`,
    `M${x + width} ${y + length}V${y}h${-length}`,
    `M${x} ${y + height - length}v${length}h${length}`,
    `M${x + width} ${y + height - length}v${length}h${-length}`,
  ].join('');
}

interface RegionOverlayProps {
  box: SharedValue<Rect>;
  shape: CropShape;
  /** Points per photo pixel. */
  scale: number;
}

/** Skia elements, in photo pixels, that dim the photo outside `shape` and mark the corners. */
export function RegionOverlay({ box, shape, scale }: RegionOverlayProps) {
  const outline = useDerivedValue(() => {
    const radii = getCropCornerRadii(shape, box.get());
    return { rect: box.get(), rx: radii.x, ry: radii.y };
  });
  const handlePath = useDerivedValue(() => getHandlePath(box.get(), HANDLE_LENGTH_PT / scale));
  return (
    <>
      <Group clip={outline} invertClip>
        <Fill color={PHOTO_SCRIM_COLOR} opacity={PHOTO_SCRIM_OPACITY} />
      </Group>
      <RoundedRect rect={outline} color="white" style="stroke" strokeWidth={1.5 / scale} />
      {HANDLE_STROKES.map(({ color, widthPt }) => (
        <Path
          key={color}
          path={handlePath}
          color={color}
          style="stroke"
          strokeWidth={widthPt / scale}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </>
  );
}
