import type { QuoteResult } from '@companion/contracts/quote-check';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Row, StarBadge, Text, useAnnouncement } from '../../../ui';

const APPEARANCES = {
  found: { tone: 'success', icon: BadgeCheck },
  close: { tone: 'warning', icon: EqualApproximately },
  weak: { tone: 'danger', icon: TriangleAlert },
  ungraded: { tone: 'warning', icon: Info },
  not_found: { tone: 'neutral', icon: SearchX },
  too_short: { tone: 'neutral', icon: Info },
} as const;

interface VerdictCardProps {
  result: QuoteResult;
  /** The words to which the verdict applies. */
  children: ReactNode;
}

function useVerdictTitle(result: QuoteResult): string {
  const { t } = useTranslation('scan/quote-check');
  if ('source' in result) return t(`verdicts.${result.status}.${result.source.kind}`);
  if ('grades' in result)
    return t(`verdicts.${result.status}.${result.isExact ? 'exact' : 'close'}`);
  return t(`verdicts.${result.status}.title`);
}

export function VerdictCard({ result, children }: VerdictCardProps): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  const title = useVerdictTitle(result);
  useAnnouncement(title);
  return (
    <Card>
      <Row>
        <StarBadge {...APPEARANCES[result.status]} size={48} isSolid />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {t(`verdicts.${result.status}.message`)}
      </Text>
      <Divider />
      {children}
    </Card>
  );
}
