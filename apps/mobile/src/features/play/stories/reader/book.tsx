import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useDirection } from '../../../../i18n/language-context';
import { TurningPage } from './turning-page';
import { usePageTurn, type PageTurnOptions } from '../../../../ui/use-page-turn';

interface BookProps extends PageTurnOptions {
  renderPage: (pageIndex: number) => ReactNode;
}

export function Book({ renderPage, ...options }: BookProps): ReactNode {
  const { pageIndex, pageCount } = options;
  const { position, gesture } = usePageTurn(options, useDirection());
  // From bottom to top: an earlier page lies on a later one.
  const mountedIndexes = [pageIndex + 1, pageIndex, pageIndex - 1].filter(
    (index) => index >= 0 && index < pageCount,
  );
  return (
    <View style={styles.cover}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1 }}>
          {mountedIndexes.map((index) => (
            <TurningPage key={index} index={index} isOpen={index === pageIndex} position={position}>
              {renderPage(index)}
            </TurningPage>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: {
    flex: 1,
    marginHorizontal: theme.spacing.sm,
    padding: theme.spacing.xs,
    paddingStart: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.hero,
  },
}));
