import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card, HeroPanel, Row, StarBadge, TabScreen, Text } from '../../../ui';
import { LeaveChildModeButton } from './leave-child-mode-button';

const DESTINATIONS = [
  { name: 'quran', route: '/quran', icon: BookOpen, tone: 'primary' },
  { name: 'stories', route: '/stories', icon: Sailboat, tone: 'accent' },
  { name: 'letters', route: '/letters', icon: PenLine, tone: 'accent' },
  { name: 'games', route: '/play', icon: Puzzle, tone: 'primary' },
  { name: 'adhkar', route: '/adhkar', icon: HandHeart, tone: 'accent' },
  { name: 'guides', route: '/guides', icon: GraduationCap, tone: 'primary' },
] as const;

export function ChildHome(): ReactNode {
  const { t } = useTranslation('settings/parent-gate');
  return (
    <TabScreen>
      <HeroPanel>
        <Text role="heading" variant="title" color="onHero">
          {t('home.greeting')}
        </Text>
        <Text color="onHeroMuted">{t('home.question')}</Text>
      </HeroPanel>
      <Row align="stretch" wraps>
        {DESTINATIONS.map(({ name, route, icon, tone }) => (
          <Card key={name} onPress={() => router.navigate(route)} style={styles.tile}>
            <StarBadge icon={icon} tone={tone} size={64} />
            <Text variant="label" isCentered>
              {t(`home.${name}`)}
            </Text>
          </Card>
        ))}
      </Row>
      <LeaveChildModeButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center' },
});
