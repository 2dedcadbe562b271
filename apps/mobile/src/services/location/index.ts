export { getCountryName } from './cities';
export { LocationGate } from './location-gate';
export { locationSetting } from './location-setting';
export { refreshSavedPosition } from './refresh-saved-position';
export { resolveTimeZone } from './resolve-time-zone';
export type { SavedLocation } from './saved-location';
export { useLocationLabel } from './use-location-label';
export { useUserLocation } from './use-user-location';
