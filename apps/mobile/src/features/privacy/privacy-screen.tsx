import Barcode from 'lucide-react-native/icons/barcode';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Column,
  HeroPanel,
  Icon,
  ListGroup,
  Row,
  Screen,
  Section,
  spacing,
  StarBadge,
  Text,
  type IconGlyph,
} from '../../ui';

/** By section and topic, as in the locale files. */
const TOPIC_ICONS: Record<string, Record<string, IconGlyph>> = {
  sent: {
    questions: MessageCircle,
    calls: Phone,
    photos: Camera,
    narration: Volume2,
    barcodes: Barcode,
    purchases: Receipt,
    reports: Flag,
    installId: KeyRound,
    // Android's backup is off in app.config.ts, and iOS reads barcodes without ML Kit.
    ...(Platform.OS === 'ios' ? { backup: Cloud } : { scannerMetrics: ChartColumn }),
  },
  kept: { server: Server, provider: Sparkles },
};

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')}>
      <HeroPanel>
        <Icon icon={ShieldCheck} size={32} color="ornament" />
        <Text variant="heading" color="onHero">
          {t('summary.title')}
        </Text>
        <Text color="onHeroMuted">{t('summary.message')}</Text>
      </HeroPanel>
      {Object.entries(TOPIC_ICONS).map(([section, topics]) => (
        <Section key={section} title={t(`${section}.title`)}>
          <ListGroup>
            {Object.entries(topics).map(([topic, icon]) => (
              <Row key={topic} align="flex-start" style={{ padding: spacing.lg }}>
                <StarBadge icon={icon} size={40} />
                <Column gap="none" fills>
                  <Text variant="label">{t(`${section}.${topic}.title`)}</Text>
                  <Text variant="caption" color="textMuted">
                    {t(`${section}.${topic}.message`)}
                  </Text>
                </Column>
              </Row>
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
