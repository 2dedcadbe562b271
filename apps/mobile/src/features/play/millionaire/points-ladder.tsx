import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Badge, Card, Icon, Row, Text } from '../../../ui';
import { getLevelPoints, isSafeLevel, LEVEL_COUNT, LEVELS } from './ladder';

const DESCENDING_LEVELS = [...LEVELS].reverse();

export function PointsLadder({ currentLevel }: { currentLevel?: number }): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const language = useLanguage();
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('rules')}
      </Text>
      <Card isPadded={false}>
        {DESCENDING_LEVELS.map((level) => (
          <View key={level} accessible style={styles.row(level === currentLevel, level > 1)}>
            <Text variant="caption" color="textMuted" isCentered style={styles.level}>
              {level.toLocaleString(language)}
            </Text>
            <Row gap="sm" fills>
              {level === LEVEL_COUNT && <Icon icon={Trophy} size={18} color="accent" />}
              {isSafeLevel(level) && (
                <Badge label={t('safeLevel')} tone="success" icon={ShieldCheck} />
              )}
              {level === currentLevel && <Badge label={t('currentLevel')} tone="primary" />}
            </Row>
            <Text weight={isSafeLevel(level) || level === LEVEL_COUNT ? 'bold' : 'regular'}>
              {getLevelPoints(level).toLocaleString(language)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isCurrent: boolean, hasDivider: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 34,
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderBottomWidth: hasDivider ? 1 : 0,
    borderColor: theme.colors.border,
    backgroundColor: isCurrent ? theme.colors.primarySoft : theme.colors.surface,
  }),
  level: { minWidth: 24 },
}));
