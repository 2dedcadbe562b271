import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Touchable, TOUCH_TARGET_SIZE } from '../../../../ui';
import { PALETTE } from '../artwork/palette';
import { PAINT_COLORS } from '../mosque-grid';
import { getSelectedColor } from './editor-reducer';
import type { PickerProps } from './picker-props';

/** Two rows of swatches, or one row that scrolls when `isCompact`. */
export function ColorPicker({ selection, dispatch, isCompact }: PickerProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const selectedColor = selection.mode === 'erase' ? undefined : getSelectedColor(selection);
  const swatches = (
    <Row role="radiogroup" gap="none" wraps={!isCompact}>
      {PAINT_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`colors.${color}`)}
          aria-checked={color === selectedColor}
          onPress={() => dispatch({ type: 'selectColor', color })}
          style={styles.option(isCompact)}
        >
          <View style={styles.ring(color === selectedColor)}>
            <View style={styles.swatch(PALETTE[color].body)} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
  if (!isCompact) return swatches;
  return (
    // A horizontal scroll view ignores the root direction when it computes its offsets.
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ direction: 'ltr' }}>
      {swatches}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (isCompact: boolean) => ({
    alignItems: 'center',
    width: isCompact ? TOUCH_TARGET_SIZE : '16.66%',
  }),
  ring: (isSelected: boolean) => ({
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 2,
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: isSelected ? theme.colors.primary : 'transparent',
  }),
  swatch: (backgroundColor: string) => ({
    flex: 1,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: '#00000026',
    backgroundColor,
  }),
}));
