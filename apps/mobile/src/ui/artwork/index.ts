export { Camel, Elephant, Fish, Hoopoe, PackCamel, Sheep } from './animals';
export {
  createArcadePath,
  createArchPath,
  createDomePath,
  type Footprint,
} from './architecture-paths';
export { Dates, Lantern, Tent, Well } from './camp';
export { Eye, Highlight, Shade, Shadow, Stroke } from './details';
export { ILLUSTRATION_COLORS } from './illustration-colors';
export { PlacedGroup, type Placement } from './placement';
export { Bush, Cypress, Palm, Tree } from './plants';
export { Bird, Cloud, Crescent, Sky, Star, Sun } from './sky';
