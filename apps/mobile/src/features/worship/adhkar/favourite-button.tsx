import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmark } from '../../../services/bookmarks';
import { IconButton } from '../../../ui';

export function FavouriteButton({ id, title }: { id: string; title: string }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { bookmark, toggleBookmark } = useBookmark('supplication', id);
  return (
    <IconButton
      icon={Heart}
      isFilled={Boolean(bookmark)}
      label={t(bookmark ? 'favourites.remove' : 'favourites.add', { title })}
      onPress={toggleBookmark}
    />
  );
}
