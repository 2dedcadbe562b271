import type { RxDatabase } from 'rxdb/plugins/core';
import type { DeviceLocation } from '../../ports/location';
import { readSetting, saveSetting } from '../preferences';
import { locationSetting } from './location-setting';
import { readPosition } from './read-position';
import { createLocationFromPosition } from './saved-location';

/** Updates a location that came from the device. It never prompts and never replaces a chosen city. */
export async function refreshSavedPosition(
  database: RxDatabase,
  deviceLocation: DeviceLocation,
): Promise<void> {
  if ((await readSetting(database, locationSetting))?.source !== 'device') return;
  const position = await readPosition(deviceLocation, { shouldPrompt: false });

  // The user may have chosen a city while the receiver was searching.
  const location = await readSetting(database, locationSetting);
  if (typeof position === 'string' || location?.source !== 'device') return;
  await saveSetting(database, locationSetting, createLocationFromPosition(position, location));
}
