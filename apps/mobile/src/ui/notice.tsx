import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** Actions, drawn below the text. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = Info,
  children,
}: NoticeProps): ReactNode {
  useAnnouncement([title, message].filter(Boolean).join('\n'));
  return (
    <View style={styles.notice(tone)}>
      <Row>
        <Icon icon={icon} size={20} color={TONE_COLORS[tone].foreground} />
        <Column gap="none" fills>
          {title !== undefined && <Text variant="label">{title}</Text>}
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone) => ({
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
}));
