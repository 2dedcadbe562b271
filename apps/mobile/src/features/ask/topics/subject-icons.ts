import type { Subject } from '@companion/knowledge-base/topic-schema';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Lamp from 'lucide-react-native/icons/lamp';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import Quote from 'lucide-react-native/icons/quote';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Split from 'lucide-react-native/icons/split';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Tent from 'lucide-react-native/icons/tent';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconGlyph } from '../../../ui';

export const SUBJECT_ICONS: Record<Subject, IconGlyph> = {
  belief: Sparkles,
  purification: Droplets,
  menstruation: CalendarHeart,
  prayer: Sunrise,
  fasting: MoonStar,
  zakat: HandCoins,
  hajj: Tent,
  travel: Plane,
  food: Utensils,
  medicine: Stethoscope,
  body: Scissors,
  dress: Shirt,
  relationships: Heart,
  marriage: HeartHandshake,
  divorce: Split,
  family: House,
  trade: Store,
  inheritance: ScrollText,
  society: Globe,
  oaths: Hand,
  rites: Lamp,
  funerals: Flower2,
  character: Sprout,
  history: Hourglass,
  sayings: Quote,
};
