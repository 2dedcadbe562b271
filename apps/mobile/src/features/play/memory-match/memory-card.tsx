import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable, useAnnouncement } from '../../../ui';
import { CheckMark, Motif } from '../common';
import { CardBackOrnament } from './card-artwork';
import type { CardPair } from './card-pair';
import type { CardSet } from './card-sets';
import { FlipView } from './flip-view';
import type { CardStatus } from './memory-reducer';
import { TextFace } from './text-face';
import { usePairName } from './use-pair-name';

function CardDrawing({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-58 -58 116 116">
      {children}
    </Svg>
  );
}

interface MemoryCardProps {
  cardIndex: number;
  pair: CardPair;
  /** The first card of a text pair shows the Arabic. */
  isFirstOfPair: boolean;
  status: CardStatus;
  cardSet: CardSet;
  width: number;
  height: number;
  onFlip: (cardIndex: number) => void;
}

export const MemoryCard = memo(function MemoryCard({
  cardIndex,
  pair,
  isFirstOfPair,
  status,
  cardSet,
  width,
  height,
  onFlip,
}: MemoryCardProps): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const getPairName = usePairName();
  const label = t(`card.${status}`, {
    number: cardIndex + 1,
    name: getPairName(pair),
  });
  const isFaceUp = status !== 'hidden';
  useAnnouncement(isFaceUp ? label : undefined);

  return (
    <Touchable aria-label={label} onPress={() => onFlip(cardIndex)} style={{ width, height }}>
      <FlipView
        isFaceUp={isFaceUp}
        back={
          <View style={styles.surface(cardSet.backColor)}>
            <CardDrawing>
              <CardBackOrnament />
            </CardDrawing>
          </View>
        }
        face={
          <View style={styles.surface(cardSet.faceColor)}>
            {typeof pair === 'string' ? (
              <CardDrawing>
                <Motif name={pair} x={0} y={0} />
              </CardDrawing>
            ) : (
              <TextFace pair={pair} isArabic={isFirstOfPair} />
            )}
          </View>
        }
      />
      {status === 'matched' && <CheckMark />}
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  surface: (backgroundColor: string) => ({
    flex: 1,
    justifyContent: 'center',
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor,
  }),
}));
