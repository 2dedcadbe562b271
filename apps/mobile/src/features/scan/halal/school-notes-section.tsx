import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import { createAnswerTopic } from '@companion/knowledge-base/topic-answer';
import type { LocalizedTopic } from '@companion/knowledge-base/topic-schema';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { ContentPlaceholder } from '../../../services/content';
import { useOrderedSchools } from '../../../services/preferences';
import { Card, Divider, Section, spacing, Text } from '../../../ui';
import { SchoolPosition } from '../../ask/conversation';
import { useLocalizedTopics } from '../../ask/topics';
import { findSchoolRemark, listSchoolTopicIds, selectTopicIngredients } from './school-findings';

interface SchoolNotesProps {
  ingredients: IngredientAssessment[];
}

/** The four schools' positions, from the library topics that the rules of `ingredients` name. */
export function SchoolNotesSection({ ingredients }: SchoolNotesProps): ReactNode {
  const { t } = useTranslation('scan/halal');
  const topics = useLocalizedTopics(listSchoolTopicIds(ingredients));
  return (
    <Section title={t('schools.title')}>
      {topics.status !== 'ready' && <ContentPlaceholder state={topics} />}
      {topics.value?.map((topic) => (
        <TopicCard
          key={topic.id}
          topic={topic}
          ingredients={selectTopicIngredients(ingredients, topic.id)}
        />
      ))}
    </Section>
  );
}

function TopicCard({
  topic,
  ingredients,
}: SchoolNotesProps & { topic: LocalizedTopic }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const language = useLanguage();
  const schools = useOrderedSchools();
  const group = { ...createAnswerTopic(topic), language: topic.language };

  return (
    <Card isPadded={false}>
      <View style={{ padding: spacing.lg }}>
        <Text variant="heading" language={topic.language}>
          {topic.text.title}
        </Text>
      </View>
      {schools.map((school) => {
        const remark = findSchoolRemark(ingredients, school, language);
        return (
          <Fragment key={school}>
            <Divider />
            <SchoolPosition school={school} group={group} isEnglishShown={false} />
            {remark !== undefined && (
              <View style={{ padding: spacing.lg, paddingTop: 0 }}>
                <Text variant="caption" color="textMuted">
                  {t('schools.remark', { remark })}
                </Text>
              </View>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}
