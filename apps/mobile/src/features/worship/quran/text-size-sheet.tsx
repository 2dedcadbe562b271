import { getArabicVerses } from '@companion/scripture/quran-text';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useSetting } from '../../../services/preferences';
import { IconButton, Row, Sheet, Text } from '../../../ui';
import { TEXT_SIZE_PERCENT, textSizeSetting } from './reader-settings';
import { ARABIC_SCALE } from './verse-row';

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const [sizePercent, setSizePercent] = useSetting(textSizeSetting);
  const { min, max, step } = TEXT_SIZE_PERCENT;
  const textScale = sizePercent / 100;
  return (
    <Sheet title={t('reader.textSize')} onClose={onClose}>
      <Text language="ar" scale={ARABIC_SCALE * textScale} isCentered>
        {getArabicVerses(1)[0]}
      </Text>
      <Row justify="space-between">
        <IconButton
          variant="secondary"
          icon={Minus}
          label={t('reader.smaller')}
          isDisabled={sizePercent <= min}
          onPress={() => setSizePercent(sizePercent - step)}
        />
        <Text variant="heading">{textScale.toLocaleString(language, { style: 'percent' })}</Text>
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('reader.larger')}
          isDisabled={sizePercent >= max}
          onPress={() => setSizePercent(sizePercent + step)}
        />
      </Row>
    </Sheet>
  );
}
