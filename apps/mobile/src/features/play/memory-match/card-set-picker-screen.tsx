import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Screen, Text } from '../../../ui';
import { LetterOutline, LevelTile, Motif, TileGrid } from '../common';
import { CardFan } from './card-artwork';
import { CARD_SETS, type CardSet } from './card-sets';

function CardSetArtwork({ cardSet }: { cardSet: CardSet }): ReactNode {
  const { deck, faceColor, backColor } = cardSet;
  const motifs = typeof deck === 'string' ? (['starTile', 'bookStand'] as const) : deck;
  const [leftFace, rightFace] =
    deck === 'letters'
      ? (['jim', 'ba'] as const).map((name) => (
          <LetterOutline key={name} name={name} color={backColor} />
        ))
      : motifs.map((name) => <Motif key={name} name={name} x={0} y={0} />);
  return (
    <CardFan
      leftFace={leftFace}
      rightFace={rightFace}
      faceColor={faceColor}
      backColor={backColor}
    />
  );
}

export function CardSetPickerScreen(): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const language = useLanguage();
  return (
    <Screen title={t('title')}>
      <Text color="textMuted">{t('instructions')}</Text>
      <TileGrid>
        {CARD_SETS.map((cardSet) => (
          <LevelTile
            key={cardSet.level}
            game="memory"
            level={cardSet.level}
            title={cardSet.title[language]}
            route={`/memory-match/${cardSet.level}`}
            artwork={<CardSetArtwork cardSet={cardSet} />}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
