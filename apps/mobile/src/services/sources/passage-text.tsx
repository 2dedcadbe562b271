import type { Language } from '@companion/contracts/language';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';
import { ExpandButton } from './expand-button';

/** A passage starts collapsed above `maxLength` characters of both texts. */
const REGULAR_LIMITS = { maxLength: 900, arabicLineCount: 2, lineCount: 6 };
const COMPACT_LIMITS = { maxLength: 220, arabicLineCount: 1, lineCount: 3 };
const ARABIC_SCALE = 1.12;

interface PassageTextProps {
  arabicText: string;
  text: string;
  language: Language;
  isCompact: boolean;
  /** Drawn below the translation. */
  children: ReactNode;
}

/** Verses above their translation. A long passage starts collapsed. */
export function PassageText({
  arabicText,
  text,
  language,
  isCompact,
  children,
}: PassageTextProps): ReactNode {
  const { t } = useTranslation('sources');
  const [isExpanded, setIsExpanded] = useState(false);
  const { maxLength, arabicLineCount, lineCount } = isCompact ? COMPACT_LIMITS : REGULAR_LIMITS;
  const isLong = arabicText.length + text.length > maxLength;
  const isCollapsed = isLong && !isExpanded;
  return (
    <>
      {arabicText !== '' && (
        <Text
          language="ar"
          scale={ARABIC_SCALE}
          numberOfLines={isCollapsed ? arabicLineCount : undefined}
        >
          {arabicText}
        </Text>
      )}
      {text === '' ? (
        <Text color="textMuted">{t('translationUnavailable')}</Text>
      ) : (
        <Text language={language} numberOfLines={isCollapsed ? lineCount : undefined}>
          {text}
        </Text>
      )}
      {children}
      {isLong && <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />}
    </>
  );
}
