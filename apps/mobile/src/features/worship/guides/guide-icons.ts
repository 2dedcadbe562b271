import type { GuideId } from '@companion/knowledge-base/guides/guide-schema';
import Box from 'lucide-react-native/icons/box';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplets from 'lucide-react-native/icons/droplets';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { IconGlyph } from '../../../ui';

export const GUIDE_ICONS: Record<GuideId, IconGlyph> = {
  'new-muslim': Sprout,
  wudu: Droplets,
  ghusl: ShowerHead,
  tayammum: Hand,
  fajr: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: Moon,
  witr: MoonStar,
  funeral: Leaf,
  eid: Sparkles,
  umrah: Box,
};
