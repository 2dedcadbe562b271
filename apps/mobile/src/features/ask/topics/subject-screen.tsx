import { SUBJECTS } from '@companion/knowledge-base/topic-schema';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../services/content';
import { Screen } from '../../../ui';
import { TopicList } from './topic-list';
import { useCatalog } from './use-catalog';

export function SubjectScreen(): ReactNode {
  const { t } = useTranslation('ask/topics');
  const parameters = useLocalSearchParams<{ subject: string }>();
  const catalog = useCatalog();
  const subject = SUBJECTS.find((name) => name === parameters.subject);
  if (!subject) return <Redirect href="/topics" />;
  return (
    <Screen title={t(`subjects.${subject}`)} layout="bare">
      {catalog.status === 'ready' ? (
        <TopicList
          topics={catalog.value.filter((topic) => topic.subject === subject)}
          hasIcons={false}
        />
      ) : (
        <ContentPlaceholder state={catalog} />
      )}
    </Screen>
  );
}
