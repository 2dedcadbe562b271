import { computeQibla, roundBearing } from '@companion/prayer/qibla-bearing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { useUserLocation } from '../../services/location';
import { GemBalance } from '../../services/wallet';
import { Column, Row, TabScreen } from '../../ui';
import { DailyAffirmationCard } from '../worship/affirmations';
import { PrayerSummaryCard } from '../worship/prayer-times';
import { ContinueReadingCard, formatProgress, useSurahProgress } from '../worship/quran';
import { ShortcutTile } from './shortcut-tile';
import { ImageStudioArtwork, LanternArtwork, QiblaArtwork, QuranArtwork } from './tile-artwork';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { location } = useUserLocation({ mayPrompt: false });
  const { completedNumbers } = useSurahProgress();
  const qibla = location && computeQibla(location);

  return (
    <TabScreen title={t('greeting')} headerAction={<GemBalance />}>
      <Column>
        <PrayerSummaryCard location={location} />
        <DailyAffirmationCard />
        <ContinueReadingCard />
        <Row align="stretch">
          <ShortcutTile
            title={t('qibla.title')}
            subtitle={
              qibla?.status === 'available'
                ? t('qibla.bearing', { degrees: roundBearing(qibla.bearing) })
                : t('qibla.subtitle')
            }
            route="/qibla"
            artwork={<QiblaArtwork />}
            background="primarySoft"
          />
          <ShortcutTile
            title={t('quran.title')}
            subtitle={t('quran.subtitle', {
              percentage: formatProgress(completedNumbers.size, language),
            })}
            route="/quran"
            artwork={<QuranArtwork />}
            background="accentSoft"
          />
        </Row>
        <Row align="stretch">
          <ShortcutTile
            title={t('affirmations.title')}
            subtitle={t('affirmations.subtitle')}
            route="/affirmations"
            artwork={<LanternArtwork />}
            background="accentSoft"
          />
          <ShortcutTile
            title={t('imageStudio.title')}
            subtitle={t('imageStudio.subtitle')}
            route="/image-studio"
            artwork={<ImageStudioArtwork />}
            background="primarySoft"
          />
        </Row>
      </Column>
    </TabScreen>
  );
}
