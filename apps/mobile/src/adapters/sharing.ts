import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  };
}
