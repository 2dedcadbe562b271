import { formatVerseKey, formatVerseRef } from '@companion/scripture/verse-ids';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../../ports/dependencies';
import { useBookmark } from '../../../../services/bookmarks';
import { useIsChildMode } from '../../../../services/parent-gate';
import { Card, Row, useCopyText } from '../../../../ui';
import { ActionButton } from './action-button';
import { useShareableVerse } from './use-shareable-verse';

interface VerseActionsProps {
  verseId: number;
  onPlay: () => void;
  onEditNote: () => void;
  onShare: () => void;
  onClose: () => void;
}

export function VerseActions({
  verseId,
  onPlay,
  onEditNote,
  onShare,
  onClose,
}: VerseActionsProps): ReactNode {
  const { t } = useTranslation(['worship/quran', 'common']);
  const { cryptography } = useDependencies();
  const { bookmark, toggleBookmark } = useBookmark('verse', formatVerseRef(verseId));
  const verse = useShareableVerse(verseId).value;
  const isChildMode = useIsChildMode();
  const copyText = useCopyText();

  function copyVerse(plainText: string): void {
    onClose();
    copyText(plainText);
  }

  function askAboutVerse(): void {
    onClose();
    router.push({
      pathname: '/conversation/[conversationId]',
      params: {
        conversationId: cryptography.createUuid(),
        draft: t('verse.question', { verse: formatVerseKey(verseId) }),
      },
    });
  }

  return (
    <Card isPadded={false}>
      <Row gap="none" align="stretch" wraps>
        <ActionButton icon={Play} label={t('verse.play')} onPress={onPlay} />
        <ActionButton
          icon={Bookmark}
          label={t('verse.bookmark')}
          isChecked={Boolean(bookmark)}
          onPress={toggleBookmark}
        />
        <ActionButton
          icon={NotebookPen}
          label={t('verse.note')}
          onPress={bookmark === undefined ? undefined : onEditNote}
        />
        <ActionButton
          icon={Copy}
          label={t('common:copy')}
          onPress={verse && (() => copyVerse(verse.plainText))}
        />
        {!isChildMode && (
          <>
            <ActionButton icon={Share2} label={t('common:share')} onPress={onShare} />
            <ActionButton
              icon={MessageCircle}
              label={t('common:tabs.ask')}
              onPress={askAboutVerse}
            />
          </>
        )}
      </Row>
    </Card>
  );
}
