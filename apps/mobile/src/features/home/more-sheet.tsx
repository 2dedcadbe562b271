import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Sheet, spacing, StarBadge, Text, Touchable } from '../../ui';

const SHORTCUTS = [
  { name: 'prayerTimes', route: '/prayer-times', icon: Clock },
  { name: 'reminders', route: '/reminders', icon: Bell },
  { name: 'tracker', route: '/tracker', icon: ListChecks },
  { name: 'calendar', route: '/calendar', icon: CalendarDays },
  { name: 'tasbih', route: '/tasbih', icon: CircleDotDashed },
  { name: 'guides', route: '/guides', icon: GraduationCap },
  { name: 'zakat', route: '/zakat', icon: HandCoins },
  { name: 'affirmations', route: '/affirmations', icon: Heart },
  { name: 'imageStudio', route: '/image-studio', icon: Palette },
] as const;

const CELL_STYLE = {
  width: '33.33%',
  alignItems: 'center',
  gap: spacing.xs,
  padding: spacing.xs,
  paddingVertical: spacing.md,
} as const;

export function MoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Sheet title={t('more')} onClose={onClose}>
      <Row gap="none" align="flex-start" wraps>
        {SHORTCUTS.map(({ name, route, icon }, index) => (
          <Touchable
            key={name}
            style={CELL_STYLE}
            onPress={() => {
              onClose();
              router.push(route);
            }}
          >
            <StarBadge icon={icon} size={52} tone={index % 2 === 0 ? 'primary' : 'accent'} />
            <Text variant="caption" weight="medium" isCentered maxFontSizeMultiplier={1.3}>
              {t(`shortcuts.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}
