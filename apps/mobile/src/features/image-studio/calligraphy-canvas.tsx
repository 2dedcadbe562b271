import { getSurah } from '@companion/scripture/surahs';
import { formatArabicDigits } from '@companion/text/local-digits';
import { useRef, type ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { useDependencies } from '../../ports/dependencies';
import { createStarPath, spacing, Text } from '../../ui';
import { ILLUSTRATION_COLORS } from '../../ui/artwork';
import type { TypesettingJob } from './use-typesetting';

/** The canvas side at which the font scales below apply. */
const REFERENCE_SIZE = 360;
const MAX_SIZE = 512;
const CITATION_SCALE = 0.62;
/** Above and below each line at a scale of 1. It sets the lines 2.25 em apart, so that seven fit. */
const LINE_OVERLAP = 9;

/** A square with concave corners, `inset` from each edge of a canvas of 100 units. */
function createPanelPath(inset: number): string {
  const radius = 6;
  const side = 100 - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${inset + radius} ${inset} h${side} ${arc} ${radius} ${radius} v${side} ${arc} ${-radius} ${radius} h${-side} ${arc} ${-radius} ${-radius} v${-side} ${arc} ${radius} ${-radius}Z`;
}

const FRAME_PATHS = {
  star: { outer: createStarPath(50, 50, 41), inner: createStarPath(50, 50, 38.8) },
  panel: { outer: createPanelPath(7), inner: createPanelPath(8.5) },
};

/** Sets the verse over the generated background and captures the result once that has loaded. */
export function CalligraphyCanvas({ job }: { job: TypesettingJob }): ReactNode {
  const { viewCapture } = useDependencies();
  const viewRef = useRef<View>(null);
  const size = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_SIZE);
  const { frame, lines, scale: verseScale, surahNumber, verseNumber } = job.text;

  function captureCanvas(): void {
    // The background is drawn in the frame after its load event.
    requestAnimationFrame(() => {
      viewCapture.captureView(viewRef).then(job.resolve, job.reject);
    });
  }

  function renderLines(textLines: string[], scale: number, color: string): ReactNode {
    const textScale = (scale * size) / REFERENCE_SIZE;
    return textLines.map((line, index) => (
      <Text
        key={index}
        language="ar"
        isCentered
        allowFontScaling={false}
        scale={textScale}
        style={{
          color,
          width: size,
          flexShrink: 0,
          marginTop: -LINE_OVERLAP * textScale,
          marginBottom: -LINE_OVERLAP * textScale,
        }}
      >
        {line}
      </Text>
    ));
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.canvas(size)}>
      <Image
        testID="calligraphy-background"
        source={{ uri: job.backgroundUri }}
        fadeDuration={0}
        onLoad={captureCanvas}
        onError={() => job.reject(new Error('The background image failed to load'))}
        style={{ position: 'absolute', width: size, height: size }}
      />
      <View style={styles.frame}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Rect width={100} height={100} fill={ILLUSTRATION_COLORS.night} fillOpacity={0.15} />
          <Path
            d={FRAME_PATHS[frame].outer}
            fill={ILLUSTRATION_COLORS.night}
            fillOpacity={0.94}
            stroke={ILLUSTRATION_COLORS.gold}
            strokeWidth={0.8}
          />
          <Path
            d={FRAME_PATHS[frame].inner}
            fill="none"
            stroke={ILLUSTRATION_COLORS.gold}
            strokeWidth={0.25}
          />
        </Svg>
      </View>
      {renderLines(lines, verseScale, ILLUSTRATION_COLORS.ivory)}
      {renderLines(
        [`${getSurah(surahNumber).arabicName} ${formatArabicDigits(verseNumber)}`],
        CITATION_SCALE,
        ILLUSTRATION_COLORS.gold,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: (size: number) => ({
    width: size,
    height: size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  }),
  frame: { position: 'absolute' },
});
