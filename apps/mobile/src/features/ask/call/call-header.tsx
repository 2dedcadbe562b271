import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatDuration } from '../../../i18n/format-duration';
import { CALL_MINUTE_COST_GEMS, GemIcon } from '../../../services/wallet';
import { Column, Row, Text } from '../../../ui';
import { HERO_OVERLAY_COLOR } from './call-colors';
import type { CallTime } from './call-meter';

const MAX_FONT_SCALE = 1.3;

export function CallHeader({ time }: { time: CallTime | undefined }): ReactNode {
  const { t } = useTranslation(['ask/call', 'common']);

  function formatAllowance(): string {
    if (!time) return t('allowance.connecting');
    const price = t('common:gems', { count: CALL_MINUTE_COST_GEMS });
    return time.freeSecondsRemaining > 0
      ? t('allowance.free', { duration: formatDuration(time.freeSecondsRemaining), price })
      : t('allowance.paid', { balance: t('common:gems', { count: time.gems }), price });
  }

  const elapsedTime = formatDuration(time?.elapsedSeconds ?? 0);
  return (
    <View style={styles.header}>
      <Row>
        <Column gap="none" fills>
          <Text
            role="heading"
            variant="heading"
            color="onHero"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('title')}
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('syntheticVoice')}
          </Text>
        </Column>
        <Text
          role="timer"
          aria-label={t('elapsedTime', { duration: elapsedTime })}
          variant="title"
          weight="regular"
          color="onHero"
          language="en"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.timer}
        >
          {elapsedTime}
        </Text>
      </Row>
      <View style={styles.allowance}>
        <GemIcon size={16} />
        <Text variant="micro" color="onHero" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatAllowance()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
  timer: { fontVariant: ['tabular-nums'] },
  allowance: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    borderRadius: theme.radius.lg,
    backgroundColor: HERO_OVERLAY_COLOR,
  },
}));
