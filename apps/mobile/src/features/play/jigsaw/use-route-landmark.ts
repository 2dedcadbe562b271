import { useLocalSearchParams } from 'expo-router';
import { LANDMARKS, type Landmark } from './landmarks';

export function useRouteLandmark(): Landmark | undefined {
  const { landmarkId } = useLocalSearchParams();
  return LANDMARKS.find(({ id }) => id === landmarkId);
}
