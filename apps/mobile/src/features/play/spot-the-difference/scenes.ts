import courtyard from './content/courtyard.json';
import garden from './content/garden.json';
import harbour from './content/harbour.json';
import iftar from './content/iftar.json';
import market from './content/market.json';
import oasis from './content/oasis.json';
import { sceneSchema } from './scene-schema';

export const SCENES = sceneSchema.array().parse([courtyard, oasis, market, harbour, iftar, garden]);
