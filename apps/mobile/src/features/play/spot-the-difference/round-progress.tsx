import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { Icon, Row, Text, useAnnouncement } from '../../../ui';
import { PopIn } from '../common';
import { DIFFERENCE_COUNT } from './scene-schema';

interface RoundProgressProps {
  foundCount: number;
  missCount: number;
  elapsedSeconds: number;
}

/** One line of icons and digits, which leaves a small screen's height to the pictures. */
export function RoundProgress({
  foundCount,
  missCount,
  elapsedSeconds,
}: RoundProgressProps): ReactNode {
  const { t } = useTranslation('play/spot-the-difference');
  const foundLabel = t('progress', { found: foundCount, total: DIFFERENCE_COUNT });
  const missLabel = t('missCount', { misses: missCount });
  useAnnouncement(foundLabel);
  useAnnouncement(missCount > 0 ? missLabel : undefined);

  return (
    <Row gap="xs">
      <Row accessible aria-label={missLabel} gap="xs" fills>
        <PopIn key={missCount}>
          <Icon icon={X} size={18} color={missCount > 0 ? 'danger' : 'textMuted'} />
        </PopIn>
        <Text variant="label" language="en" maxFontSizeMultiplier={1.3}>
          {missCount}
        </Text>
      </Row>
      <Row accessible aria-label={foundLabel} gap="none">
        {Array.from({ length: DIFFERENCE_COUNT }, (_, index) =>
          index < foundCount ? (
            <PopIn key={index}>
              <Icon icon={CircleCheck} size={27} color="success" />
            </PopIn>
          ) : (
            <Icon key={index} icon={Circle} size={27} color="textMuted" />
          ),
        )}
      </Row>
      <Row gap="xs" justify="flex-end" fills>
        <Icon icon={Timer} size={18} color="textMuted" />
        <Text variant="label" language="en" maxFontSizeMultiplier={1.3}>
          {formatDuration(elapsedSeconds)}
        </Text>
      </Row>
    </Row>
  );
}
