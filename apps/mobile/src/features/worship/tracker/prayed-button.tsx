import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../ui';
import { translateTimeName } from '../prayer-times';
import { usePrayerMarks, type DatedPrayer } from './prayer-marks';
import { useTrackerPause } from './use-tracker-pause';

/** Marks `prayer` with one tap. It is drawn on a dark panel. */
export function PrayedButton({ prayer }: { prayer: DatedPrayer }): ReactNode {
  const { t, i18n } = useTranslation('worship/tracker');
  const { listPrayedNames, toggleMark } = usePrayerMarks([prayer.date]);
  const { isPaused } = useTrackerPause();
  if (isPaused) {
    return (
      <Touchable onPress={() => router.push('/tracker')} style={styles.button(false)}>
        <Icon icon={CirclePause} size={20} color="onHero" />
        <Text variant="label" color="onHero">
          {t('paused')}
        </Text>
      </Touchable>
    );
  }

  const isPrayed = listPrayedNames(prayer.date).includes(prayer.name);
  const color = isPrayed ? 'hero' : 'onHero';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPrayed}
      onPress={() => toggleMark(prayer)}
      style={styles.button(isPrayed)}
    >
      <Icon icon={isPrayed ? CircleCheck : Circle} size={20} color={color} />
      <Text variant="label" scale={0.94} color={color}>
        {t('prayed', { prayer: translateTimeName(prayer.name, i18n) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isPrayed: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: isPrayed ? theme.colors.onHero : '#00000047',
  }),
}));
