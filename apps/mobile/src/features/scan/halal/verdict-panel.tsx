import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import {
  Card,
  Column,
  Row,
  StarBadge,
  StarPattern,
  Text,
  TONE_COLORS,
  type Tone,
} from '../../../ui';
import { useVerdictLabel, VERDICT_APPEARANCES } from '../history';
import { LabelText } from './label-text';
import { OwnSchoolPositions } from './own-school-positions';
import type { SavedResult } from './saved-result-gate';
import { listSchoolTopicIds } from './school-findings';

/** `children` is an action, drawn beside the product's name and the date. */
export function VerdictPanel({
  scan,
  result: { verdict, ingredients },
  children,
}: SavedResult & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const getVerdictLabel = useVerdictLabel();
  const language = useLanguage();
  const school = useSettingValue(schoolSetting);
  const hasSchoolPosition = verdict === 'doubtful' && listSchoolTopicIds(ingredients).length > 0;
  const { tone, icon } = VERDICT_APPEARANCES[verdict];
  const { foreground } = TONE_COLORS[tone];
  const verdictName = getVerdictLabel(verdict);
  const productName = scan.title ?? scan.barcode;

  return (
    <Card isPadded={false}>
      <View style={styles.badge(tone)}>
        <StarPattern />
        <Row gap="lg">
          <StarBadge icon={icon} tone={tone} size={76} isSolid />
          <Column gap="xs" fills>
            <Text role="heading" variant="title" color={foreground}>
              {verdictName}
            </Text>
            <Text variant="caption">{t(`verdicts.${verdict}`)}</Text>
          </Column>
        </Row>
        {hasSchoolPosition && school !== 'all' && (
          <OwnSchoolPositions school={school} ingredients={ingredients} />
        )}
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
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
}));
