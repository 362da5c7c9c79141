import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_IN } from '../../../ui/motion';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing, type ColorName } from '../../../ui/theme';
import { useBackButton } from '../../../ui/useBackButton';
import { useReview } from './reviewContext';

interface ReviewLayoutProps {
  title: string;
  hint?: string;
  background?: ColorName;
  headerAction?: ReactNode;
  /** Takes the height that `children` and `footer` leave. */
  stage: ReactNode;
  /** Text and controls below the stage. They scroll if the text size leaves too little height. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** The frame of every review view. Back closes an open tool before it leaves the review. */
export function ReviewLayout(props: ReviewLayoutProps) {
  const { t } = useTranslation();
  const { state, dispatch, batchPosition, isSaving, returnToCamera, closeCapture } = useReview();
  const isToolOpen = state.tool !== null;
  const closeTool = () => dispatch({ type: 'setTool', tool: null });
  const subtitle = compact([batchPosition && t('capture.photoCount', batchPosition), props.hint]);

  useBackButton(true, () => {
    if (isToolOpen) closeTool();
    else if (!isSaving) returnToCamera();
  });

  return (
    <Screen background={props.background}>
      <Animated.View entering={FADE_IN} style={[styles.content, isSaving && styles.inert]}>
        <ScreenHeader
          title={props.title}
          subtitle={subtitle.length > 0 ? subtitle.join(' · ') : undefined}
          leaveAction={isToolOpen ? 'back' : 'close'}
          onLeave={isToolOpen ? closeTool : closeCapture}
          trailing={props.headerAction}
        />
        {props.stage}
        {props.children && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.panel}
            contentContainerStyle={styles.panelContent}
          >
            {props.children}
          </ScrollView>
        )}
        {props.footer}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
  panel: { flexGrow: 0 },
  panelContent: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
