import type { Position } from '@companion/prayer/geodesy';
import type { DeviceLocation } from '../../ports/location';

export type LocationFailure = 'denied' | 'noFix';

export async function readPosition(
  deviceLocation: DeviceLocation,
  { shouldPrompt }: { shouldPrompt: boolean },
): Promise<Position | LocationFailure> {
  try {
    const isAllowed = await (shouldPrompt
      ? deviceLocation.requestPermission()
      : deviceLocation.hasPermission());
    if (!isAllowed) return 'denied';
    return (await deviceLocation.getPosition()) ?? 'noFix';
  } catch {
    return 'noFix';
  }
}
