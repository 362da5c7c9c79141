import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Photo } from '../../../cutout/loadPhoto';
import { getImageFrame } from '../../../cutout/pixels';
import { createCropSubject, CROP_SHAPES, type CropShape } from '../../../cutout/subject';
import type { Rect } from '../../../domain/placementGeometry';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { CropButton } from '../review/ReviewButtons';
import { useReview } from '../review/reviewContext';
import { ReviewLayout } from '../review/ReviewLayout';
import { PhotoStage } from '../review/Stage';
import { createInitialBox } from './regionBox';
import { RegionEditor } from './RegionEditor';
import { useRegionSegmentation } from './useRegionSegmentation';

/** Select area and manual crop. The box carries over from the first to the second. */
export function RegionView({ photo, mode }: { photo: Photo; mode: 'selectArea' | 'crop' }) {
  const box = useSharedValue(createInitialBox(getImageFrame(photo.image)));
  const ModeView = mode === 'crop' ? CropView : SelectAreaView;
  return <ModeView photo={photo} box={box} />;
}

interface ModeViewProps {
  photo: Photo;
  box: SharedValue<Rect>;
}

function SelectAreaView({ photo, box }: ModeViewProps) {
  const { t } = useTranslation();
  const { segmentBox, isSegmenting, failure } = useRegionSegmentation(photo, () => box.get());
  return (
    <ReviewLayout
      title={t('capture.selectArea.title')}
      stage={
        <PhotoStage image={photo.image}>
          {(scale, image) => (
            <RegionEditor
              image={image}
              scale={scale}
              box={box}
              shape="rectangle"
              isEnabled={!isSegmenting}
            />
          )}
        </PhotoStage>
      }
      footer={
        <ButtonRow>
          <CropButton />
          <Button
            label={t('capture.selectArea.confirm')}
            isBusy={isSegmenting}
            onPress={segmentBox}
          />
        </ButtonRow>
      }
    >
      <AnnouncedText color={failure ? 'danger' : 'textSecondary'} isCentered>
        {t(`capture.selectArea.${failure ?? 'hint'}`)}
      </AnnouncedText>
    </ReviewLayout>
  );
}

function CropView({ photo, box }: ModeViewProps) {
  const { t } = useTranslation();
  const { dispatch } = useReview();
  const [shape, setShape] = useState<CropShape>('rectangle');
  const applyCrop = () =>
    dispatch({
      type: 'addSubject',
      subject: createCropSubject(shape, box.get()),
      opensBrush: true,
    });
  return (
    <ReviewLayout
      title={t('capture.crop.title')}
      stage={
        <PhotoStage image={photo.image}>
          {(scale, image) => (
            <RegionEditor image={image} scale={scale} box={box} shape={shape} isEnabled />
          )}
        </PhotoStage>
      }
      footer={
        <ButtonRow>
          <Button label={t('capture.crop.confirm')} onPress={applyCrop} />
        </ButtonRow>
      }
    >
      <SegmentedControl
        options={CROP_SHAPES.map((value) => ({ value, label: t(`capture.crop.${value}`) }))}
        value={shape}
        onChange={setShape}
      />
      <Text color="textSecondary" isCentered>
        {t('capture.crop.hint')}
      </Text>
    </ReviewLayout>
  );
}
