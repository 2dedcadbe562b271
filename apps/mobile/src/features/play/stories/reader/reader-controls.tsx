import type { Story } from '@companion/stories/story-schema';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text, useAnnouncement } from '../../../../ui';
import { NarrationButton } from '../narration/narration-button';
import { NarrationNotice } from '../narration/narration-notice';
import type { NarrationControls } from '../narration/use-narration';

interface ReaderControlsProps {
  story: Story;
  pageIndex: number;
  /** Undefined when the language has no voice. */
  narration: NarrationControls | undefined;
  onOpenPage: (pageIndex: number) => void;
}

export function ReaderControls({
  story,
  pageIndex,
  narration,
  onOpenPage,
}: ReaderControlsProps): ReactNode {
  const { t } = useTranslation('play/stories');
  const isClosingPage = pageIndex === story.pageCount;
  const positionLabel = isClosingPage
    ? t('closing.title')
    : t('pagePosition', { page: pageIndex + 1, total: story.pageCount });
  useAnnouncement(positionLabel);

  return (
    <>
      {narration?.state.status === 'error' && (
        <NarrationNotice code={narration.state.code} retryTime={narration.state.retryTime} />
      )}
      <Row justify="space-between">
        <Text variant="micro" color="textMuted">
          {positionLabel}
        </Text>
        {narration && !isClosingPage && (
          <Text variant="micro" color="textMuted">
            {t('narration.disclosure')}
          </Text>
        )}
      </Row>
      <Row gap="sm" justify="space-between" align="stretch">
        <IconButton
          variant="secondary"
          icon={ChevronLeft}
          isDirectional
          label={t('previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => onOpenPage(pageIndex - 1)}
        />
        {narration && !isClosingPage && <NarrationButton narration={narration} />}
        <IconButton
          variant="secondary"
          icon={ChevronRight}
          isDirectional
          label={t('nextPage')}
          isDisabled={isClosingPage}
          onPress={() => onOpenPage(pageIndex + 1)}
        />
      </Row>
    </>
  );
}
