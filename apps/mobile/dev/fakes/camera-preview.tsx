import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { CameraPreview } from '../../src/ports/camera-preview';
import type { SimulatedDevice } from '../simulated-device';

function Preview(): ReactNode {
  return (
    <View testID="camera-preview" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Rect width={100} height={100} fill="#A9C9DC" />
        <Path d="M0 48Q20 38 42 48T100 44V100H0Z" fill="#8CA795" />
        <Path d="M0 58Q45 48 100 60V100H0Z" fill="#66855F" />
      </Svg>
    </View>
  );
}

export function createFakeCameraPreview(device: SimulatedDevice): CameraPreview {
  return { requestPermission: async () => device.getState().isCameraAllowed, Preview };
}
