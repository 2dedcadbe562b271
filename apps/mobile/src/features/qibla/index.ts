export { KaabaShape } from './kaaba-shape';
export { computeQibla, roundBearing } from './qibla-bearing';
export { QiblaScreen } from './qibla-screen';
