import {
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Haptics } from '../ports/haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      // A device without a vibration motor rejects, which needs no handling.
      EFFECT_PLAYERS[effect]().catch(() => undefined);
    },
  };
}
