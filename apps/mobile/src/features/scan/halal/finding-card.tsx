import { getManufacturerQuestion, getRule } from '@companion/halal/rules';
import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import { Badge, Card, Column, Divider, IconButton, Row, Text, useCopyText } from '../../../ui';
import { useVerdictLabel, VERDICT_APPEARANCES } from '../history';
import type { Finding } from './group-findings';
import { IngredientName } from './ingredient-name';
import { LabelText } from './label-text';

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const getVerdictLabel = useVerdictLabel();
  const language = useLanguage();
  const copyText = useCopyText();
  const { status, ruleId, modelReason, ingredients } = finding;
  const { reason, evidenceRefs, questionId } = getRule(ruleId);
  const question = questionId && getManufacturerQuestion(questionId)[language];
  const names = ingredients.map(({ name }) => name).join(', ');

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="sm" fills>
          {ingredients.map((ingredient) => (
            <IngredientName key={ingredient.name} {...ingredient} />
          ))}
        </Column>
        <Badge label={getVerdictLabel(status)} {...VERDICT_APPEARANCES[status]} />
      </Row>
      {modelReason === undefined ? (
        <Text>{reason[language]}</Text>
      ) : (
        <Column gap="xs">
          <Row>
            <Badge icon={Sparkles} label={t('finding.modelLabel')} />
          </Row>
          <LabelText text={modelReason || t('finding.noModelReason')} />
        </Column>
      )}
      <Column gap="none">
        <Text variant="micro" color="textMuted">
          {t('finding.evidence')}
        </Text>
        <SourceLinks sourceRefs={evidenceRefs} />
      </Column>
      {question && (
        <>
          <Divider />
          <Row gap="sm">
            <Column gap="none" fills>
              <Text variant="micro" color="textMuted">
                {t('finding.ask')}
              </Text>
              <Text variant="caption">{question}</Text>
            </Column>
            <IconButton
              icon={Copy}
              label={t('finding.copyQuestion')}
              onPress={() => copyText(`${names}\n${question}`)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
