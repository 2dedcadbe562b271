import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MiniPlayer, useIsRecitationOpen } from '../recitation';
import { lookUpVerse } from './open-reader';

/** The mini-player outside the reader. */
export function RecitationBar(): ReactNode {
  if (!useIsRecitationOpen()) return null;
  return (
    <View style={styles.bar}>
      <MiniPlayer onShowVerse={lookUpVerse} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    backgroundColor: theme.colors.background,
  },
}));
