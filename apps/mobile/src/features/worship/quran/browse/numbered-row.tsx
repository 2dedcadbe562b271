import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ArabicLabel, Column, Icon, StarBadge, Text, Touchable } from '../../../../ui';

/** In a narrower window, at the default font size, a second name makes the first one wrap. */
const MIN_WIDTH_FOR_ARABIC_TITLE = 300;

export interface NumberedRowProps extends ComponentProps<typeof Touchable> {
  number: number;
  title: string;
  subtitle: string;
  arabicTitle?: string;
  isCompleted?: boolean;
}

/** A surah, juz or page in a list. */
export function NumberedRow({
  number,
  title,
  subtitle,
  arabicTitle = title,
  isCompleted = false,
  ...touchableProps
}: NumberedRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const showsArabicTitle = arabicTitle !== title && width / fontScale >= MIN_WIDTH_FOR_ARABIC_TITLE;
  const titleColor = isCompleted ? 'success' : 'text';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      {...touchableProps}
      style={styles.row(isCompleted)}
    >
      <StarBadge size={40} tone={isCompleted ? 'success' : 'neutral'}>
        {isCompleted ? (
          <Icon icon={CircleCheck} size={28} color="success" />
        ) : (
          <Text variant="micro" maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        )}
      </StarBadge>
      <Column gap="none" fills>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        <Text variant="micro" weight="regular" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {showsArabicTitle && (
        <ArabicLabel scale={0.95} color={titleColor} maxFontSizeMultiplier={1.2}>
          {arabicTitle}
        </ArabicLabel>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isCompleted: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    gap: theme.spacing.md,
    marginBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: isCompleted ? theme.colors.successSoft : theme.colors.surface,
  }),
}));
