import { getRule } from '@companion/halal/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Section, Text } from '../../../ui';
import type { Finding } from './group-findings';
import { IngredientName } from './ingredient-name';

/** Remarks on ingredients that were not flagged. */
export function NotesSection({ findings }: { findings: Finding[] }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const language = useLanguage();
  if (findings.length === 0) return null;
  return (
    <Section title={t('result.notes')}>
      {findings.map(({ key, ruleId, ingredients }) => (
        <Card key={key}>
          {ingredients.map((ingredient) => (
            <IngredientName key={ingredient.name} {...ingredient} />
          ))}
          {ruleId !== 'permitted' && (
            <Text variant="caption">{getRule(ruleId).reason[language]}</Text>
          )}
        </Card>
      ))}
    </Section>
  );
}
