import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CameraPreview {
  /** Shows the system prompt when the system allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the rear camera's image. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
