import { render } from '@testing-library/react-native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { createCameraPreview } from './camera-preview';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: jest.fn(() => null),
}));

function renderPreview(onError = jest.fn()) {
  const { Preview } = createCameraPreview();
  render(<Preview onError={onError} />);
  return jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
}

describe('createCameraPreview', () => {
  it('reports a denied permission', async () => {
    expect(await createCameraPreview().requestPermission()).toBe(false);
  });

  it('shows the rear camera', () => {
    expect(renderPreview().facing).toBe('back');
  });

  it('calls onError when the camera cannot start', () => {
    const onError = jest.fn();

    renderPreview(onError).onMountError?.({ message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
