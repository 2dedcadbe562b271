import type { Answer } from '@companion/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Section, Text } from '../../../../ui';
import { AnswerBlocks } from './answer-blocks';
import { SchoolsSection } from './schools-section';
import { SearchResultsSection } from './search-results-section';
import { SourceCards } from './source-cards';
import { SummarySection } from './summary-section';

function PlainReply({ answer }: { answer: Answer }): ReactNode {
  return (
    <Column gap="sm">
      <Card>
        <AnswerBlocks answer={answer} />
      </Card>
      <SourceCards quran={answer.quran} hadith={answer.hadith} />
    </Column>
  );
}

export function AnswerView({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  if (answer.isPlainReply) return <PlainReply answer={answer} />;

  const { quran, hadith } = answer;
  // "None was found" would be untrue of an incomplete answer, and beside a recitation's source.
  const showsEmptyEvidence =
    !answer.isIncomplete && !answer.blocks?.some(({ type }) => type === 'recitation');
  return (
    <Column gap="xl">
      <SummarySection answer={answer} />
      {(quran.length > 0 || showsEmptyEvidence) && (
        <Section title={t('answer.quran')}>
          {quran.length === 0 && <Text color="textMuted">{t('answer.noQuran')}</Text>}
          <SourceCards quran={quran} />
        </Section>
      )}
      {(hadith.length > 0 || showsEmptyEvidence) && (
        <Section title={t('answer.hadith')}>
          {hadith.length === 0 && <Text color="textMuted">{t('answer.noHadith')}</Text>}
          <SourceCards hadith={hadith} />
        </Section>
      )}
      {!answer.isIncomplete && <SchoolsSection answer={answer} />}
      <SearchResultsSection answer={answer} />
      <Notice
        message={t(answer.isFromLibrary ? 'answer.libraryDisclaimer' : 'answer.disclaimer')}
      />
    </Column>
  );
}
