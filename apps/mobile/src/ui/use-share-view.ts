import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useDependencies } from '../ports/dependencies';
import { useFailureToast } from './toast';

/**
 * Returns a function that shares a view as a PNG file. The file stays until the next one with the
 * same `fileName`, because the receiving app can still be reading it when the share sheet closes.
 */
export function useShareView(viewRef: RefObject<View | null>, fileName: string): () => void {
  const { fileStore, sharing, viewCapture } = useDependencies();
  const showFailure = useFailureToast();

  async function shareView(): Promise<void> {
    const path = `shared/${fileName}`;
    await fileStore.writeFile(path, await viewCapture.captureView(viewRef));
    await sharing.shareFile(fileStore.getUri(path), 'image/png');
  }

  return () => void shareView().catch(showFailure);
}
