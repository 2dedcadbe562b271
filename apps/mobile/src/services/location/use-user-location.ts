import type { Position } from '@companion/prayer/geodesy';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDependencies } from '../../ports/dependencies';
import { useIsScreenActive } from '../../ui/use-is-screen-active';
import { useSetting } from '../preferences';
import { locationSetting } from './location-setting';
import { readPosition, type LocationFailure } from './read-position';
import { createLocationFromPosition, type SavedLocation } from './saved-location';

interface UserLocation {
  location: SavedLocation | null;
  /** Why the device position could not be updated. `location` may still hold an earlier one. */
  failure: LocationFailure | undefined;
  retry: () => void;
}

/** Unless the user chose a city, reads the device position each time the screen becomes active. */
export function useUserLocation({ mayPrompt }: { mayPrompt: boolean }): UserLocation {
  const { location: deviceLocation } = useDependencies();
  const [location, saveLocation] = useSetting(locationSetting);
  const [failure, setFailure] = useState<LocationFailure>();
  const [retryCount, setRetryCount] = useState(0);
  // Android's prompt sends the app to the background, so prompting on each activation would loop.
  const shouldPromptRef = useRef(mayPrompt);
  const isActive = useIsScreenActive();
  const hasChosenCity = location?.source === 'city';

  const handleResult = useEffectEvent((result: Position | LocationFailure) => {
    if (typeof result === 'string') {
      setFailure(result);
    } else {
      setFailure(undefined);
      saveLocation(createLocationFromPosition(result, location));
    }
  });

  useEffect(() => {
    if (!isActive || hasChosenCity) return;
    let isCancelled = false;
    void readPosition(deviceLocation, { shouldPrompt: shouldPromptRef.current }).then((result) => {
      if (!isCancelled) handleResult(result);
    });
    shouldPromptRef.current = false;
    return () => {
      isCancelled = true;
    };
  }, [deviceLocation, isActive, hasChosenCity, retryCount]);

  function retryLocating(): void {
    shouldPromptRef.current = mayPrompt;
    setFailure(undefined);
    setRetryCount(retryCount + 1);
  }

  return { location, failure: hasChosenCity ? undefined : failure, retry: retryLocating };
}
