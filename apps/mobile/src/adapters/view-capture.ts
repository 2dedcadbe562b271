import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ports/view-capture';

export function createViewCapture(): ViewCapture {
  return { captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }) };
}
