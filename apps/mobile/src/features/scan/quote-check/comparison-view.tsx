import type { Comparison, MarkedText } from '@companion/contracts/quote-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Text } from '../../../ui';

const SIDES = [
  { side: 'quotation', markColor: 'danger' },
  { side: 'source', markColor: 'primary' },
] as const;

function joinDifferentWords(runs: MarkedText): string {
  return runs.flatMap(({ text, isDifferent }) => (isDifferent ? text : [])).join(', ');
}

/** The quotation beside its source, with the differing words underlined. */
export function ComparisonView({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  const { language } = comparison;
  return (
    <Row align="stretch" gap="sm">
      {SIDES.map(({ side, markColor }) => {
        const words = joinDifferentWords(comparison[side]);
        return (
          <View key={side} style={styles.column}>
            <Text variant="micro" color="textMuted">
              {t(`comparison.${side}`)}
            </Text>
            <Text
              language={language}
              accessibilityHint={words === '' ? undefined : t('comparison.differences', { words })}
              selectable
            >
              {comparison[side].map(({ text, isDifferent }, index) =>
                isDifferent ? (
                  <Text
                    key={index}
                    language={language}
                    color={markColor}
                    style={{ textDecorationLine: 'underline' }}
                  >
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: {
    flex: 1,
    gap: theme.spacing.xs,
    padding: theme.spacing.sm,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.background,
  },
}));
