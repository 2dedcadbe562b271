import type { TimeName } from '@companion/prayer/prayer-names';
import type { i18n } from 'i18next';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { IconGlyph } from '../../../ui';

export const TIME_ICONS: Record<TimeName, IconGlyph> = {
  fajr: Haze,
  sunrise: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: MoonStar,
};

export function translateTimeName(name: TimeName, i18n: i18n): string {
  return i18n.t(`names.${name}`, { ns: 'worship/prayer-times' });
}
