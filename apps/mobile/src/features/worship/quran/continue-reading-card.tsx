import { getSurah } from '@companion/scripture/surahs';
import { getVerseId } from '@companion/scripture/verse-ids';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../services/preferences';
import { Card, Column, Icon, Row, StarBadge, Text } from '../../../ui';
import { startReading } from './open-reader';
import { readingPositionSetting } from './reader-settings';
import { useSurahLabels } from './use-surah-labels';

export function ContinueReadingCard(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getName, getDetails } = useSurahLabels();
  const position = useSettingValue(readingPositionSetting);
  const surah = getSurah(position?.surahNumber ?? 1);
  const title = t(position ? 'continueReading' : 'startReading');
  const details = position
    ? t('versePosition', { verse: position.verseNumber, total: surah.verseCount })
    : getDetails(surah);
  return (
    <Card
      aria-label={`${title}, ${getName(surah)}, ${details}`}
      onPress={() => startReading(position ? getVerseId(position) : 1)}
    >
      <Row>
        <StarBadge icon={BookOpen} size={48} />
        <Column gap="none" fills>
          <Text variant="micro" color="primary">
            {title}
          </Text>
          <Row gap="sm" align="baseline" wraps style={{ rowGap: 0 }}>
            <Text variant="heading">{getName(surah)}</Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
      </Row>
    </Card>
  );
}
