import type { LocalizedOccasion } from '@companion/knowledge-base/supplications/localized-supplication';
import { getSupplicationSearch } from '@companion/knowledge-base/supplications/search-supplications';
import { isDailySetId } from '@companion/knowledge-base/supplications/supplication-schema';
import { router } from 'expo-router';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { ContentPlaceholder } from '../../../services/content';
import {
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SearchField,
  Section,
  Text,
} from '../../../ui';
import { DailySetTile } from './daily-set-tile';
import { EntryGroup } from './entry-group';
import { OccasionGroup } from './occasion-group';
import { useOccasions } from './use-occasions';

const MAX_RESULT_COUNT = 25;

function Overview({ occasions }: { occasions: LocalizedOccasion[] }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  return (
    <>
      <Row align="stretch" wraps>
        {occasions.map(
          ({ id, title, entries }) =>
            isDailySetId(id) && (
              <DailySetTile key={id} setId={id} title={title} entryCount={entries.length} />
            ),
        )}
      </Row>
      <ListGroup>
        <ListRow
          icon={CircleDotDashed}
          tone="accent"
          title={t('tasbih.title')}
          onPress={() => router.push('/tasbih')}
        />
        <ListRow
          icon={Heart}
          tone="accent"
          title={t('favourites.title')}
          onPress={() => router.push('/adhkar/favourites')}
        />
      </ListGroup>
      <Section title={t('occasions')}>
        <OccasionGroup occasions={occasions.filter(({ id }) => !isDailySetId(id))} />
      </Section>
      <Text variant="caption" color="textMuted">
        {t('provenance')}
      </Text>
    </>
  );
}

function AdhkarContent({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const language = useLanguage();
  const occasions = useOccasions();
  if (occasions.status !== 'ready') return <ContentPlaceholder state={occasions} />;
  if (query === '') return <Overview occasions={occasions.value} />;

  const entries = getSupplicationSearch(occasions.value, language).searchEntries(query);
  if (entries.length > 0) return <EntryGroup entries={entries.slice(0, MAX_RESULT_COUNT)} />;
  return (
    <EmptyState icon={SearchX} title={t('noResults.title')} message={t('noResults.message')} />
  );
}

export function AdhkarScreen(): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen title={t('title')}>
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      <AdhkarContent query={query} />
    </Screen>
  );
}
