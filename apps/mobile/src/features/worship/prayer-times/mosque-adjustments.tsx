import { TIME_NAMES, type TimeName } from '@companion/prayer/prayer-names';
import { computeSchedule, getAngles } from '@companion/prayer/prayer-schedule';
import type { Twilight } from '@companion/prayer/sun-events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../services/preferences';
import { Button, ListGroup, Section, StepperRow, Text } from '../../../ui';
import { formatSignedNumber } from './format-signed-number';
import {
  adjustmentsSetting,
  ANGLE_RANGE,
  hasMosqueAdjustments,
  MAX_OFFSET_MINUTES,
} from './prayer-settings';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

function OffsetRow({ name, timeLabel }: { name: TimeName; timeLabel: string }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustments, setAdjustments] = useSetting(adjustmentsSetting);
  const { offsetMinutes } = adjustments;
  const minutes = offsetMinutes[name] ?? 0;
  const title = t(`names.${name}`);
  return (
    <StepperRow
      value={minutes}
      min={-MAX_OFFSET_MINUTES}
      max={MAX_OFFSET_MINUTES}
      decreaseLabel={t('mosque.earlier', { name: title })}
      increaseLabel={t('mosque.later', { name: title })}
      onChange={(value) =>
        setAdjustments({ ...adjustments, offsetMinutes: { ...offsetMinutes, [name]: value } })
      }
    >
      <Text variant="label">{title}</Text>
      <Text variant="caption" color={minutes === 0 ? 'textMuted' : 'accent'}>
        {minutes === 0
          ? timeLabel
          : t('mosque.offsetTime', { time: timeLabel, minutes: formatSignedNumber(minutes) })}
      </Text>
    </StepperRow>
  );
}

function AngleRow({ twilight, angle }: { twilight: Twilight; angle: number }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustments, setAdjustments] = useSetting(adjustmentsSetting);
  const { customAngles } = adjustments;
  const isCustom = customAngles[twilight] !== undefined;
  const name = t(`mosque.angles.${twilight}`);
  return (
    <StepperRow
      {...ANGLE_RANGE}
      value={angle}
      decreaseLabel={t('mosque.decrease', { name })}
      increaseLabel={t('mosque.increase', { name })}
      onChange={(value) =>
        setAdjustments({ ...adjustments, customAngles: { ...customAngles, [twilight]: value } })
      }
    >
      <Text variant="label">{name}</Text>
      <Text variant="caption" color={isCustom ? 'accent' : 'textMuted'}>
        {isCustom ? t('mosque.customAngle', { angle }) : t('mosque.methodAngle')}
      </Text>
    </StepperRow>
  );
}

/** Minute offsets and custom angles, shown with the times that they give today. */
export function MosqueAdjustments({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustments, setAdjustments] = useSetting(adjustmentsSetting);
  const { formatClockTime } = useTimeLabels(prayerDay);
  const schedule = computeSchedule(prayerDay.today, prayerDay.options);
  const angles = getAngles(prayerDay.options);
  return (
    <Section title={t('mosque.title')}>
      <Text variant="caption" color="textMuted">
        {t('mosque.hint')}
      </Text>
      <ListGroup>
        {TIME_NAMES.map((name) => {
          const { time } = schedule[name];
          return (
            <OffsetRow
              key={name}
              name={name}
              timeLabel={time ? formatClockTime(time) : t('unavailable')}
            />
          );
        })}
      </ListGroup>
      <ListGroup>
        <AngleRow twilight="dawn" angle={angles.dawn} />
        <AngleRow twilight="dusk" angle={angles.dusk} />
      </ListGroup>
      {hasMosqueAdjustments(adjustments) && (
        <Button
          variant="plain"
          label={t('mosque.reset')}
          onPress={() => setAdjustments({ ...adjustments, customAngles: {}, offsetMinutes: {} })}
        />
      )}
    </Section>
  );
}
