import type { QuotedSource } from '@companion/contracts/quote-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HadithEvidenceCard, QuranEvidenceCard } from '../../../services/sources';
import { Text } from '../../../ui';

export function SourceView({ source }: { source: QuotedSource }): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  if (source.kind === 'quran') return <QuranEvidenceCard evidence={source.evidence} />;

  const { speaker, isSpeakerCertain } = source.evidence;
  const knownSpeaker = speaker === 'prophet' ? 'prophet' : 'other';
  return (
    <>
      <HadithEvidenceCard evidence={source.evidence} />
      <Text variant="caption" color="textMuted">
        {t(`speakers.${isSpeakerCertain ? knownSpeaker : 'uncertain'}`)}
      </Text>
    </>
  );
}
