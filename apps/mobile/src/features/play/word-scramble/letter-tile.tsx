import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, type ColorName } from '../../../ui';

export type TileStatus = 'empty' | 'available' | 'placed' | 'locked' | 'solved' | 'wrong';

const TILE_COLORS: Record<TileStatus, { text: ColorName; fill: ColorName; border: ColorName }> = {
  empty: { text: 'textMuted', fill: 'surfaceMuted', border: 'border' },
  available: { text: 'text', fill: 'warningSoft', border: 'ornament' },
  placed: { text: 'text', fill: 'surface', border: 'primary' },
  locked: { text: 'onPrimary', fill: 'primary', border: 'primary' },
  solved: { text: 'success', fill: 'successSoft', border: 'success' },
  wrong: { text: 'danger', fill: 'dangerSoft', border: 'danger' },
};

const MIN_TILE_HEIGHT = 52;
/** The tile width at which a letter has the unscaled size of the `title` variant. */
const UNSCALED_TILE_WIDTH = 58;
const MIN_LETTER_SCALE = 0.7;

interface LetterTileProps {
  letter?: string;
  status: TileStatus;
  width: number;
}

export function LetterTile({ letter, status, width }: LetterTileProps): ReactNode {
  return (
    <View style={styles.tile(status, width)}>
      {status !== 'empty' && (
        <Text
          variant="title"
          scale={Math.max(MIN_LETTER_SCALE, width / UNSCALED_TILE_WIDTH)}
          color={TILE_COLORS[status].text}
          allowFontScaling={false}
          isCentered
          style={styles.letter}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (status: TileStatus, width: number) => ({
    width,
    height: Math.max(MIN_TILE_HEIGHT, width + theme.spacing.xs),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderBottomWidth: status === 'empty' ? 1 : 4,
    borderColor: theme.colors[TILE_COLORS[status].border],
    backgroundColor: theme.colors[TILE_COLORS[status].fill],
  }),
  letter: { flexShrink: 0 },
}));
