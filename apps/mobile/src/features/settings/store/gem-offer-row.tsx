import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GemIcon, IMAGE_COST_GEMS } from '../../../services/wallet';
import { Button, Column, Row, StarBadge, Text } from '../../../ui';
import type { GemOffer } from './use-gem-offers';

/** A pyramid with one gem in its top row and `rowCount` gems in its bottom row. */
function GemPile({ rowCount }: { rowCount: number }): ReactNode {
  const gemSize = (24 + 4 * rowCount) / rowCount;
  return (
    <StarBadge tone="accent" size={58}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="none" style={{ marginTop: -gemSize * 0.15 }}>
          {Array.from({ length: rowIndex + 1 }, (_gem, gemIndex) => (
            <GemIcon key={gemIndex} size={gemSize} />
          ))}
        </Row>
      ))}
    </StarBadge>
  );
}

interface GemOfferRowProps {
  offer: GemOffer;
  /** 1 for the smallest pack. */
  tier: number;
  isLoading: boolean;
  isDisabled: boolean;
  onBuy: () => void;
}

export function GemOfferRow({
  offer,
  tier,
  isLoading,
  isDisabled,
  onBuy,
}: GemOfferRowProps): ReactNode {
  const { t } = useTranslation(['settings/store', 'common']);
  const { gems, displayPrice } = offer;
  return (
    <View style={styles.row}>
      <GemPile rowCount={tier} />
      <Column gap="none" fills>
        <Text variant="heading">{t('common:gems', { count: gems })}</Text>
        <Text variant="caption" color="textMuted">
          {t('packs.value', { images: Math.floor(gems / IMAGE_COST_GEMS) })}
        </Text>
      </Column>
      <Button
        label={displayPrice}
        aria-label={t('packs.buy', { gems, price: displayPrice })}
        isLoading={isLoading}
        isDisabled={isDisabled && !isLoading}
        onPress={onBuy}
        style={styles.price}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  price: { minWidth: 80, maxWidth: '42%' },
}));
