import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import { ArabicLabel, Card, Column, Row, spacing, Text } from '../../../ui';
import type { CardPair } from './card-pair';
import { NAMES_OF_ALLAH } from './names-of-allah';

/** The names of Allah among `pairs`, each with a verse in which it occurs. */
export function MatchedNames({ pairs }: { pairs: CardPair[] }): ReactNode {
  const language = useLanguage();
  const arabicTexts = pairs.flatMap((pair) => (typeof pair === 'string' ? [] : pair.arabic));
  return NAMES_OF_ALLAH.filter(({ arabic }) => arabicTexts.includes(arabic)).map((entry) => (
    <Card key={entry.arabic} style={{ paddingBottom: spacing.xs }}>
      <Row>
        <Column gap="none" fills>
          <Text variant="label">{entry.name[language]}</Text>
          <Text color="textMuted">{entry.meaning[language]}</Text>
          <SourceLinks sourceRefs={[entry.ref]} />
        </Column>
        <ArabicLabel variant="title" color="primary">
          {entry.arabic}
        </ArabicLabel>
      </Row>
    </Card>
  ));
}
