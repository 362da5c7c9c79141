import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Placement } from '../../../domain/placement';
import { getPlacementFrame, type Size } from '../../../domain/placementGeometry';
import type { Sticker } from '../../../domain/sticker';
import type { Viewport } from '../../../domain/viewport';
import { getStickerLabel } from '../../../i18n/formatting';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import type { EditorStore } from '../state/editorStore';
import { listActionNames, performAction } from './placementActions';

interface PlacementElementsProps {
  store: EditorStore;
  boardSize: Size;
  viewport: Viewport;
}

/** An invisible element over each drawn sticker, which screen readers cannot otherwise reach. */
export function PlacementElements({ store, boardSize, viewport }: PlacementElementsProps) {
  const { t, i18n } = useTranslation();
  const placements = useStore(store, (state) => state.history.present.placements);
  const stickers = useStore(store, (state) => state.stickers);
  const selectedId = useStore(store, (state) => state.selectedId);
  const transform = [
    { translateX: viewport.x },
    { translateY: viewport.y },
    { scale: viewport.zoom },
  ];
  return (
    <View style={{ ...boardSize, transformOrigin: 'top left', transform }}>
      {placements.map((placement) => (
        <PlacementElement
          key={placement.id}
          store={store}
          placement={placement}
          sticker={stickers[placement.stickerId]}
          boardSize={boardSize}
          isSelected={placement.id === selectedId}
          t={t}
          language={i18n.language}
        />
      ))}
    </View>
  );
}

interface PlacementElementProps {
  store: EditorStore;
  placement: Placement;
  sticker: Sticker;
  boardSize: Size;
  isSelected: boolean;
  t: TFunction;
  language: string;
}

/** Translates the action labels once per language instead of once per placement. */
const getActionLabels = memoize((t: TFunction) =>
  t('editor.placement.actions', { returnObjects: true }),
);

const PlacementElement = memo(function PlacementElement(props: PlacementElementProps) {
  const { store, placement, sticker, boardSize, isSelected, t, language } = props;
  const frame = getPlacementFrame(placement, sticker, boardSize);
  const { centerX, centerY, rotation } = frame;
  const width = Math.max(frame.width, MIN_TARGET_SIZE);
  const height = Math.max(frame.height, MIN_TARGET_SIZE);
  const name = getStickerLabel(sticker, t, language);
  const actionLabels = getActionLabels(t);
  return (
    <View
      accessible
      role="button"
      aria-label={placement.locked ? t('editor.placement.lockedLabel', { name }) : name}
      aria-selected={isSelected && !placement.locked}
      aria-valuetext={t('editor.placement.value', {
        x: Math.round(placement.x * 100),
        y: Math.round(placement.y * 100),
        scale: Math.round(placement.scale * 100),
        rotation: Math.round(rotation),
      })}
      accessibilityActions={listActionNames(placement).map((name) => ({
        name,
        label: actionLabels[name],
      }))}
      onAccessibilityAction={(event) =>
        performAction(store, placement, event.nativeEvent.actionName)
      }
      // VoiceOver's double tap does not send the `activate` action.
      onAccessibilityTap={() => performAction(store, placement, 'activate')}
      style={{
        position: 'absolute',
        left: centerX - width / 2,
        top: centerY - height / 2,
        width,
        height,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    />
  );
});
