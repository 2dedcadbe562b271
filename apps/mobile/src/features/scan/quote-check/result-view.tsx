import type { QuoteResult } from '@companion/contracts/quote-check';
import { containsUrduLetter } from '@companion/text/urdu-letters';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGradersText, useSourceLabel } from '../../../services/sources';
import { Card, Column, Notice, Section, Text } from '../../../ui';
import { TopicGroup, useTopics } from '../../ask/topics';
import { SourceText } from '../history';
import { ComparisonView } from './comparison-view';
import { SourceView } from './source-view';
import { VerdictCard } from './verdict-card';

/** True when the result may only mean that someone else translated the quotation. */
function mayBeOtherTranslation({ status, text }: QuoteResult): boolean {
  const isTranslation =
    /[\p{Script=Latin}\p{Script=Bengali}]/u.test(text) || containsUrduLetter(text);
  return isTranslation && status !== 'found' && status !== 'too_short';
}

export function ResultView({ result }: { result: QuoteResult }): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  const getSourceLabel = useSourceLabel();
  const getGradersText = useGradersText();
  const topics = useTopics(result.topicId === undefined ? [] : [result.topicId]);
  return (
    <Column>
      <VerdictCard result={result}>
        {result.status === 'close' || ('isExact' in result && !result.isExact) ? (
          <ComparisonView comparison={result.comparison} />
        ) : (
          <SourceText text={result.text} />
        )}
      </VerdictCard>
      {'source' in result && <SourceView source={result.source} />}
      {'grades' in result && (
        <>
          <Card>
            <Text variant="label">{getSourceLabel(result.ref)}</Text>
            <Text variant="caption">{getGradersText(result)}</Text>
          </Card>
          {result.similarHadith && (
            <Section title={t('result.similarHadith')}>
              <SourceView source={{ kind: 'hadith', evidence: result.similarHadith }} />
            </Section>
          )}
        </>
      )}
      {topics.length > 0 && (
        <Section title={t('result.topic')}>
          <TopicGroup topics={topics} />
        </Section>
      )}
      {mayBeOtherTranslation(result) && (
        <Notice icon={Languages} message={t('result.translations')} />
      )}
    </Column>
  );
}
