import { getPageNumber, getPageStart, isSajdaVerse } from '@companion/scripture/quran-structure';
import { listVerseIds } from '@companion/scripture/verse-ids';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { Badge, IconButton, Row, LiveText } from '../../../../ui';
import { limitHighlight, type ReaderViewProps } from '../reader/view-props';
import { useMushafScript, usePagination } from '../use-editions';
import { usePositionLabels } from '../use-position-labels';
import { MushafPage } from './mushaf-page';
import { MushafPager } from './mushaf-pager';
import { computePageGeometry, type PageGeometry } from './page-geometry';

/** For a page that is sliding out of view. */
function ignorePress(): void {}

export function MushafView({ verseId, onVerseIdChange, ...display }: ReaderViewProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getPageLabel } = usePositionLabels();
  const script = useMushafScript();
  const pagination = usePagination();
  const [geometry, setGeometry] = useState<PageGeometry>();
  const pageCount = pagination.pageStarts.length;
  const pageIndex = getPageNumber(pagination, verseId) - 1;

  function getVerseBounds(index: number): [firstVerseId: number, endVerseId: number] {
    return [getPageStart(pagination, index + 1), getPageStart(pagination, index + 2)];
  }

  function openPage(index: number): void {
    onVerseIdChange(getPageStart(pagination, index + 1));
  }

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty area.
    if (layout.width > 0 && layout.height > 0)
      setGeometry(computePageGeometry(layout.width, layout.height));
  }

  return (
    <>
      <View testID="mushaf-area" onLayout={measureArea} style={{ flex: 1 }}>
        {geometry && (
          <MushafPager
            key={script}
            pageIndex={pageIndex}
            pageCount={pageCount}
            onOpenPage={openPage}
            renderPage={(index) => (
              <MushafPage
                {...limitHighlight(display, ...getVerseBounds(index))}
                onVersePress={index === pageIndex ? display.onVersePress : ignorePress}
                script={script}
                pageNumber={index + 1}
                geometry={geometry}
              />
            )}
          />
        )}
      </View>
      <Row gap="sm" style={{ direction: 'ltr' }}>
        <IconButton
          icon={ChevronLeft}
          label={t('reader.nextPage')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => openPage(pageIndex + 1)}
        />
        <Row gap="sm" justify="center" fills>
          <LiveText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {getPageLabel(verseId)}
          </LiveText>
          {listVerseIds(...getVerseBounds(pageIndex)).some(isSajdaVerse) && (
            <Badge tone="accent" label={t('reader.sajda')} />
          )}
        </Row>
        <IconButton
          icon={ChevronRight}
          label={t('reader.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => openPage(pageIndex - 1)}
        />
      </Row>
    </>
  );
}
