import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../../ports/camera';

export function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('capturePhoto was called with no camera view mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      accessibilityLabel="Camera preview"
      style={StyleSheet.absoluteFill}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
