import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Camera, CameraPermission, CameraPreviewProps } from '../../src/services/camera';
import { previewState } from '../previewState';
import type { BrowserFileStore } from './BrowserFileStore';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Shows the webcam if there is one, and a sample photo otherwise. */
export class BrowserCamera implements Camera {
  constructor(private readonly files: BrowserFileStore) {}

  Preview = (props: CameraPreviewProps) => <BrowserCameraPreview {...props} files={this.files} />;

  async getPermission(): Promise<CameraPermission> {
    return previewState.getState().isCameraDenied ? 'denied' : 'granted';
  }

  requestPermission(): Promise<CameraPermission> {
    return this.getPermission();
  }
}

function BrowserCameraPreview(props: CameraPreviewProps & { files: BrowserFileStore }) {
  const { ref, isActive, onReady, style, files } = props;
  const sampleUrl = useStore(previewState, ({ cameraSample }) => `/photos/${cameraSample}.jpg`);
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasWebcam, setHasWebcam] = useState(false);

  useEffect(() => {
    if (isActive) onReady();
  }, [isActive, onReady]);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;
    const request = navigator.mediaDevices
      .getUserMedia({ video: { width: 1920 } })
      .catch(() => null);
    void request.then((stream) => (video.srcObject = stream));
    return () =>
      void request.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      files.addExternalFile(
        await (hasWebcam ? captureFrame(videoRef.current!) : (await fetch(sampleUrl)).blob()),
      ),
  }));

  return (
    <View style={style}>
      {!hasWebcam && <img src={sampleUrl} alt="" style={COVER} />}
      <video ref={videoRef} autoPlay muted onPlaying={() => setHasWebcam(true)} style={COVER} />
    </View>
  );
}

function captureFrame(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
