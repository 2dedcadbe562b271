import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui';
import { MoreSheet } from './more-sheet';
import { ShortcutTile } from './shortcut-tile';
import { LanternArtwork, QiblaArtwork, QuranArtwork, TilesArtwork } from './tile-artwork';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  return (
    <>
      <Row align="flex-start">
        <ShortcutTile
          title={t('shortcuts.qibla')}
          artwork={<QiblaArtwork />}
          background="primarySoft"
          onPress={() => router.push('/qibla')}
        />
        <ShortcutTile
          title={t('shortcuts.quran')}
          artwork={<QuranArtwork />}
          background="accentSoft"
          onPress={() => router.push('/quran')}
        />
        <ShortcutTile
          title={t('shortcuts.adhkar')}
          artwork={<LanternArtwork />}
          background="primarySoft"
          onPress={() => router.push('/adhkar')}
        />
        <ShortcutTile
          title={t('more')}
          artwork={<TilesArtwork />}
          background="accentSoft"
          onPress={() => setIsMoreOpen(true)}
        />
      </Row>
      {isMoreOpen && <MoreSheet onClose={() => setIsMoreOpen(false)} />}
    </>
  );
}
