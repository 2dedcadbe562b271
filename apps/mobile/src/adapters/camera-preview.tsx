import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreview, CameraPreviewProps } from '../ports/camera-preview';

function Preview({ onError }: CameraPreviewProps): ReactElement {
  return <CameraView facing="back" onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export function createCameraPreview(): CameraPreview {
  return {
    async requestPermission() {
      return (await Camera.requestCameraPermissionsAsync()).granted;
    },
    Preview,
  };
}
