import type { OccasionId } from '@companion/knowledge-base/supplications/supplication-schema';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookOpen from 'lucide-react-native/icons/book-open';
import Box from 'lucide-react-native/icons/box';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconGlyph } from '../../../ui';

export const OCCASION_ICONS: Record<OccasionId, IconGlyph> = {
  morning: Sunrise,
  evening: Sunset,
  'after-prayer': HandHeart,
  sleep: MoonStar,
  waking: AlarmClock,
  home: House,
  mosque: Droplets,
  prayer: BookOpen,
  food: Utensils,
  fasting: Moon,
  travel: Plane,
  illness: HeartPulse,
  distress: LifeBuoy,
  guidance: Signpost,
  forgiveness: Sprout,
  family: HeartHandshake,
  company: MessageCircle,
  weather: CloudRain,
  death: Leaf,
  pilgrimage: Box,
  'any-time': Sparkles,
};
