import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether the window is too short for a game's full-size controls. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
