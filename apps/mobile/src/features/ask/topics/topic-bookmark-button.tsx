import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmark } from '../../../services/bookmarks';
import { IconButton } from '../../../ui';

export function TopicBookmarkButton({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation('ask/topics');
  const { bookmark, toggleBookmark } = useBookmark('topic', topicId);
  return (
    <IconButton
      icon={Bookmark}
      isFilled={Boolean(bookmark)}
      label={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
      onPress={toggleBookmark}
    />
  );
}
