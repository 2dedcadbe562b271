import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';

export function SavedItemList(): ReactNode {
  const { t } = useTranslation('settings/me');
  return (
    <ListGroup>
      <ListRow
        icon={Heart}
        title={t('saved.affirmations')}
        onPress={() => router.push('/affirmations/favourites')}
      />
      <ListRow
        icon={Images}
        title={t('saved.images')}
        onPress={() => router.push('/image-studio/gallery')}
      />
    </ListGroup>
  );
}
