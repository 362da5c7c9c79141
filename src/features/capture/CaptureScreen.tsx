import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { Screen } from '../../ui/Screen';
import { ColorSchemeContext } from '../../ui/useTheme';
import { CameraUnavailable } from './camera/CameraUnavailable';
import { useCameraPermission } from './camera/useCameraPermission';
import { Viewfinder } from './camera/Viewfinder';
import { PhotosDeniedSheet } from './PhotosDeniedSheet';
import { usePhotoPicker } from './usePhotoPicker';

export function CaptureScreen({ navigation }: RootScreenProps<'Capture'>) {
  const { files, segmentationModel } = useServices();
  const { pickPhotos, deniedSheetProps } = usePhotoPicker((photoUris) => {
    if (navigation.isFocused()) navigation.navigate('CutoutReview', { photoUris, source: 'photo' });
  });

  useEffect(() => {
    // The session is ready by the first photo. After a failure, segmentation loads it again.
    segmentationModel.loadModel().catch(noop);
  }, [segmentationModel]);

  const reviewCameraPhoto = (photoUri: string) => {
    if (navigation.isFocused()) {
      navigation.navigate('CutoutReview', { photoUris: [photoUri], source: 'camera' });
    } else {
      files.deleteFile(photoUri).catch(noop);
    }
  };

  return (
    <ColorSchemeContext value="dark">
      <Screen background="canvas">
        <CameraContent onPhotoTaken={reviewCameraPhoto} onPickPhotos={pickPhotos} />
      </Screen>
      <PhotosDeniedSheet {...deniedSheetProps} />
    </ColorSchemeContext>
  );
}

interface CameraContentProps {
  onPhotoTaken: (photoUri: string) => void;
  onPickPhotos: () => void;
}

function CameraContent({ onPhotoTaken, onPickPhotos }: CameraContentProps) {
  const { openSystemSettings } = useServices();
  const { permission, isError, checkPermission } = useCameraPermission();
  const [hasStartFailed, setHasStartFailed] = useState(false);

  if (permission === 'denied') {
    return (
      <CameraUnavailable
        reason="cameraDenied"
        onRecover={() => void openSystemSettings().then(() => checkPermission())}
        onPickPhotos={onPickPhotos}
      />
    );
  }
  if (hasStartFailed || isError) {
    const restartCamera = () => {
      setHasStartFailed(false);
      void checkPermission();
    };
    return (
      <CameraUnavailable
        reason="cameraFailed"
        onRecover={restartCamera}
        onPickPhotos={onPickPhotos}
      />
    );
  }
  return (
    <Viewfinder
      hasPermission={permission === 'granted'}
      onPhotoTaken={onPhotoTaken}
      onPickPhotos={onPickPhotos}
      onStartError={() => setHasStartFailed(true)}
    />
  );
}
