import type { Subject } from '@companion/knowledge-base/topic-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Card, Row, Section, StarBadge, Text } from '../../../ui';
import { SUBJECT_ICONS } from './subject-icons';

const FEATURED_SUBJECTS: Subject[] = [
  'purification',
  'prayer',
  'fasting',
  'food',
  'marriage',
  'belief',
];

/** The most asked subjects, and the way to the others. */
export function SubjectsSection(): ReactNode {
  const { t } = useTranslation('ask/topics');
  return (
    <Section
      title={t('title')}
      action={
        <Button variant="plain" label={t('allSubjects')} onPress={() => router.push('/topics')} />
      }
    >
      <Row gap="sm" align="stretch" wraps>
        {FEATURED_SUBJECTS.map((subject) => (
          <Card
            key={subject}
            aria-label={t(`subjects.${subject}`)}
            onPress={() => router.push(`/topics/subjects/${subject}`)}
            style={styles.tile}
          >
            <StarBadge icon={SUBJECT_ICONS[subject]} />
            <Text variant="caption" weight="medium" isCentered>
              {t(`subjects.${subject}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
  },
}));
