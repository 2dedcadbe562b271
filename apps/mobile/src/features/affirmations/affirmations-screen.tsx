import { router, useLocalSearchParams } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Chip, IconButton, Row, Screen } from '../../ui';
import { findAffirmation } from './affirmation-content';
import { AffirmationDetail } from './affirmation-detail';
import { EMOTIONS } from './affirmation-schema';
import { EMOTION_ICONS } from './emotion-icons';
import { useAffirmationCycle } from './use-affirmation-cycle';

export function AffirmationsScreen(): ReactNode {
  const { t } = useTranslation('affirmations');
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [affirmation, setAffirmation] = useState(() => findAffirmation(id));
  const takeNextAffirmation = useAffirmationCycle();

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
    >
      <Row role="radiogroup" gap="sm" align="stretch" wraps>
        {EMOTIONS.map((emotion) => (
          <View key={emotion} style={{ flexGrow: 1, minWidth: '31%' }}>
            <Chip
              icon={EMOTION_ICONS[emotion]}
              label={t(`emotions.${emotion}`)}
              isSelected={emotion === affirmation?.emotion}
              onPress={() => setAffirmation(takeNextAffirmation(emotion, affirmation))}
            />
          </View>
        ))}
      </Row>
      {affirmation ? (
        <AffirmationDetail
          affirmation={affirmation}
          onShowAnother={() =>
            setAffirmation(takeNextAffirmation(affirmation.emotion, affirmation))
          }
        />
      ) : (
        <EmptyState icon={Heart} title={t('intro.title')} message={t('intro.message')} />
      )}
    </Screen>
  );
}
