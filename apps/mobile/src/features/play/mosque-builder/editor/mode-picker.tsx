import Eraser from 'lucide-react-native/icons/eraser';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, TOUCH_TARGET_SIZE } from '../../../../ui';
import { PARTS, type Cell, type Part } from '../mosque-grid';
import type { EditorMode } from './editor-reducer';
import { PartPreview } from './part-preview';
import type { PickerProps } from './picker-props';

const MODES: EditorMode[] = [...PARTS, 'paint', 'erase'];
const ICON_SIZE = 30;

/** In colours that show on both a selected and an unselected option, in every theme. */
const PART_ICONS: Record<Part, Cell> = {
  wall: { part: 'wall', variant: 'brick', color: 'orange' },
  arch: { part: 'arch', variant: 'horseshoe', color: 'orange' },
  dome: { part: 'dome', variant: 'onion', color: 'orange' },
  minaret: { part: 'minaret', variant: 'square', color: 'orange' },
};

export function ModePicker({ selection, dispatch, isCompact }: PickerProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  return (
    <View role="radiogroup" style={styles.group}>
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={t(`modes.${mode}`)}
          aria-checked={mode === selection.mode}
          onPress={() => dispatch({ type: 'selectMode', mode })}
          style={styles.option(mode === selection.mode)}
        >
          {mode === 'paint' || mode === 'erase' ? (
            <Icon icon={mode === 'paint' ? Paintbrush : Eraser} size={ICON_SIZE} color="primary" />
          ) : (
            <PartPreview {...PART_ICONS[mode]} size={ICON_SIZE} />
          )}
          {!isCompact && (
            <Text
              variant="micro"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              adjustsFontSizeToFit
            >
              {t(`modes.${mode}`)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    flexDirection: 'row',
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surfaceMuted,
  },
  option: (isSelected: boolean) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.md,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.primary : 'transparent',
    backgroundColor: isSelected ? theme.colors.surface : 'transparent',
  }),
}));
