import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Icon, Row, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../ui';
import type { Affirmation } from './affirmation-schema';
import { EMOTION_ICONS } from './emotion-icons';
import { FavouriteButton } from './favourite-button';
import { useAttribution } from './use-attribution';

interface AffirmationCardProps {
  title: string;
  affirmation: Affirmation;
}

/** A compact affirmation that opens its source and sharing actions. */
export function AffirmationCard({ title, affirmation }: AffirmationCardProps): ReactNode {
  const language = useLanguage();
  const attribution = useAttribution(affirmation);
  const { id, emotion, text } = affirmation;
  return (
    <Card isPadded={false}>
      <Touchable onPress={() => router.push(`/affirmations?id=${id}`)} style={styles.content}>
        <Row gap="sm" style={{ paddingEnd: TOUCH_TARGET_SIZE }}>
          <Icon icon={EMOTION_ICONS[emotion]} size={16} color="accent" />
          <Text variant="micro" color="accent">
            {title}
          </Text>
        </Row>
        <Text variant="lead">{text[language]}</Text>
        <Text variant="caption" color="textMuted">
          {attribution}
        </Text>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton affirmationId={id} variant="plain" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.sm, padding: theme.spacing.lg },
  favourite: { position: 'absolute', top: 0, alignSelf: 'flex-end' },
}));
