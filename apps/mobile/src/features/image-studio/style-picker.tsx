import { IMAGE_STYLES, type ImageStyle } from '@companion/contracts/images';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Row, Text, Touchable } from '../../ui';
import { StyleArtwork } from './style-artwork';

interface StylePickerProps {
  selectedStyle: ImageStyle;
  onSelect: (style: ImageStyle) => void;
}

export function StylePicker({ selectedStyle, onSelect }: StylePickerProps): ReactNode {
  const { t } = useTranslation('image-studio');
  return (
    <Row role="radiogroup" gap="sm" align="flex-start">
      {IMAGE_STYLES.map((style) => {
        const isSelected = style === selectedStyle;
        const label = t(`styles.${style}`);
        return (
          <Touchable
            key={style}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(style)}
            style={styles.option}
          >
            <View style={styles.outline(isSelected)}>
              <View style={styles.artwork}>
                <StyleArtwork imageStyle={style} />
              </View>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={Check} size={15} color="onPrimary" />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'primary' : 'textMuted'}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: { flex: 1, gap: theme.spacing.xs },
  outline: (isSelected: boolean) => ({
    padding: 2,
    borderWidth: 2,
    borderRadius: theme.radius.lg,
    borderColor: isSelected ? theme.colors.primary : 'transparent',
  }),
  artwork: { aspectRatio: 1, borderRadius: theme.radius.md, overflow: 'hidden' },
  checkMark: {
    position: 'absolute',
    top: theme.spacing.sm,
    right: theme.spacing.sm,
    padding: 3,
    borderWidth: 2,
    borderColor: theme.colors.onPrimary,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
