export { KaabaShape } from './kaaba-shape';
