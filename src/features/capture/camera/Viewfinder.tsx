import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { LightningSlashIcon } from 'phosphor-react-native/src/icons/LightningSlash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle } from '../../../services/camera';
import { useServices } from '../../../services/useServices';
import { playHaptic } from '../../../ui/haptics';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useErrorToast } from '../../../ui/useErrorToast';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { FramingGuide } from './FramingGuide';
import { ShutterBar } from './ShutterBar';
import { useIsCameraActive } from './useIsCameraActive';

interface ViewfinderProps {
  /** False while the permission is being checked or requested. */
  hasPermission: boolean;
  onPhotoTaken: (photoUri: string) => void;
  onPickPhotos: () => void;
  onStartError: () => void;
}

export function Viewfinder(props: ViewfinderProps) {
  const { hasPermission, onPhotoTaken, onPickPhotos, onStartError } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useServices();
  const { showError } = useErrorToast();
  const cameraRef = useRef<CameraHandle>(null);
  const isActive = useIsCameraActive() && hasPermission;
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [isReady, setIsReady] = useState(false);
  if (isReady && !isActive) setIsReady(false);

  const [takePhoto, isTakingPhoto] = useExclusiveAction(async () => {
    playHaptic('lightImpact');
    await cameraRef.current
      ?.takePhoto()
      .then(onPhotoTaken, () => showError(t('capture.shutterFailed')));
  });

  return (
    <>
      <ScreenHeader
        title={t('capture.title')}
        leaveAction="close"
        trailing={<FlashSwitch isEnabled={isFlashEnabled} onChange={setIsFlashEnabled} />}
      />
      <View style={styles.preview}>
        <camera.Preview
          ref={cameraRef}
          isActive={isActive}
          isFlashEnabled={isFlashEnabled}
          onReady={() => setIsReady(true)}
          onError={onStartError}
          style={StyleSheet.absoluteFill}
        />
        <FramingGuide />
      </View>
      <ShutterBar
        isShutterEnabled={isReady && !isTakingPhoto}
        onTakePhoto={takePhoto}
        onPickPhotos={onPickPhotos}
      />
    </>
  );
}

function FlashSwitch(props: { isEnabled: boolean; onChange: (isEnabled: boolean) => void }) {
  const { isEnabled, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={t('capture.flash')}
      aria-checked={isEnabled}
      onPress={() => onChange(!isEnabled)}
      style={[styles.flash, isEnabled && styles.enabledFlash]}
    >
      {isEnabled ? (
        <LightningIcon size={20} weight="fill" color={colors.background} />
      ) : (
        <LightningSlashIcon size={20} weight="bold" color={colors.text} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    borderRadius: radii.preview,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  flash: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.fill,
  },
  enabledFlash: { backgroundColor: colors.text },
}));
