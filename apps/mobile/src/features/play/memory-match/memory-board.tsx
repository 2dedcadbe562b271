import type { ReactNode } from 'react';
import { Column, Row, spacing } from '../../../ui';
import { useBoardArea } from '../common';
import type { CardSet } from './card-sets';
import { MemoryCard } from './memory-card';
import { getCardStatus, GRID_SIZE, type MemoryState } from './memory-reducer';

const MAX_CARD_HEIGHT_RATIO = 1.45;

function computeCardLength(boardLength: number): number {
  return Math.floor((boardLength - (GRID_SIZE - 1) * spacing.sm) / GRID_SIZE);
}

interface MemoryBoardProps {
  state: MemoryState;
  cardSet: CardSet;
  onFlip: (cardIndex: number) => void;
}

export function MemoryBoard({ state, cardSet, onFlip }: MemoryBoardProps): ReactNode {
  const { width, height, onLayout } = useBoardArea();
  const cardWidth = computeCardLength(width);
  const cardHeight = Math.min(computeCardLength(height), cardWidth * MAX_CARD_HEIGHT_RATIO);
  const cards = state.cards.map((pair, cardIndex) => (
    <MemoryCard
      key={cardIndex}
      cardIndex={cardIndex}
      pair={pair}
      isFirstOfPair={state.cards.indexOf(pair) === cardIndex}
      status={getCardStatus(state, cardIndex)}
      cardSet={cardSet}
      width={cardWidth}
      height={cardHeight}
      onFlip={onFlip}
    />
  ));

  return (
    <Column fills gap="sm" align="center" justify="center" onLayout={onLayout}>
      {Array.from({ length: GRID_SIZE }, (_, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {cards.slice(rowIndex * GRID_SIZE, (rowIndex + 1) * GRID_SIZE)}
        </Row>
      ))}
    </Column>
  );
}
