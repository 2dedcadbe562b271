import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Layer } from './draw-pieces';

export function LayerPaths({ layers }: { layers: Layer[] }): ReactNode {
  return layers.map(({ key, fill, path }) => <Path key={key} d={path} fill={fill} />);
}
