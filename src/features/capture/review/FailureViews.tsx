import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import timeoutIllustration from '../../../../assets/illustrations/cutout-timeout.png';
import peeledIllustration from '../../../../assets/illustrations/daisy-peeled.png';
import type { Photo } from '../../../cutout/loadPhoto';
import { SEGMENTATION_TIMEOUT_MS } from '../../../cutout/segmentSubjects';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { PhotoCanvas } from './PhotoCanvas';
import { CropButton, DiscardPhotoButton, RetryButton, SelectAreaButton } from './ReviewButtons';
import { useReview } from './reviewContext';
import { ReviewLayout } from './ReviewLayout';
import { PhotoStage } from './Stage';

export function NoSubjectView({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  return (
    <ReviewLayout
      title={t('capture.reviewTitle')}
      stage={
        <PhotoStage image={photo.image}>
          {(scale, image) => <PhotoCanvas image={image} scale={scale} />}
        </PhotoStage>
      }
      footer={
        <ButtonRow>
          <CropButton />
          <DiscardPhotoButton variant="primary" />
        </ButtonRow>
      }
    >
      <AnnouncedText role="alert" variant="heading" isCentered style={styles.title}>
        {t('capture.failure.noSubject.title')}
      </AnnouncedText>
      <Text color="textSecondary" isCentered>
        {t('capture.failure.noSubject.message')}
      </Text>
      <SelectAreaButton />
    </ReviewLayout>
  );
}

/** Here Retry segments the same photo again. */
export function SegmentationErrorView({ reason }: { reason: 'timeout' | 'failed' }) {
  const { t } = useTranslation();
  const { dispatch, batchPosition, skipPhoto } = useReview();
  const seconds = SEGMENTATION_TIMEOUT_MS / 1000;
  return (
    <ReviewLayout
      title={t('capture.reviewTitle')}
      headerAction={batchPosition && <TextButton label={t('capture.skip')} onPress={skipPhoto} />}
      stage={
        <EmptyState
          illustration={reason === 'timeout' ? timeoutIllustration : peeledIllustration}
          illustrationSize={240}
          title={t(`capture.failure.${reason}.title`)}
          message={t(`capture.failure.${reason}.message`, { seconds })}
        />
      }
      footer={
        <ButtonRow>
          <CropButton />
          <RetryButton onPress={() => dispatch({ type: 'restartSegmentation' })} />
        </ButtonRow>
      }
    />
  );
}

interface UnusablePhotoViewProps {
  reason: 'unreadable' | 'tooSmall' | 'storageFull';
  onReload: () => void;
}

export function UnusablePhotoView({ reason, onReload }: UnusablePhotoViewProps) {
  const { t } = useTranslation();
  const { batchPosition } = useReview();
  const canReload = reason === 'storageFull';
  return (
    <ReviewLayout
      title={t('capture.reviewTitle')}
      stage={
        <EmptyState
          illustration={peeledIllustration}
          illustrationSize={200}
          title={t(`capture.failure.${reason}.title`)}
          message={t(`capture.failure.${reason}.message`)}
        />
      }
      footer={
        <ButtonRow>
          {canReload && batchPosition && <DiscardPhotoButton variant="secondary" />}
          {canReload ? (
            <RetryButton onPress={onReload} />
          ) : (
            <DiscardPhotoButton variant="primary" />
          )}
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'center', maxWidth: 264 },
});
