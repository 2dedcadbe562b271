import { router, useLocalSearchParams } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, EmptyState, IconButton, Row, Screen } from '../../../ui';
import { findAffirmation } from './affirmation-content';
import { AffirmationDetail } from './affirmation-detail';
import { EMOTIONS, type Emotion } from './affirmation-schema';
import { EMOTION_ICONS } from './emotion-icons';
import { useAffirmationCycle } from './use-affirmation-cycle';

/** Three chips fit a row on most phones, and two on a small one. */
const MIN_CHIP_WIDTH = 112;

export function AffirmationsScreen(): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [affirmation, setAffirmation] = useState(() => findAffirmation(id));
  const takeNextAffirmation = useAffirmationCycle();

  function showNextAffirmation(emotion: Emotion): void {
    setAffirmation(takeNextAffirmation(emotion, affirmation));
  }

  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton
          icon={BookHeart}
          label={t('favourites.title')}
          onPress={() => router.push('/affirmations/favourites')}
        />
      }
      footer={
        affirmation && (
          <Button
            icon={RefreshCw}
            label={t('another')}
            onPress={() => showNextAffirmation(affirmation.emotion)}
          />
        )
      }
    >
      <Row role="radiogroup" gap="sm" align="stretch" wraps>
        {EMOTIONS.map((emotion) => (
          <View key={emotion} style={{ flexGrow: 1, minWidth: MIN_CHIP_WIDTH }}>
            <Chip
              icon={EMOTION_ICONS[emotion]}
              label={t(`emotions.${emotion}`)}
              isSelected={emotion === affirmation?.emotion}
              onPress={() => showNextAffirmation(emotion)}
            />
          </View>
        ))}
      </Row>
      {affirmation ? (
        <AffirmationDetail affirmation={affirmation} />
      ) : (
        <EmptyState icon={Heart} title={t('intro.title')} message={t('intro.message')} />
      )}
    </Screen>
  );
}
