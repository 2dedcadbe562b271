import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Row, spacing, Touchable } from '../../../ui';
import { useBoardArea } from '../common';
import { LetterTile, type TileStatus } from './letter-tile';
import { getPuzzleStatus, listPlacedLetters, type WordPuzzle } from './word-puzzle';

const MAX_SLOT_WIDTH = 56;
const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

function getSlotStatus(puzzle: WordPuzzle, slotIndex: number): TileStatus {
  const status = getPuzzleStatus(puzzle);
  if (status === 'solved') return 'solved';
  if (slotIndex < puzzle.lockedCount) return 'locked';
  if (status === 'wrong') return 'wrong';
  return slotIndex < puzzle.placedIndexes.length ? 'placed' : 'empty';
}

interface AnswerSlotsProps {
  puzzle: WordPuzzle;
  onRemove: (slotIndex: number) => void;
}

/** The row inherits the interface direction, so Urdu fills from the right. */
export function AnswerSlots({ puzzle, onRemove }: AnswerSlotsProps): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const { width, onLayout } = useBoardArea();
  const status = getPuzzleStatus(puzzle);
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));

  useEffect(() => {
    if (status === 'solved')
      scale.set(withSequence(withTiming(1.08, { duration: 120 }), withSpring(1)));
    if (status === 'wrong')
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 }))));
  }, [offset, scale, status]);

  const slotWidth = Math.min(
    MAX_SLOT_WIDTH,
    (width + spacing.xs) / puzzle.tiles.length - spacing.xs,
  );
  const placedLetters = listPlacedLetters(puzzle);
  return (
    <Animated.View style={animatedStyle}>
      <Row gap="xs" justify="center" onLayout={onLayout}>
        {puzzle.tiles.map((_, slotIndex) => {
          const letter = placedLetters[slotIndex];
          const position = slotIndex + 1;
          const slotStatus = getSlotStatus(puzzle, slotIndex);
          return (
            <Touchable
              key={slotIndex}
              aria-label={
                letter ? t('filledSlot', { position, letter }) : t('emptySlot', { position })
              }
              disabled={slotStatus !== 'placed' && slotStatus !== 'wrong'}
              onPress={() => onRemove(slotIndex)}
            >
              <LetterTile letter={letter} status={slotStatus} width={slotWidth} />
            </Touchable>
          );
        })}
      </Row>
    </Animated.View>
  );
}
