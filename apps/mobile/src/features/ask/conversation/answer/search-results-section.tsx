import type { Answer } from '@companion/contracts/chat';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { detectScriptLanguage } from '../../../../i18n/languages';
import { Button, ListGroup, ListRow, Section, Text } from '../../../../ui';
import { SourceCards } from './source-cards';

/** Starts closed when the model has read the results and cited none of them. */
export function SearchResultsSection({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const [isOpened, setIsOpened] = useState(false);
  const { topics = [], quran = [], hadith = [] } = answer.searchResults ?? {};
  if (topics.length + quran.length + hadith.length === 0) return null;

  if (!isOpened && !answer.isIncomplete) {
    return (
      <Button
        variant="secondary"
        icon={Search}
        label={t('answer.searchResults.show')}
        onPress={() => setIsOpened(true)}
      />
    );
  }
  return (
    <Section title={t('answer.searchResults.title')}>
      <Text variant="caption" color="textMuted">
        {t('answer.searchResults.caveat')}
      </Text>
      {topics.length > 0 && (
        <ListGroup>
          {topics.map(({ id, title }) => (
            <ListRow
              key={id}
              icon={Library}
              title={title}
              titleLanguage={detectScriptLanguage(title, answer.language)}
              onPress={() => router.push(`/topics/${id}`)}
            />
          ))}
        </ListGroup>
      )}
      <SourceCards quran={quran} hadith={hadith} />
    </Section>
  );
}
