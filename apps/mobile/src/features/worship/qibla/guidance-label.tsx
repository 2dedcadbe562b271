import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Icon, Row, Text, useAnnouncement } from '../../../ui';

export const INSTRUCTION_ICONS = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
  aligned: CircleCheck,
  waiting: Compass,
};

/** Shows and announces `instruction`, and confirms alignment with a haptic. */
export function GuidanceLabel({
  instruction,
}: {
  instruction: keyof typeof INSTRUCTION_ICONS;
}): ReactNode {
  const { t } = useTranslation('worship/qibla');
  const { haptics } = useDependencies();
  const label = t(`guidance.${instruction}`);
  const isAligned = instruction === 'aligned';

  useAnnouncement(label);
  useEffect(() => {
    if (isAligned) haptics.playEffect('success');
  }, [haptics, isAligned]);

  return (
    <Row gap="sm" justify="center">
      <Icon
        icon={INSTRUCTION_ICONS[instruction]}
        size={26}
        color={isAligned ? 'success' : 'primary'}
      />
      <Text variant="title" scale={0.9} color={isAligned ? 'success' : 'text'} isCentered>
        {label}
      </Text>
    </Row>
  );
}
