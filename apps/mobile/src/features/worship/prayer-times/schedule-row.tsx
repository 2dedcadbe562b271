import type { TimeName } from '@companion/prayer/prayer-names';
import type { ScheduleEntry } from '@companion/prayer/prayer-schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Badge, Column, Icon, Row, Text } from '../../../ui';
import { formatTime } from './format-time';
import { TIME_ICONS } from './time-names';

interface ScheduleRowProps {
  name: TimeName;
  entry: ScheduleEntry;
  note: string | undefined;
  timeZone: string | undefined;
  isCurrent: boolean;
}

export function ScheduleRow({
  name,
  entry,
  note,
  timeZone,
  isCurrent,
}: ScheduleRowProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const title = t(`names.${name}`);
  const time = entry.time ? formatTime(entry.time, language, timeZone) : t('unavailable');
  const label = [title, time, entry.estimationRule && t('estimated'), note]
    .filter(Boolean)
    .join(', ');
  const color = isCurrent ? 'primary' : 'text';
  const weight = isCurrent ? 'bold' : 'medium';
  return (
    <View accessible aria-label={label} style={styles.row(isCurrent)}>
      <Icon icon={TIME_ICONS[name]} color={isCurrent ? 'primary' : 'textMuted'} />
      <Column gap="none" align="flex-start" fills>
        <Row gap="sm" wraps>
          <Text weight={weight} color={color}>
            {title}
          </Text>
          {entry.estimationRule && <Badge tone="warning" label={t('estimated')} />}
        </Row>
        {note !== undefined && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Column>
      <Text weight={weight} color={entry.time ? color : 'textMuted'}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isCurrent: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    backgroundColor: isCurrent ? theme.colors.primarySoft : theme.colors.surface,
  }),
}));
