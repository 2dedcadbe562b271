import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Screen, Text } from '../../../ui';
import { LevelTile, TileGrid } from '../common';
import { CardFan } from './card-artwork';
import { CARD_SETS } from './card-sets';

export function CardSetPickerScreen(): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const language = useLanguage();
  return (
    <Screen title={t('title')}>
      <Text color="textMuted">{t('instructions')}</Text>
      <TileGrid>
        {CARD_SETS.map(({ level, title, ...appearance }) => (
          <LevelTile
            key={level}
            game="memory"
            level={level}
            title={title[language]}
            route={`/memory-match/${level}`}
            artwork={<CardFan {...appearance} />}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
