import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDependencies } from '../../../../ports/dependencies';
import { Card, Row, Section, StarBadge, Text } from '../../../../ui';
import { MosquePicture } from '../artwork/mosque-picture';
import { EMPTY_GRID } from '../mosque-grid';
import { TEMPLATES } from '../templates';

const STARTING_POINTS = [{ id: 'blank', grid: EMPTY_GRID }, ...TEMPLATES] as const;

export function TemplateSection(): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const { cryptography } = useDependencies();
  const router = useRouter();
  return (
    <Section title={t('workshop.start')}>
      <Row align="stretch" wraps>
        {STARTING_POINTS.map(({ id, grid }) => (
          <Card
            key={id}
            aria-label={t(`templates.${id}`)}
            isPadded={false}
            onPress={() => router.push(`/mosques/${cryptography.createUuid()}?templateId=${id}`)}
            style={styles.card}
          >
            <View>
              <MosquePicture grid={grid} />
              {grid === EMPTY_GRID && (
                <View style={styles.overlay}>
                  <StarBadge icon={Plus} size={56} />
                </View>
              )}
            </View>
            <View style={styles.caption}>
              <Text variant="label" isCentered>
                {t(`templates.${id}`)}
              </Text>
            </View>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexBasis: '40%', flexGrow: 1 },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  caption: { padding: theme.spacing.sm },
}));
