import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns a base64 PNG. The view must have `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
