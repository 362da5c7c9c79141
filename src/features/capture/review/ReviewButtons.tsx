import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CropIcon } from 'phosphor-react-native/src/icons/Crop';
import { SelectionIcon } from 'phosphor-react-native/src/icons/Selection';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsPro } from '../../../queries/useIsPro';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { TextButton } from '../../../ui/TextButton';
import { spacing } from '../../../ui/theme';
import { useReview } from './reviewContext';
import { getIncludedCutouts } from './reviewState';

export function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Button label={t('common.retry')} icon={ArrowCounterClockwiseIcon} onPress={onPress} />;
}

/** Retry, or Skip in a batch, where returning to the picker would drop the other photos. */
export function DiscardPhotoButton({ variant }: { variant: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const { batchPosition, skipPhoto, retakePhoto } = useReview();
  if (batchPosition)
    return <Button variant={variant} label={t('capture.skip')} onPress={skipPhoto} />;
  return (
    <Button
      variant={variant}
      label={t('capture.retake')}
      icon={ArrowCounterClockwiseIcon}
      onPress={retakePhoto}
    />
  );
}

export function CropButton() {
  const { t } = useTranslation();
  const { dispatch } = useReview();
  return (
    <Button
      variant="secondary"
      label={t('capture.crop.title')}
      icon={CropIcon}
      onPress={() => dispatch({ type: 'setTool', tool: { name: 'crop' } })}
    />
  );
}

export function SelectAreaButton() {
  const { t } = useTranslation();
  const { dispatch } = useReview();
  return (
    <TextButton
      label={t('capture.selectArea.title')}
      icon={SelectionIcon}
      onPress={() => dispatch({ type: 'setTool', tool: { name: 'selectArea' } })}
    />
  );
}

export function SaveFooter() {
  const { t } = useTranslation();
  const { state, savedCount, isSaving, saveCutouts } = useReview();
  const isPro = useIsPro();
  const includedCount = getIncludedCutouts(state.cutouts).length;
  return (
    <>
      {savedCount > 0 && !isPro && (
        <AnnouncedText
          role="status"
          variant="footnote"
          color="textSecondary"
          isCentered
          style={styles.notice}
        >
          {t('capture.limitNotice', { count: savedCount })}
        </AnnouncedText>
      )}
      <ButtonRow>
        <DiscardPhotoButton variant="secondary" />
        <Button
          label={t('capture.save', { count: Math.max(1, includedCount) })}
          isDisabled={includedCount === 0}
          isBusy={isSaving}
          onPress={saveCutouts}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
