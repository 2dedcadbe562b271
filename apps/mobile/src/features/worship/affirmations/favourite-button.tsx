import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { IconButton } from '../../../ui';
import { useFavourites } from './use-favourites';

interface FavouriteButtonProps {
  affirmationId: string;
  variant: 'plain' | 'secondary';
}

export function FavouriteButton({ affirmationId, variant }: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  const { haptics } = useDependencies();
  const { favouriteIds = [], setFavourite } = useFavourites();
  const isFavourite = favouriteIds.includes(affirmationId);

  function toggleFavourite(): void {
    haptics.playEffect('selection');
    setFavourite(affirmationId, !isFavourite);
  }

  return (
    <IconButton
      variant={variant}
      icon={Heart}
      isFilled={isFavourite}
      color={isFavourite ? 'accent' : 'primary'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={toggleFavourite}
    />
  );
}
