import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StarBadge, Touchable } from '../../../../ui';
import { ILLUSTRATION_COLORS } from '../../../../ui/artwork';
import type { CityPosition } from '../city-plan';
import { getBlockFrame } from './city-geometry';
import { Garden } from './garden';

interface FreePlotProps {
  plot: CityPosition;
  /** Defined while the user chooses a plot, which makes the garden a button. */
  onPress?: (plot: CityPosition) => void;
}

export function FreePlot({ plot, onPress }: FreePlotProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  return (
    <View style={{ position: 'absolute', ...getBlockFrame(plot) }}>
      <Garden {...plot} />
      {onPress && (
        <Touchable
          aria-label={t('city.plot', {
            name: t('city.freePlot'),
            row: plot.cityY + 1,
            column: plot.cityX + 1,
          })}
          onPress={() => onPress(plot)}
          style={styles.target}
        >
          <StarBadge icon={Plus} size={72} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.lg,
    borderWidth: 6,
    borderColor: ILLUSTRATION_COLORS.gold,
    backgroundColor: `${ILLUSTRATION_COLORS.deepTeal}59`,
  },
}));
