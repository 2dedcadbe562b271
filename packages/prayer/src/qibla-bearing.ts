import { normalizeDegrees } from './angles';
import {
  computeDistanceKm,
  toDegrees,
  toRadians,
  type Coordinates,
  type Position,
} from './geodesy';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** Within this distance the Kaaba is in sight. */
const AT_KAABA_RADIUS_KM = 0.1;
/** Closer than this multiple of a position's accuracy, its bearing can be wrong by 20° or more. */
const MIN_DISTANCE_TO_ACCURACY_RATIO = 3;

export type Qibla =
  | { status: 'available'; bearing: number; distanceKm: number }
  | { status: 'atKaaba' }
  | { status: 'tooClose' };

/** The initial great-circle bearing to the Kaaba, in [0, 360) degrees clockwise from true north. */
export function computeQiblaBearing({ latitude, longitude }: Coordinates): number {
  const originLatitude = toRadians(latitude);
  const kaabaLatitude = toRadians(KAABA.latitude);
  const longitudeDelta = toRadians(KAABA.longitude - longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(kaabaLatitude);
  const north =
    Math.cos(originLatitude) * Math.sin(kaabaLatitude) -
    Math.sin(originLatitude) * Math.cos(kaabaLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

export function computeQibla(position: Position): Qibla {
  const distanceKm = computeDistanceKm(position, KAABA);
  if (Math.max(distanceKm, position.accuracyKm) <= AT_KAABA_RADIUS_KM) return { status: 'atKaaba' };
  if (distanceKm < position.accuracyKm * MIN_DISTANCE_TO_ACCURACY_RATIO)
    return { status: 'tooClose' };
  return { status: 'available', bearing: computeQiblaBearing(position), distanceKm };
}

/** Rounds to a whole degree from 0 to 359. */
export function roundBearing(bearing: number): number {
  return Math.round(bearing) % 360;
}
