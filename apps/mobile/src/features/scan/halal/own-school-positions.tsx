import type { School } from '@companion/contracts/school';
import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Column, Text } from '../../../ui';
import { useLocalizedTopics } from '../../ask/topics';
import { findSchoolRemark, listSchoolTopicIds, selectTopicIngredients } from './school-findings';

interface OwnSchoolPositionsProps {
  school: School;
  ingredients: IngredientAssessment[];
}

/** What `school` holds about each of `ingredients` on which the schools differ. */
export function OwnSchoolPositions({ school, ingredients }: OwnSchoolPositionsProps): ReactNode {
  const { t } = useTranslation(['scan/halal', 'common']);
  const language = useLanguage();
  const topics = useLocalizedTopics(listSchoolTopicIds(ingredients));

  return topics.value?.map((topic) => {
    const topicIngredients = selectTopicIngredients(ingredients, topic.id);
    const names = [...new Set(topicIngredients.map(({ name }) => name))].join(', ');
    const remark = findSchoolRemark(topicIngredients, school, language);
    return (
      <Card key={topic.id}>
        <Column gap="xs">
          <Text variant="label" weight="bold">
            {t('schools.ownPosition', { school: t(`common:schools.${school}`), names })}
          </Text>
          <Text language={topic.language}>{topic.text.positions?.[school]}</Text>
          {remark !== undefined && (
            <Text variant="caption" color="textMuted">
              {t('schools.remark', { remark })}
            </Text>
          )}
        </Column>
      </Card>
    );
  });
}
