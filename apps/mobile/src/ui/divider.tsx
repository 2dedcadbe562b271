import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create((theme) => ({
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: theme.colors.border },
}));
