import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import { ArabicLabel, Card, Column, Row, spacing, Text } from '../../../ui';
import { findExampleWord } from './lessons';
import { getLetterForms, joinsNextLetter, LETTER_POSITIONS } from './letter-forms';

/** The forms of `letter`, and a word of the Qur'an that begins with it. */
export function LetterDetails({ letter }: { letter: string }): ReactNode {
  const { t } = useTranslation('play/letters');
  const language = useLanguage();
  const forms = getLetterForms(letter);
  const word = findExampleWord(letter);
  return (
    <>
      <Card>
        {/* The forms stand in the order of an Arabic word in every language. */}
        <Row gap="xs" align="flex-start" style={{ direction: 'rtl' }}>
          {LETTER_POSITIONS.map((position) => (
            <Column key={position} accessible gap="none" fills>
              <ArabicLabel variant="title" color="primary" allowFontScaling={false} isCentered>
                {forms[position]}
              </ArabicLabel>
              <Text variant="caption" color="textMuted" isCentered>
                {t(`positions.${position}`)}
              </Text>
            </Column>
          ))}
        </Row>
        {!joinsNextLetter(letter) && (
          <Text variant="caption" isCentered>
            {t('nonJoining')}
          </Text>
        )}
      </Card>
      {word?.ref && (
        <Card style={{ paddingBottom: spacing.xs }}>
          <Row>
            <Column gap="none" fills>
              <Text variant="label">{word.name[language]}</Text>
              <Text color="textMuted">{word.description[language]}</Text>
              <SourceLinks sourceRefs={[word.ref]} />
            </Column>
            <ArabicLabel variant="title">{word.arabic}</ArabicLabel>
          </Row>
        </Card>
      )}
    </>
  );
}
