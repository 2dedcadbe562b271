import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, type ColorName, type IconGlyph } from '../../../ui';
import { useIsCompact } from './use-is-compact';

export type OptionStatus = 'idle' | 'selected' | 'removed' | 'correct' | 'wrong';

interface OptionAppearance {
  icon: IconGlyph;
  foreground: ColorName;
  background: ColorName;
  border: ColorName;
}

const APPEARANCES: Record<OptionStatus, OptionAppearance> = {
  idle: { icon: Circle, foreground: 'textMuted', background: 'surface', border: 'border' },
  selected: {
    icon: CircleDot,
    foreground: 'primary',
    background: 'primarySoft',
    border: 'primary',
  },
  removed: {
    icon: CircleMinus,
    foreground: 'textMuted',
    background: 'background',
    border: 'border',
  },
  correct: {
    icon: CircleCheck,
    foreground: 'success',
    background: 'successSoft',
    border: 'success',
  },
  wrong: { icon: CircleX, foreground: 'danger', background: 'dangerSoft', border: 'danger' },
};

interface OptionButtonProps {
  label: string;
  status: OptionStatus;
  isDisabled: boolean;
  onPress: () => void;
}

export function OptionButton({ label, status, isDisabled, onPress }: OptionButtonProps): ReactNode {
  const isCompact = useIsCompact();
  const { icon, foreground } = APPEARANCES[status];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={status === 'selected'}
      disabled={isDisabled || status === 'removed'}
      onPress={onPress}
      style={styles.option(status, isCompact)}
    >
      <Icon icon={icon} size={isCompact ? 16 : 22} color={foreground} />
      <Text variant="label" scale={isCompact ? 0.875 : 1.06}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (status: OptionStatus, isCompact: boolean) => ({
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    gap: isCompact ? 6 : theme.spacing.md,
    paddingHorizontal: isCompact ? theme.spacing.sm : theme.spacing.lg,
    borderRadius: theme.radius.md,
    borderWidth: 1.5,
    borderColor: theme.colors[APPEARANCES[status].border],
    backgroundColor: theme.colors[APPEARANCES[status].background],
    opacity: status === 'removed' ? 0.3 : 1,
  }),
}));
