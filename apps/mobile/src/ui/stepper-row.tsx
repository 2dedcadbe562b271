import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './stack';
import { spacing } from './theme/tokens';
import { useChangeAnnouncement } from './use-announcement';

interface StepperRowProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
  /** Names and shows the value. */
  children: ReactNode;
}

/** A list row with a minus and a plus button. */
export function StepperRow({
  value,
  min,
  max,
  step = 1,
  decreaseLabel,
  increaseLabel,
  onChange,
  children,
}: StepperRowProps): ReactNode {
  useChangeAnnouncement(String(value));
  return (
    <Row gap="sm" style={{ padding: spacing.sm, paddingStart: spacing.lg }}>
      <Column gap="none" align="flex-start" fills>
        {children}
      </Column>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <IconButton
        variant="secondary"
        icon={Plus}
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}
