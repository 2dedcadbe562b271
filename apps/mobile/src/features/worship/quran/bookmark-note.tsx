import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

export function BookmarkNote({ note }: { note: string }): ReactNode {
  const language = detectScriptLanguage(note, useLanguage());
  return (
    <View style={styles.note}>
      <Text language={language}>{note}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  note: {
    padding: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.accentSoft,
  },
}));
