import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { Text } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import type { TextPair } from './card-pair';

/** A card has a fixed size and colour, so its text follows neither the font scale nor the theme. */
const CARD_TEXT_PROPS = {
  isCentered: true,
  allowFontScaling: false,
  adjustsFontSizeToFit: true,
  style: { color: ILLUSTRATION_COLORS.night, paddingHorizontal: 3 },
};

export function TextFace({ pair, isArabic }: { pair: TextPair; isArabic: boolean }): ReactNode {
  const language = useLanguage();
  const { arabic, label, reading } = pair;
  if (!isArabic) {
    return (
      <Text
        {...CARD_TEXT_PROPS}
        variant={reading ? 'micro' : 'heading'}
        scale={0.92}
        numberOfLines={4}
      >
        {label[language]}
      </Text>
    );
  }
  return (
    <>
      <Text
        {...CARD_TEXT_PROPS}
        language="ar"
        variant={reading ? 'heading' : 'title'}
        numberOfLines={1}
      >
        {arabic}
      </Text>
      {reading && (
        <Text {...CARD_TEXT_PROPS} variant="micro" weight="regular" scale={0.9} numberOfLines={1}>
          {reading[language]}
        </Text>
      )}
    </>
  );
}
