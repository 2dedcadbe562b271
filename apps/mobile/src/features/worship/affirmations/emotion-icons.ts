import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { IconGlyph } from '../../../ui';
import type { Emotion } from './affirmation-schema';

export const EMOTION_ICONS: Record<Emotion, IconGlyph> = {
  patience: Hourglass,
  anger: Flame,
  grief: CloudRain,
  gratitude: Flower2,
  hope: Sprout,
  strength: Mountain,
};
