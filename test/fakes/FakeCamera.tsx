import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '../../src/services/camera';

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The answer to a request made while `permission` is `undetermined`. */
  /** The file that the shutter returns. */
  photoUri = '';

  Preview = (props: CameraPreviewProps) => (
    <FakeCameraPreview {...props} takePhoto={async () => this.photoUri} />
  );

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }
}

function FakeCameraPreview(props: CameraPreviewProps & { takePhoto: () => Promise<string> }) {
  const { ref, isActive, onReady, takePhoto } = props;
  useImperativeHandle(ref, () => ({ takePhoto }));
  useEffect(() => {
    if (isActive) onReady();
  }, [isActive, onReady]);
  return <View testID={isActive ? 'active-camera' : 'inactive-camera'} />;
}
