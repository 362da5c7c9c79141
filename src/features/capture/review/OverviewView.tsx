import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../../cutout/loadPhoto';
import { Text } from '../../../ui/Text';
import { CutoutPicker } from './CutoutPicker';
import { CutoutStrip } from './CutoutStrip';
import { SaveFooter, SelectAreaButton } from './ReviewButtons';
import { useReview } from './reviewContext';
import { ReviewLayout } from './ReviewLayout';
import { PhotoStage } from './Stage';

/** The review of a photo with several stickers. */
export function OverviewView({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { cutouts } = useReview().state;
  return (
    <ReviewLayout
      title={t('capture.foundTitle', { count: cutouts.length })}
      hint={t('capture.leaveOutHint')}
      stage={
        <PhotoStage image={photo.image}>
          {(scale, image) => <CutoutPicker image={image} scale={scale} />}
        </PhotoStage>
      }
      footer={<SaveFooter />}
    >
      <View>
        <View style={styles.heading}>
          <Text role="heading" variant="label">
            {t('capture.yourCutouts')}
          </Text>
          <SelectAreaButton />
        </View>
        <CutoutStrip image={photo.image} />
      </View>
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
