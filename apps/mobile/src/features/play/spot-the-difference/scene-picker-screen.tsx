import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Screen, Text } from '../../../ui';
import { LevelTile, TileGrid } from '../common';
import { SceneArtwork } from './scene-artwork';
import { SCENE_SIZE } from './scene-schema';
import { SCENES } from './scenes';

export function ScenePickerScreen(): ReactNode {
  const { t } = useTranslation('play/spot-the-difference');
  const language = useLanguage();
  return (
    <Screen title={t('title')}>
      <Text color="textMuted">{t('instructions')}</Text>
      <TileGrid>
        {SCENES.map((scene) => (
          <LevelTile
            key={scene.level}
            game="spot"
            level={scene.level}
            title={scene.title[language]}
            route={`/spot-the-difference/${scene.level}`}
            artwork={<SceneArtwork scene={scene} />}
            artworkSize={SCENE_SIZE}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
