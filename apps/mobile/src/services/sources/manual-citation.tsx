import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../ui';

interface Citation {
  /** The manual's display title. */
  work: string;
  volume: number;
  page: number;
  endPage?: number;
  basis: 'stated' | 'inferred';
}

export function useCitationLabel(): (citation: Citation) => string {
  const { t } = useTranslation('sources');
  return ({ work, volume, page, endPage, basis }) =>
    t(`citations.${basis}`, { work, volume, pages: endPage ? `${page}–${endPage}` : page });
}

export function ManualCitation({ citation }: { citation: Citation }): ReactNode {
  const getCitationLabel = useCitationLabel();
  return (
    <Row gap="sm">
      <Icon icon={Library} size={16} color="primary" />
      <Text variant="caption" color="primary">
        {getCitationLabel(citation)}
      </Text>
    </Row>
  );
}
