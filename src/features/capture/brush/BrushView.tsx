import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '../../../cutout/loadPhoto';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconButton } from '../../../ui/IconButton';
import { radii, shadows, spacing } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/useTheme';
import { SaveFooter, SelectAreaButton } from '../review/ReviewButtons';
import { useReview } from '../review/reviewContext';
import { ReviewLayout } from '../review/ReviewLayout';
import type { DraftCutout } from '../review/reviewState';
import { Stage } from '../review/Stage';
import { BrushControls, DEFAULT_BRUSH } from './BrushControls';
import { BrushSurface } from './BrushSurface';

/** The review of a photo's only cutout, and the touch-up of one among several. */
export function BrushView({ photo, cutout }: { photo: Photo; cutout: DraftCutout }) {
  const { t } = useTranslation();
  const { state, dispatch } = useReview();
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const [isResizing, setIsResizing] = useState(false);
  const isTouchUp = state.tool !== null;
  const doneFooter = (
    <ButtonRow>
      <Button label={t('common.done')} onPress={() => dispatch({ type: 'setTool', tool: null })} />
    </ButtonRow>
  );
  return (
    <ReviewLayout
      title={t(isTouchUp ? 'capture.touchUp' : 'capture.reviewTitle')}
      stage={
        <Stage>
          {(stageSize) => (
            <>
              <BrushSurface
                image={photo.image}
                subject={cutout.subject}
                strokes={cutout.strokes.present}
                stageSize={stageSize}
                brush={brush}
                showsBrushSize={isResizing}
                onStroke={(stroke) => dispatch({ type: 'addStroke', cutoutId: cutout.id, stroke })}
              />
              <StageToolbar cutout={cutout} />
            </>
          )}
        </Stage>
      }
      footer={isTouchUp ? doneFooter : <SaveFooter />}
    >
      <BrushControls brush={brush} onChange={setBrush} onResizingChange={setIsResizing} />
    </ReviewLayout>
  );
}

function StageToolbar({ cutout: { id: cutoutId, strokes } }: { cutout: DraftCutout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatch } = useReview();
  return (
    <View style={styles.toolbar}>
      <View style={styles.capsule}>
        <IconButton
          label={t('common.undo')}
          icon={ArrowUUpLeftIcon}
          fill={null}
          isDisabled={strokes.past.length === 0}
          onPress={() => dispatch({ type: 'undoStroke', cutoutId })}
        />
        <IconButton
          label={t('common.redo')}
          icon={ArrowUUpRightIcon}
          fill={null}
          isDisabled={strokes.future.length === 0}
          onPress={() => dispatch({ type: 'redoStroke', cutoutId })}
        />
      </View>
      <View style={[styles.capsule, styles.textCapsule]}>
        <SelectAreaButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  textCapsule: { paddingHorizontal: 14 },
}));
