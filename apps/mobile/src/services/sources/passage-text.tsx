import type { Language } from '@companion/contracts/language';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../ui';

/** In characters of both texts; about one phone screen. */
const MAX_UNCOLLAPSED_LENGTH = 900;

interface PassageTextProps {
  arabicText: string;
  arabicScale: number;
  text: string;
  language: Language;
}

/** Arabic above its translation. A long passage starts collapsed. */
export function PassageText({
  arabicText,
  arabicScale,
  text,
  language,
}: PassageTextProps): ReactNode {
  const { t } = useTranslation('sources');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = arabicText.length + text.length > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isLong && !isExpanded;
  return (
    <>
      {arabicText !== '' && (
        <Text language="ar" scale={arabicScale} numberOfLines={isCollapsed ? 2 : undefined}>
          {arabicText}
        </Text>
      )}
      {text === '' ? (
        <Text color="textMuted">{t('translationUnavailable')}</Text>
      ) : (
        <Text language={language} numberOfLines={isCollapsed ? 6 : undefined}>
          {text}
        </Text>
      )}
      {isLong && (
        <Button
          variant="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={t(isExpanded ? 'showLess' : 'showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
