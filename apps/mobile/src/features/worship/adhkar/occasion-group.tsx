import type { LocalizedOccasion } from '@companion/knowledge-base/supplications/localized-supplication';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';
import { OCCASION_ICONS } from './occasion-icons';

export function OccasionGroup({ occasions }: { occasions: LocalizedOccasion[] }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  return (
    <ListGroup>
      {occasions.map(({ id, title, entries }) => (
        <ListRow
          key={id}
          icon={OCCASION_ICONS[id]}
          title={title}
          subtitle={t('supplicationCount', { count: entries.length })}
          onPress={() => router.push(`/adhkar/${id}`)}
        />
      ))}
    </ListGroup>
  );
}
