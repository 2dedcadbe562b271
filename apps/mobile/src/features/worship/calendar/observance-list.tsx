import type { CalendarDate } from '@companion/prayer/calendar-date';
import { computeHijriDate } from '@companion/prayer/hijri-date';
import { listRecurringFasts, OCCASIONS } from '@companion/prayer/observances';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useSettingValue } from '../../../services/preferences';
import { Column, ListGroup, Row, spacing, StarBadge, Text } from '../../../ui';
import { formatCalendarDate, formatDateRange, hijriAdjustmentSetting } from '../prayer-times';
import { GRID_TEXT_PROPS } from './month-grid';

interface ObservanceRowProps {
  badge: ReactNode;
  title: string;
  dateLabel?: string;
  description: string;
}

function ObservanceRow({ badge, title, dateLabel, description }: ObservanceRowProps): ReactNode {
  return (
    <Row accessible style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
      {badge}
      <Column gap="none" fills>
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="label">{title}</Text>
          {dateLabel !== undefined && (
            <Text variant="caption" weight="medium" color="accent">
              {dateLabel}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
    </Row>
  );
}

/** The occasions and voluntary fasts of the Hijri month that `dates` covers. */
export function ObservanceList({ dates }: { dates: CalendarDate[] }): ReactNode {
  const { t } = useTranslation('worship/calendar');
  const language = useLanguage();
  const adjustmentDays = useSettingValue(hijriAdjustmentSetting);
  const month = dates[0] && computeHijriDate(dates[0], adjustmentDays)?.month;
  if (!month) return null;
  return (
    <ListGroup>
      {OCCASIONS.filter((occasion) => occasion.month === month).map(({ id, firstDay, lastDay }) => (
        <ObservanceRow
          key={id}
          badge={
            <StarBadge tone="accent" size={40}>
              <Text {...GRID_TEXT_PROPS} variant="label" color="accent">
                {firstDay}
              </Text>
            </StarBadge>
          }
          title={t(`occasions.${id}.title`)}
          dateLabel={formatDateRange(dates.slice(firstDay - 1, lastDay), (date) =>
            formatCalendarDate(date, language, 'dayAndMonth'),
          )}
          description={t(`occasions.${id}.description`)}
        />
      ))}
      {listRecurringFasts(month).map((id) => (
        <ObservanceRow
          key={id}
          badge={<StarBadge icon={Repeat} size={40} />}
          title={t(`fasts.${id}.title`)}
          description={t(`fasts.${id}.description`)}
        />
      ))}
    </ListGroup>
  );
}
