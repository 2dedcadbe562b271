import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { formatDate } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/language-context';
import {
  Card,
  Column,
  createStarPath,
  Icon,
  Row,
  StarPattern,
  Text,
  TONE_COLORS,
  type Tone,
} from '../../ui';
import { LabelText } from './label-text';
import { VERDICT_APPEARANCES } from './verdict-appearances';
import type { SavedResult } from './saved-result-gate';

const STAR_SIZE = 76;
const STAR_PATH = createStarPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2 - 2);

/** `children` is an action, drawn beside the product's name and the date. */
export function VerdictPanel({
  scan,
  result: { verdict },
  children,
}: SavedResult & { children: ReactNode }): ReactNode {
  const { t } = useTranslation('halal');
  const language = useLanguage();
  const { theme } = useUnistyles();
  const { tone, icon } = VERDICT_APPEARANCES[verdict];
  const { foreground, background } = TONE_COLORS[tone];
  const starColor = theme.colors[foreground];
  const verdictName = t(`scans:verdicts.${verdict}`);
  const productName = scan.title ?? scan.barcode;

  return (
    <Card isPadded={false}>
      <View style={styles.badge(tone)}>
        <StarPattern />
        <Row gap="lg">
          <View aria-hidden style={styles.star}>
            <Svg width={STAR_SIZE} height={STAR_SIZE} style={{ position: 'absolute' }}>
              <Path
                d={STAR_PATH}
                fill={starColor}
                stroke={starColor}
                strokeWidth={4}
                strokeLinejoin="round"
              />
            </Svg>
            <Icon icon={icon} size={34} color={background} />
          </View>
          <Column gap="xs" fills>
            <Text role="heading" variant="title" color={foreground}>
              {verdictName}
            </Text>
            <Text variant="caption">{t(`verdicts.${verdict}`)}</Text>
          </Column>
        </Row>
      </View>
      <View style={styles.details}>
        <Column gap="none" align="flex-start" fills>
          {productName !== undefined && <LabelText variant="label" text={productName} />}
          <Text variant="caption" color="textMuted">
            {t('result.checkedOn', { date: formatDate(scan.createdAt, language) })}
          </Text>
        </Column>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  star: { width: STAR_SIZE, height: STAR_SIZE, alignItems: 'center', justifyContent: 'center' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
}));
