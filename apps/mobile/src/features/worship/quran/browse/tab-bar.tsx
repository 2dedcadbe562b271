import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, TOUCH_TARGET_SIZE, Touchable } from '../../../../ui';

export const TAB_NAMES = ['read', 'bookmarks', 'progress'] as const;
type TabName = (typeof TAB_NAMES)[number];

export function TabBar({
  selectedName,
  onSelect,
}: {
  selectedName: TabName;
  onSelect: (name: TabName) => void;
}): ReactNode {
  const { t } = useTranslation('worship/quran');
  return (
    <View role="tablist" style={styles.bar}>
      {TAB_NAMES.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab(isSelected)}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.lg,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  tab: (isSelected: boolean) => ({
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: 3,
    borderColor: isSelected ? theme.colors.primary : theme.colors.background,
  }),
}));
