import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSourceLabel } from '../../../services/sources';
import { Badge, Card, Column, Row, Spinner, Text } from '../../../ui';
import type { PartialAnswer } from './answer-requests';
import { listSourceRefs } from './answer/list-source-refs';

export function AnswerProgress({ sources, summary }: PartialAnswer): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const getSourceLabel = useSourceLabel();
  const sourceRefs = sources ? listSourceRefs(sources) : [];
  return (
    <Column>
      {summary !== '' && (
        <Card>
          <Text scale={1.06}>{summary}</Text>
        </Card>
      )}
      <Row gap="sm">
        <Spinner />
        <Text color="textMuted">{t(sources ? 'status.reading' : 'status.searching')}</Text>
      </Row>
      <Row gap="xs" wraps>
        {sourceRefs.map((sourceRef) => (
          <Badge key={sourceRef} label={getSourceLabel(sourceRef)} />
        ))}
      </Row>
    </Column>
  );
}
