export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Position extends Coordinates {
  /** Radius of uncertainty. It is several kilometres when the user allows only an approximate location. */
  accuracyKm: number;
}

export interface DeviceLocation {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves with undefined when location services are off or no fix arrives in time. */
  getPosition(): Promise<Position | undefined>;
}
