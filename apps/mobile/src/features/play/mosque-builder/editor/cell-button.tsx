import { memo, type Dispatch, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '../../../../ui';
import { getCellPosition, type PaintColor, type Variant } from '../mosque-grid';
import type { EditorAction } from './editor-reducer';

interface CellButtonProps {
  cellIndex: number;
  cellSize: number;
  /** `variant` and `color` describe the object drawn over the cell, if there is one. */
  variant?: Variant;
  color?: PaintColor;
  dispatch: Dispatch<EditorAction>;
}

export const CellButton = memo(function CellButton({
  cellIndex,
  cellSize,
  variant,
  color,
  dispatch,
}: CellButtonProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const { column, row } = getCellPosition(cellIndex);
  const content =
    variant && color
      ? t('editor.cellContent', { part: t(`variants.${variant}`), color: t(`colors.${color}`) })
      : t('editor.emptyCell');
  return (
    <Touchable
      aria-label={t('editor.cell', { row: row + 1, column: column + 1, content })}
      onPress={() => dispatch({ type: 'startStroke', cellIndex })}
      style={styles.cell(column, row, cellSize)}
    />
  );
});

const styles = StyleSheet.create({
  cell: (column: number, row: number, cellSize: number) => ({
    position: 'absolute',
    left: column * cellSize,
    top: row * cellSize,
    width: cellSize,
    height: cellSize,
    borderWidth: 0.5,
    borderColor: '#FFFFFF73',
    backgroundColor: '#FFFFFF1F',
  }),
});
