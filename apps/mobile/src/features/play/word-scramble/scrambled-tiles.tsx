import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Column, Rosette, Row, spacing, Touchable } from '../../../ui';
import { PopIn, useBoardArea } from '../common';
import { LetterTile } from './letter-tile';
import { getPuzzleStatus, type WordPuzzle } from './word-puzzle';

const MAX_COLUMN_COUNT = 5;
const MAX_TILE_WIDTH = 64;
const STAGGER_MS = 45;

interface ScrambledTilesProps {
  puzzle: WordPuzzle;
  onPlace: (tileIndex: number) => void;
}

export function ScrambledTiles({ puzzle, onPlace }: ScrambledTilesProps): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const { width, onLayout } = useBoardArea();
  const { word, tiles, placedIndexes } = puzzle;
  const isSolved = getPuzzleStatus(puzzle) === 'solved';
  const tileWidth = Math.min(MAX_TILE_WIDTH, width / MAX_COLUMN_COUNT - spacing.sm);
  const rowCount = Math.ceil(tiles.length / MAX_COLUMN_COUNT);
  const gridWidth = Math.ceil(tiles.length / rowCount) * (tileWidth + spacing.sm);
  return (
    <Column align="center" justify="center" onLayout={onLayout}>
      <Row
        key={word.id}
        gap="sm"
        justify="center"
        wraps
        style={{ width: gridWidth, opacity: isSolved ? 0 : 1 }}
      >
        {tiles.map((letter, tileIndex) => {
          const isPlaced = placedIndexes.includes(tileIndex);
          return (
            <Animated.View key={tileIndex} entering={ZoomIn.delay(tileIndex * STAGGER_MS)}>
              <Touchable
                aria-label={t('tile', { letter })}
                disabled={isPlaced}
                onPress={() => onPlace(tileIndex)}
              >
                <LetterTile
                  letter={letter}
                  status={isPlaced ? 'empty' : 'available'}
                  width={tileWidth}
                />
              </Touchable>
            </Animated.View>
          );
        })}
      </Row>
      {isSolved && (
        <Column style={{ position: 'absolute' }}>
          <PopIn>
            <Rosette icon={Check} size={2 * tileWidth} />
          </PopIn>
        </Column>
      )}
    </Column>
  );
}
