import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, CameraPreviewProps } from '../services/camera';

const JPEG_QUALITY = 0.95;

function Preview({ ref, isActive, isFlashEnabled, onReady, onError, style }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (viewRef.current === null) throw new Error('takePhoto requires isActive to be true');
      // `exif` and `skipProcessing` stay unset, because on Android they leave pixels unrotated.
      const { uri } = await viewRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return uri;
    },
  }));

  // CameraView's `active` prop is iOS-only. Unmounting releases the camera on both platforms.
  if (!isActive) return null;

  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing="back"
      flash={isFlashEnabled ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCamera(): Camera {
  let hasRequestedPermission = false;

  return {
    Preview,

    // Android reports an expired one-time grant as denied, so `canAskAgain` decides, once a launch.
    async getPermission() {
      const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
      hasRequestedPermission = true;
      return granted ? 'granted' : 'denied';
    },
  };
}
