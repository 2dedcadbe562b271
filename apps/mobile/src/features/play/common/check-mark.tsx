import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { PopIn } from './pop-in';

/** Marks its parent as solved, in the top corner. It lies on artwork, so no theme changes it. */
export function CheckMark(): ReactNode {
  return (
    <View aria-hidden style={styles.corner}>
      <PopIn delayMs={200}>
        <View style={styles.disc}>
          <Check size={13} strokeWidth={3.5} color={ILLUSTRATION_COLORS.white} />
        </View>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  corner: { position: 'absolute', top: 2, right: 2 },
  disc: {
    padding: 2,
    borderRadius: theme.radius.pill,
    borderWidth: 1.5,
    borderColor: ILLUSTRATION_COLORS.white,
    backgroundColor: ILLUSTRATION_COLORS.green,
  },
}));
