import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import cameraIllustration from '../../../../assets/illustrations/camera-denied.png';
import peeledIllustration from '../../../../assets/illustrations/daisy-peeled.png';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing } from '../../../ui/theme';

const APPEARANCES = {
  cameraDenied: {
    labelKey: 'common.openSettings',
    icon: GearSixIcon,
    illustration: cameraIllustration,
    illustrationSize: 290,
  },
  cameraFailed: {
    labelKey: 'common.tryAgain',
    icon: ArrowCounterClockwiseIcon,
    illustration: peeledIllustration,
    illustrationSize: 200,
  },
} as const;

interface CameraUnavailableProps {
  reason: keyof typeof APPEARANCES;
  onRecover: () => void;
  onPickPhotos: () => void;
}

export function CameraUnavailable({ reason, onRecover, onPickPhotos }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { labelKey, icon, ...illustrationProps } = APPEARANCES[reason];
  return (
    <>
      <ScreenHeader title={t('capture.title')} leaveAction="close" />
      <EmptyState
        {...illustrationProps}
        title={t(`capture.${reason}.title`)}
        message={t(`capture.${reason}.message`)}
      />
      <View style={styles.actions}>
        <Button label={t(labelKey)} icon={icon} onPress={onRecover} />
        <Button
          variant="secondary"
          label={t('capture.choosePhotos')}
          icon={ImagesIcon}
          onPress={onPickPhotos}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: spacing.screen },
});
