import type { LandscapeName } from '@companion/stories/scene-schema';
import type { ComponentType } from 'react';
import type { LandscapeProps } from '../lighting';
import { Cliffs, Dunes, Town, Valley } from './deserts';
import { Fields, Garden, Meadow } from './grasslands';
import { Cave, Colonnade, GlassHall, Hall, Prison, Room } from './interiors';
import { PartedSea, River, Sea, Shore, Underwater, Waves } from './waters';

export const LANDSCAPES: Record<LandscapeName, ComponentType<LandscapeProps>> = {
  cave: Cave,
  cliffs: Cliffs,
  colonnade: Colonnade,
  dunes: Dunes,
  fields: Fields,
  garden: Garden,
  glassHall: GlassHall,
  hall: Hall,
  meadow: Meadow,
  partedSea: PartedSea,
  prison: Prison,
  river: River,
  room: Room,
  sea: Sea,
  shore: Shore,
  town: Town,
  underwater: Underwater,
  valley: Valley,
  waves: Waves,
};
