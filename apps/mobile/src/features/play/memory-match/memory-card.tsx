import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable, useAnnouncement } from '../../../ui';
import { CheckMark, Motif, type MotifName, useGameLabels } from '../common';
import { CardBackOrnament } from './card-artwork';
import type { CardSet } from './card-sets';
import { FlipView } from './flip-view';
import type { CardStatus } from './memory-reducer';

function CardSurface({ color, children }: { color: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.surface(color)}>
      <Svg width="100%" height="100%" viewBox="-58 -58 116 116">
        {children}
      </Svg>
    </View>
  );
}

interface MemoryCardProps {
  cardIndex: number;
  motif: MotifName;
  status: CardStatus;
  cardSet: CardSet;
  width: number;
  height: number;
  onFlip: (cardIndex: number) => void;
}

export const MemoryCard = memo(function MemoryCard({
  cardIndex,
  motif,
  status,
  cardSet,
  width,
  height,
  onFlip,
}: MemoryCardProps): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const gameLabels = useGameLabels();
  const label = t(`card.${status}`, {
    number: cardIndex + 1,
    name: gameLabels.getMotifName(motif),
  });
  const isFaceUp = status !== 'hidden';
  useAnnouncement(isFaceUp ? label : undefined);

  return (
    <Touchable aria-label={label} onPress={() => onFlip(cardIndex)} style={{ width, height }}>
      <FlipView
        isFaceUp={isFaceUp}
        back={
          <CardSurface color={cardSet.backColor}>
            <CardBackOrnament />
          </CardSurface>
        }
        face={
          <CardSurface color={cardSet.faceColor}>
            <Motif name={motif} x={0} y={0} />
          </CardSurface>
        }
      />
      {status === 'matched' && <CheckMark />}
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  surface: (backgroundColor: string) => ({
    flex: 1,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor,
  }),
}));
