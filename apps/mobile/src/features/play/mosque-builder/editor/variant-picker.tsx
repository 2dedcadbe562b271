import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, TOUCH_TARGET_SIZE } from '../../../../ui';
import { SKY_COLORS } from '../artwork/palette';
import { PART_VARIANTS } from '../mosque-grid';
import { getSelectedColor } from './editor-reducer';
import { PartPreview } from './part-preview';
import type { PickerProps } from './picker-props';

const REGULAR_HEIGHT = 64;

/** The brush and the eraser have no variants; their instruction keeps the row's height. */
export function VariantPicker({ selection, dispatch, isCompact }: PickerProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const { mode, variants } = selection;
  const height = isCompact ? TOUCH_TARGET_SIZE : REGULAR_HEIGHT;

  if (mode === 'paint' || mode === 'erase') {
    return (
      <View style={styles.row(height)}>
        <Text variant="caption" color="textMuted" isCentered>
          {t(`hints.${mode}`)}
        </Text>
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.row(height)}>
      {PART_VARIANTS[mode].map((variant) => (
        <Touchable
          key={variant}
          role="radio"
          aria-label={t(`variants.${variant}`)}
          aria-checked={variant === variants[mode]}
          onPress={() => dispatch({ type: 'selectVariant', part: mode, variant })}
          style={styles.option(height, variant === variants[mode])}
        >
          <PartPreview
            part={mode}
            variant={variant}
            color={getSelectedColor(selection)}
            size={height - 8}
          />
          {variant === variants[mode] && (
            <View style={styles.checkMark}>
              <Icon icon={Check} size={12} color="onPrimary" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (minHeight: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight,
    gap: theme.spacing.sm,
  }),
  option: (height: number, isSelected: boolean) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    height,
    borderRadius: theme.radius.md,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.primary : SKY_COLORS[1],
    backgroundColor: SKY_COLORS[isSelected ? 0 : 1],
    overflow: 'hidden',
  }),
  checkMark: {
    position: 'absolute',
    top: 0,
    end: 0,
    padding: 1,
    borderBottomStartRadius: theme.radius.sm,
    backgroundColor: theme.colors.primary,
  },
}));
