import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { SkImage } from 'react-native-skia';

import { getImageFrame } from '../../../cutout/pixels';
import { padRect } from '../../../cutout/rect';
import type { CropShape } from '../../../cutout/subject';
import type { Rect } from '../../../domain/placementGeometry';
import { PhotoCanvas } from '../review/PhotoCanvas';
import { constrainBox, dragBox } from './regionBox';
import { RegionOverlay } from './RegionOverlay';

const MIN_DRAG_DISTANCE_PT = 3;
const ACTION_STEP_PT = 12;

/** The screen-reader equivalents of dragging. `step` is in photo pixels. */
const BOX_ACTIONS = {
  increment: (box, step) => padRect(box, step),
  decrement: (box, step) => padRect(box, -step),
  moveLeft: (box, step) => ({ ...box, x: box.x - step }),
  moveRight: (box, step) => ({ ...box, x: box.x + step }),
  moveUp: (box, step) => ({ ...box, y: box.y - step }),
  moveDown: (box, step) => ({ ...box, y: box.y + step }),
} satisfies Record<string, (box: Rect, step: number) => Rect>;

type BoxAction = keyof typeof BOX_ACTIONS;

interface RegionEditorProps {
  image: SkImage;
  /** Points per photo pixel. */
  scale: number;
  /** In photo pixels. */
  box: SharedValue<Rect>;
  shape: CropShape;
  isEnabled: boolean;
}

/** The photo with a box that is drawn, moved and resized on the UI thread. */
export function RegionEditor({ image, scale, box, shape, isEnabled }: RegionEditorProps) {
  const { t } = useTranslation();
  const limits = { photoSize: getImageFrame(image), scale };
  const dragStart = useSharedValue({ box: limits.photoSize, point: { x: 0, y: 0 } });

  const panGesture = usePanGesture({
    testID: 'region-gesture',
    enabled: isEnabled,
    minDistance: MIN_DRAG_DISTANCE_PT,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      dragStart.set({ box: box.get(), point: { x: x / scale, y: y / scale } });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const start = dragStart.get();
      box.set(dragBox(start.box, start.point, { x: x / scale, y: y / scale }, limits));
    },
  });

  const runAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const transformBox = BOX_ACTIONS[nativeEvent.actionName as BoxAction];
    box.set(constrainBox(transformBox(box.get(), ACTION_STEP_PT / scale), limits));
  };
  const actions = (Object.keys(BOX_ACTIONS) as BoxAction[]).map((name) => ({
    name,
    label: t(`capture.region.${name}`),
  }));

  return (
    <>
      <PhotoCanvas image={image} scale={scale}>
        <RegionOverlay box={box} shape={shape} scale={scale} />
      </PhotoCanvas>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('capture.region.box')}
          accessibilityActions={actions}
          onAccessibilityAction={runAction}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}
