import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Row, spacing, Text, Touchable, type IconGlyph } from '../../../ui';
import { END_CALL_COLOR, HERO_OVERLAY_COLOR } from './call-colors';
import type { Call } from './use-call';

const BUTTON_SIZE = 62;

type ControlVariant = 'normal' | 'selected' | 'end';

interface CallControlProps {
  icon: IconGlyph;
  label: string;
  variant?: ControlVariant;
  isDisabled?: boolean;
  onPress: () => void;
}

function CallControl(props: CallControlProps): ReactNode {
  const { icon, label, variant = 'normal', isDisabled = false, onPress } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.control(isDisabled)}
    >
      <View style={styles.button(variant)}>
        <Icon icon={icon} size={26} color={variant === 'selected' ? 'hero' : 'onHero'} />
      </View>
      <Text variant="micro" color="onHero" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CallControls({ call, onEnd }: { call: Call; onEnd: () => void }): ReactNode {
  const { t } = useTranslation('ask/call');
  const { phase, isMuted } = call.state;
  return (
    <Row gap="none" align="flex-start" style={{ paddingHorizontal: spacing.lg }}>
      <CallControl
        icon={isMuted ? MicOff : Mic}
        label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
        variant={isMuted ? 'selected' : 'normal'}
        isDisabled={phase === 'connecting'}
        onPress={call.toggleMute}
      />
      <CallControl
        icon={Hand}
        label={t('controls.interrupt')}
        isDisabled={phase !== 'thinking' && phase !== 'speaking'}
        onPress={call.interruptReply}
      />
      <CallControl icon={PhoneOff} label={t('controls.end')} variant="end" onPress={onEnd} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: (isDisabled: boolean) => ({
    flex: 1,
    alignItems: 'center',
    gap: 6,
    opacity: isDisabled ? 0.45 : 1,
  }),
  button: (variant: ControlVariant) => ({
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: {
      normal: HERO_OVERLAY_COLOR,
      selected: theme.colors.onHero,
      end: END_CALL_COLOR,
    }[variant],
  }),
}));
