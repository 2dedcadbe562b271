import Barcode from 'lucide-react-native/icons/barcode';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Headphones from 'lucide-react-native/icons/headphones';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Quote from 'lucide-react-native/icons/quote';
import Receipt from 'lucide-react-native/icons/receipt';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';
import {
  Button,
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
  useFailureToast,
} from '../../../ui';

const SECTIONS = [
  {
    section: 'sent',
    topics: [
      { topic: 'sent.questions', icon: MessageCircle },
      { topic: 'sent.calls', icon: Phone },
      { topic: 'sent.photos', icon: Camera },
      { topic: 'sent.quotes', icon: Quote },
      { topic: 'sent.narration', icon: Volume2 },
      { topic: 'sent.recitation', icon: Headphones },
      { topic: 'sent.barcodes', icon: Barcode },
      { topic: 'sent.purchases', icon: Receipt },
      { topic: 'sent.reports', icon: Flag },
      { topic: 'sent.installId', icon: KeyRound },
      // Android's backup is off in app.config.ts, and iOS reads barcodes without ML Kit.
      Platform.OS === 'ios'
        ? ({ topic: 'sent.backup', icon: Cloud } as const)
        : ({ topic: 'sent.scannerMetrics', icon: ChartColumn } as const),
    ],
  },
  {
    section: 'kept',
    topics: [
      { topic: 'kept.server', icon: Server },
      { topic: 'kept.provider', icon: Sparkles },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings/privacy');
  const { system } = useDependencies();
  const { privacyPolicyUrl } = system;
  const showFailure = useFailureToast();
  return (
    <Screen title={t('title')}>
      <HeroPanel>
        <Icon icon={ShieldCheck} size={32} color="ornament" />
        <Text variant="heading" color="onHero">
          {t('summary.title')}
        </Text>
        <Text color="onHeroMuted">{t('summary.message')}</Text>
      </HeroPanel>
      {privacyPolicyUrl ? (
        <Button
          role="link"
          variant="secondary"
          icon={ExternalLink}
          label={t('policy')}
          onPress={() => void system.openUrl(privacyPolicyUrl).catch(showFailure)}
        />
      ) : null}
      {SECTIONS.map(({ section, topics }) => (
        <Section key={section} title={t(`${section}.title`)}>
          <ListGroup>
            {topics.map(({ topic, icon }) => (
              <Row key={topic} align="flex-start" style={{ padding: spacing.lg }}>
                <StarBadge icon={icon} size={40} />
                <Column gap="none" fills>
                  <Text variant="label">{t(`${topic}.title`)}</Text>
                  <Text variant="caption" color="textMuted">
                    {t(`${topic}.message`)}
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
