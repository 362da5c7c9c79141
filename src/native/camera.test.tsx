import { render, screen } from '@testing-library/react-native';
import * as ReactModule from 'react';

import type { CameraHandle } from '../services/camera';
import { createCamera } from './camera';

const mockPermissions = { get: jest.fn(), request: jest.fn() };
const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const React = jest.requireActual<typeof ReactModule>('react');
  function CameraView({ ref, ...props }: { ref: ReactModule.Ref<unknown> }) {
    React.useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return React.createElement('CameraView', { ...props, testID: 'camera-view' });
  }
  return {
    CameraView,
    Camera: {
      getCameraPermissionsAsync: () => mockPermissions.get() as unknown,
      requestCameraPermissionsAsync: () => mockPermissions.request() as unknown,
    },
  };
});

async function renderPreview({ isActive = true, isFlashEnabled = false }) {
  const { Preview } = createCamera();
  const ref = ReactModule.createRef<CameraHandle>();
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  await render(
    <Preview
      ref={ref}
      isActive={isActive}
      isFlashEnabled={isFlashEnabled}
      style={null}
      {...handlers}
    />,
  );
  return ref;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission response %j is %s', async (response, expected) => {
  mockPermissions.get.mockResolvedValue(response);

  expect(await createCamera().getPermission()).toBe(expected);
});

test('a denial holds until the next launch, although Android could ask again', async () => {
  mockPermissions.get.mockResolvedValue({ granted: false, canAskAgain: true });
  mockPermissions.request.mockResolvedValue({ granted: false, canAskAgain: true });
  const camera = createCamera();

  expect(await camera.requestPermission()).toBe('denied');
  expect(await camera.getPermission()).toBe('denied');
});

test('takePhoto passes no option that leaves pixels unrotated', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///app/cache/photo.jpg' });
  const ref = await renderPreview({});

  expect(await ref.current?.takePhoto()).toBe('file:///app/cache/photo.jpg');
  expect(mockTakePicture).toHaveBeenCalledWith({ quality: 0.95 });
});

test('an inactive preview unmounts the camera', async () => {
  await renderPreview({ isActive: false });

  expect(screen.queryByTestId('camera-view')).toBeNull();
});

test('isFlashEnabled turns the flash on', async () => {
  await renderPreview({ isFlashEnabled: true });

  expect(screen.getByTestId('camera-view')).toHaveProp('flash', 'on');
});
