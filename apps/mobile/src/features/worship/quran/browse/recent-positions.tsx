import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, TOUCH_TARGET_SIZE, Touchable } from '../../../../ui';
import { startReading } from '../open-reader';
import { usePositionLabels } from '../use-position-labels';
import { useReadingPositions } from '../use-reading-positions';

const MAX_POSITION_COUNT = 4;

/** The positions before the newest, which has its own card. */
export function RecentPositions(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getVerseLabel } = usePositionLabels();
  const verseIds = useReadingPositions().verseIds?.slice(1, 1 + MAX_POSITION_COUNT) ?? [];
  if (verseIds.length === 0) return null;
  return (
    <Row gap="sm" wraps style={{ rowGap: 0 }}>
      {verseIds.map((verseId) => (
        <Touchable
          key={verseId}
          accessibilityHint={t('continueReading')}
          onPress={() => startReading(verseId)}
          style={{ minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' }}
        >
          <Badge tone="primary" icon={Clock} label={getVerseLabel(verseId)} />
        </Touchable>
      ))}
    </Row>
  );
}
