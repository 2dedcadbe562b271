import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Calculator from 'lucide-react-native/icons/calculator';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';
import { VerseBookmarksRow } from '../../worship/quran';

export function SavedItemList(): ReactNode {
  const { t } = useTranslation('settings/me');
  return (
    <ListGroup>
      <VerseBookmarksRow />
      <ListRow
        icon={HandHeart}
        title={t('saved.supplications')}
        onPress={() => router.push('/adhkar/favourites')}
      />
      <ListRow
        icon={Library}
        title={t('saved.topics')}
        onPress={() => router.push('/topics/bookmarks')}
      />
      <ListRow
        icon={Heart}
        title={t('saved.affirmations')}
        onPress={() => router.push('/affirmations/favourites')}
      />
      <ListRow
        icon={Calculator}
        title={t('saved.calculations')}
        onPress={() => router.push('/calculations')}
      />
      <ListRow
        icon={Images}
        title={t('saved.images')}
        onPress={() => router.push('/image-studio/gallery')}
      />
    </ListGroup>
  );
}
