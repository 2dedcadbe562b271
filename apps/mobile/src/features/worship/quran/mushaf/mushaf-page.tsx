import type { GlyphOutlines, MushafLine, MushafScript } from '@companion/scripture/mushaf-format';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { ContentPlaceholder, mapContent, useContents } from '../../../../services/content';
import type { VerseDisplayProps } from '../reader/view-props';
import { drawPage } from './draw-page';
import { getOutlinesPath, locatePage } from './mushaf-paths';
import { getLineTop, PAGE_WIDTH, type PageGeometry } from './page-geometry';
import { PageLine } from './page-line';
import { TouchTargets } from './touch-targets';

interface MushafPageProps extends VerseDisplayProps {
  script: MushafScript;
  pageNumber: number;
  geometry: PageGeometry;
}

export const MushafPage = memo(function MushafPage({
  script,
  pageNumber,
  geometry,
  ...display
}: MushafPageProps): ReactNode {
  const { path, index } = locatePage(script, pageNumber);
  const files = useContents<[MushafLine[][], GlyphOutlines]>([path, getOutlinesPath(script)]);
  const state = useMemo(
    () => mapContent(files, ([pages, outlines]) => drawPage(pages[index] ?? [], outlines)),
    [files, index],
  );
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;

  const lines = state.value;
  const { scale, height, lineHeight } = geometry;
  return (
    <View style={{ alignSelf: 'center', direction: 'ltr' }}>
      <View aria-hidden>
        <Svg
          width={PAGE_WIDTH * scale}
          height={height * scale}
          viewBox={`0 0 ${PAGE_WIDTH} ${height}`}
        >
          {lines.map((line, lineIndex) => {
            const centerY = getLineTop(geometry, lineIndex, lines.length) + lineHeight / 2;
            return (
              <G key={lineIndex} transform={`translate(0 ${centerY})`}>
                <PageLine {...display} line={line} />
              </G>
            );
          })}
        </Svg>
      </View>
      <TouchTargets {...display} lines={lines} geometry={geometry} />
    </View>
  );
});
