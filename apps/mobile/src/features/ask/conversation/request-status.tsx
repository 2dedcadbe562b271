import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice } from '../../../services/requests';
import { useSourceLabel } from '../../../services/sources';
import { Badge, Button, Column, Notice, Row, Section, Spinner, Text } from '../../../ui';
import { listSourceRefs } from './answer/list-source-refs';
import type { AnswerRequest } from './use-answer-request';

/** Shown below an unanswered question: the streaming answer, the error, or a way to ask again. */
export function RequestStatus({ request }: { request: AnswerRequest }): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const getSourceLabel = useSourceLabel();
  const { sources, summary } = request.partialAnswer;

  switch (request.state.status) {
    case 'error':
      return <RequestErrorNotice code={request.state.code} onRetry={request.retry} />;
    case 'pending':
      return (
        <Column>
          {summary !== '' && (
            <Section title={t('answer.summary')}>
              <Text scale={1.06}>{summary}</Text>
            </Section>
          )}
          <Row gap="sm">
            <Spinner />
            <Text color="textMuted">{t(sources ? 'status.reading' : 'status.searching')}</Text>
          </Row>
          <Row gap="xs" wraps>
            {sources &&
              listSourceRefs(sources).map((sourceRef) => (
                <Badge key={sourceRef} label={getSourceLabel(sourceRef)} />
              ))}
          </Row>
        </Column>
      );
    default:
      return (
        <Notice message={t('status.unanswered')}>
          <Button label={t('common:retry')} onPress={() => request.start()} />
        </Notice>
      );
  }
}
