import { GLAZES } from '../../../ui/artwork';

/** The glazes, and the earth and timber colours that the scenes add to them. */
export const COLORS = {
  ...GLAZES,
  wood: '#A56A38',
  darkWood: '#4A2C1C',
  ochre: '#D49A52',
  clay: '#CF7F4F',
  stone: '#B8A38C',
  darkStone: '#85705F',
  slate: '#55697A',
  lightSlate: '#8E9FB0',
  charcoal: '#26262E',
  sunlight: '#FFE58F',
  flame: '#FFD86B',
} as const;
