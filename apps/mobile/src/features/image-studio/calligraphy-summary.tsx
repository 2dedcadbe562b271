import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { Column, Icon, Row, Text, type IconGlyph } from '../../ui';
import { getChoiceTitle, type CalligraphyChoice } from './calligraphy-texts';
import { useCalligraphyText } from './use-calligraphy-text';

interface CalligraphySummaryProps {
  choice: CalligraphyChoice;
  icon?: IconGlyph;
}

export function CalligraphySummary({ choice, icon }: CalligraphySummaryProps): ReactNode {
  const { t } = useTranslation('image-studio');
  const language = useLanguage();
  const { status, value: text } = useCalligraphyText(choice);
  const verse = `${choice.surahNumber}:${choice.verseNumber}`;
  return (
    <Column gap="xs">
      {text && (
        <Text language="ar" scale={Math.min(text.scale, 1.15)} isCentered>
          {text.lines.join(' ')}
        </Text>
      )}
      <Row>
        <Column gap="none" fills>
          <Text variant="label">{getChoiceTitle(choice, language)}</Text>
          <Text variant="caption" color="textMuted">
            {t(choice.preset?.excerpt ? 'calligraphy.excerpt' : 'calligraphy.verse', { verse })}
          </Text>
          {status === 'ready' && !text && (
            <Text variant="caption" color="warning">
              {t('problems.verse_too_long')}
            </Text>
          )}
        </Column>
        {icon && <Icon icon={icon} color="primary" />}
      </Row>
    </Column>
  );
}
