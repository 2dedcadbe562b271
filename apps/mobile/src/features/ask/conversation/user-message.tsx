import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { useDependencies } from '../../../ports/dependencies';
import { Icon, Row, Text } from '../../../ui';
import type { Message } from './collections';

export function UserMessage({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const { fileStore } = useDependencies();
  const { text, photo, viaVoice } = message;
  const language = detectScriptLanguage(text, useLanguage());
  return (
    <View style={styles.bubble}>
      {photo && (
        <Image
          source={{ uri: fileStore.getUri(photo.path) }}
          alt={t('photo.attached')}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      <Text selectable color="onPrimary" language={language}>
        {text}
      </Text>
      {viaVoice && (
        <Row gap="xs">
          <Icon icon={Mic} size={13} color="onPrimary" />
          <Text variant="micro" color="onPrimary">
            {t('viaVoice')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 10,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.primary,
  },
  photo: { width: 200, height: 140, borderRadius: theme.radius.sm },
}));
