import type { Position } from '@companion/prayer/geodesy';

export interface DeviceLocation {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves with undefined when location services are off or no fix arrives in time. */
  getPosition(): Promise<Position | undefined>;
}
