import type { Answer } from '@companion/contracts/chat';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HadithEvidenceCard, QuranEvidenceCard } from '../../../../services/sources';
import { Column, Notice, Section, Text } from '../../../../ui';
import { SchoolsSection } from './schools-section';

export function AnswerView({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  return (
    <Column gap="xl">
      <Section title={t('answer.summary')}>
        <Text selectable scale={1.06} language={answer.language}>
          {answer.summary}
        </Text>
        {answer.needsReferral && (
          <Notice tone="warning" icon={GraduationCap} message={t('answer.referral')} />
        )}
      </Section>
      <Section title={t('answer.quran')}>
        {answer.quran.length === 0 && <Text color="textMuted">{t('answer.noQuran')}</Text>}
        {answer.quran.map((evidence) => (
          <QuranEvidenceCard key={evidence.ref} evidence={evidence} />
        ))}
      </Section>
      <Section title={t('answer.hadith')}>
        {answer.hadith.length === 0 && <Text color="textMuted">{t('answer.noHadith')}</Text>}
        {answer.hadith.map((evidence) => (
          <HadithEvidenceCard key={evidence.ref} evidence={evidence} />
        ))}
      </Section>
      <SchoolsSection answer={answer} />
      <Notice message={t('answer.disclaimer')} />
    </Column>
  );
}
