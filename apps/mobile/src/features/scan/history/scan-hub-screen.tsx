import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, ListGroup, ListRow, Row, spacing, TabScreen, Text } from '../../../ui';
import { LabelArtwork, PageArtwork, QuoteArtwork } from './scan-artwork';

const SCANNERS = [
  { kind: 'translate', route: '/translate', Artwork: PageArtwork },
  { kind: 'halal', route: '/halal', Artwork: LabelArtwork },
  { kind: 'quoteCheck', route: '/quote-check', Artwork: QuoteArtwork },
] as const;
/** Keeps the three scanners and the history in view on a 390 × 844 screen. */
const ARTWORK_HEIGHT = 84;

export function ScanHubScreen(): ReactNode {
  const { t } = useTranslation(['scan/history', 'common']);
  const router = useRouter();
  return (
    <TabScreen title={t('common:tabs.scan')}>
      {SCANNERS.map(({ kind, route, Artwork }) => (
        <Card
          key={kind}
          isPadded={false}
          aria-label={t(`hub.${kind}.title`)}
          accessibilityHint={t(`hub.${kind}.description`)}
          onPress={() => router.navigate(route)}
        >
          <Artwork height={ARTWORK_HEIGHT} />
          <Row style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
            <Column gap="xs" fills>
              <Text variant="heading">{t(`hub.${kind}.title`)}</Text>
              <Text color="textMuted">{t(`hub.${kind}.description`)}</Text>
            </Column>
            <Icon icon={ChevronRight} color="textMuted" isDirectional />
          </Row>
        </Card>
      ))}
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t('history.title')}
          subtitle={t('history.description')}
          onPress={() => router.navigate('/scan-history')}
        />
      </ListGroup>
    </TabScreen>
  );
}
