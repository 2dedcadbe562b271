import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/clipboard';

export function createClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
