import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves with the URI of a temporary photo file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** If false, the camera hardware is released. */
  isActive: boolean;
  isFlashEnabled: boolean;
  onReady: () => void;
  /** Called if the camera cannot start. */
  onError: () => void;
  style: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}
