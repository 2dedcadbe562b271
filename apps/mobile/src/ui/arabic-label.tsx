import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';
import { getFontStyle } from './theme/typography';

/** The part of the line box, in em, that only a verse's stacked signs use. */
const LINE_TRIM = { top: 0.75, bottom: 0.3 };

type ArabicLabelProps = Omit<ComponentProps<typeof Text>, 'language' | 'style'>;

/** An Arabic name, word or letter. Negative margins centre it vertically without clipping it. */
export function ArabicLabel({
  variant = 'body',
  scale,
  ...textProps
}: ArabicLabelProps): ReactNode {
  const font = { language: 'ar', variant, scale } as const;
  const { fontSize } = getFontStyle(font);
  return (
    <Text
      {...textProps}
      {...font}
      style={{ marginTop: -LINE_TRIM.top * fontSize, marginBottom: -LINE_TRIM.bottom * fontSize }}
    />
  );
}
