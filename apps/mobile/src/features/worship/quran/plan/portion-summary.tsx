import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../../../../ui';
import { formatPageRange } from './format-plan';
import type { DailyPortion } from './reading-plan';

export function PortionSummary({ portion }: { portion: DailyPortion }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { readPageCount, pageCount, isRead } = portion;
  return (
    <Column gap="xs">
      <Row gap="sm" align="baseline" justify="space-between" wraps style={{ rowGap: 0 }}>
        <Text variant="label">{formatPageRange(portion, t)}</Text>
        <Text variant="caption" color={isRead ? 'success' : 'textMuted'}>
          {isRead ? t('completed') : t('plan.readCount', { read: readPageCount, total: pageCount })}
        </Text>
      </Row>
      <ProgressBar
        label={t('plan.today')}
        fraction={readPageCount / pageCount}
        color={isRead ? 'success' : 'primary'}
      />
    </Column>
  );
}
