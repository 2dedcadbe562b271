export {
  createArcadePath,
  createArchPath,
  createDomePath,
  type Footprint,
} from './architecture-paths';
export { GLAZES } from './glazes';
export { PlacedGroup, type Placement } from './placement';
export { Bush, Cypress, Palm, Tree } from './plants';
export { Bird, Cloud, Crescent, Sky, Star, Sun } from './sky';
