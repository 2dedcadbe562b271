import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../../../ui';
import type { ViewSelection } from './use-reader-view';

interface ReaderToolbarProps extends ViewSelection {
  onGoToVerse: (() => void) | undefined;
  onOpenDisplay: () => void;
  onOpenListen: () => void;
}

export function ReaderToolbar({
  view,
  availableViews,
  selectView,
  onGoToVerse,
  onOpenDisplay,
  onOpenListen,
}: ReaderToolbarProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const arabicView = availableViews.includes('mushaf') ? 'mushaf' : 'arabic';
  const otherView = view === 'translation' ? arabicView : 'translation';
  return (
    <Row gap="none">
      <IconButton icon={Headphones} label={t('reader.listen')} onPress={onOpenListen} />
      <IconButton
        icon={otherView === 'translation' ? Languages : BookOpenText}
        label={t(`views.${otherView}`)}
        onPress={() => selectView(otherView)}
      />
      {onGoToVerse && (
        <IconButton icon={ListOrdered} label={t('reader.goToVerse')} onPress={onGoToVerse} />
      )}
      <IconButton icon={ALargeSmall} label={t('display.title')} onPress={onOpenDisplay} />
    </Row>
  );
}
