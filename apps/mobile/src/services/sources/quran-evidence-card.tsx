import type { QuranEvidence } from '@companion/contracts/evidence';
import { isTranslationAvailable } from '@companion/scripture/quran-editions';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { getSurahName } from '@companion/scripture/surah-names';
import { getSurah } from '@companion/scripture/surahs';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { Card, Column, Divider, ListRow, spacing, Text } from '../../ui';
import { EnglishFallback } from './english-fallback';
import { openVerse } from './open-verse';
import { PassageText } from './passage-text';
import { useSourceLabel } from './use-source-label';

interface QuranEvidenceCardProps {
  evidence: QuranEvidence;
  /** For one source among several: it starts collapsed to its first lines. */
  isCompact?: boolean;
  /** Notes drawn below the translator's credit. */
  children?: ReactNode;
}

export function QuranEvidenceCard({
  evidence,
  isCompact = false,
  children,
}: QuranEvidenceCardProps): ReactNode {
  const getSourceLabel = useSourceLabel();
  const interfaceLanguage = useLanguage();
  const { ref: sourceRef, arabicText, text, language, translator } = evidence;
  const range = parseQuranRef(sourceRef);
  if (!range) return null;
  // Evidence that an earlier release stored can hold a text that is now known to be wrong.
  const isAvailable = text !== '' && isTranslationAvailable(range, language);
  return (
    <Card isPadded={false}>
      <ListRow
        role="link"
        icon={BookOpen}
        title={getSourceLabel(sourceRef)}
        subtitle={getSurahName(getSurah(range.surahNumber), interfaceLanguage)}
        onPress={() => openVerse(range)}
      />
      <Divider />
      <Column gap="sm" style={{ padding: spacing.lg }}>
        <PassageText
          arabicText={arabicText}
          text={isAvailable ? text : ''}
          language={language}
          isCompact={isCompact}
        >
          {isAvailable ? (
            <Text variant="micro" weight="regular" color="textMuted" language="en">
              {translator}
            </Text>
          ) : (
            <EnglishFallback range={range} />
          )}
        </PassageText>
        {children}
      </Column>
    </Card>
  );
}
