import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, useAnnouncement } from '../../../../ui';
import { layoutPieces } from '../layout-pieces';
import type { MosqueGrid } from '../mosque-grid';
import type { EditorMode } from './editor-reducer';

function needsHint(mode: EditorMode, grid: MosqueGrid): boolean {
  if (mode === 'paint') return false;
  if (mode === 'erase') return layoutPieces(grid).some(({ variant }) => variant === 'support');
  return !grid.some((cell) => cell?.part === mode);
}

/**
 * Explains the selected part until the mosque has one, and how to erase a support. Touches pass
 * through to the grid.
 */
export function PartHint({ mode, grid }: { mode: EditorMode; grid: MosqueGrid }): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const isHidden = !needsHint(mode, grid);
  const hint = mode === 'erase' ? t('hints.support') : t(`hints.${mode}`);
  useAnnouncement(isHidden ? undefined : hint);

  if (isHidden) return null;
  return (
    <View style={styles.hint}>
      <Text variant="caption" isCentered>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: {
    position: 'absolute',
    top: theme.spacing.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    padding: theme.spacing.sm,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
}));
