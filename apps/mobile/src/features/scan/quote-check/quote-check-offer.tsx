import { router } from 'expo-router';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';

/** Opens Check a quote with `text` in its field. */
export function QuoteCheckOffer({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  return (
    <ListGroup>
      <ListRow
        icon={Quote}
        title={t('title')}
        subtitle={t('offer')}
        onPress={() => router.push({ pathname: '/quote-check', params: { text } })}
      />
    </ListGroup>
  );
}
