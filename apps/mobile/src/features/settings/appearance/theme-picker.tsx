import Check from 'lucide-react-native/icons/check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { themeSetting, useSetting, useThemeName } from '../../../services/preferences';
import { createStarPath, ListGroup, Row, SwitchRow, Text, Touchable } from '../../../ui';
import { THEME_NAMES, themes } from '../../../ui/theme/themes';

const STAR_SIZE = 40;
const STAR_PATH = createStarPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2);

export function ThemePicker(): ReactNode {
  const { t } = useTranslation('settings/appearance');
  const [chosenName, setTheme] = useSetting(themeSetting);
  const selectedName = useThemeName();
  return (
    <>
      <Row gap="sm" align="flex-start">
        {THEME_NAMES.map((name) => {
          const { colors } = themes[name];
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`themes.${name}`)}
              aria-checked={isSelected}
              onPress={() => setTheme(name)}
              style={styles.option}
            >
              <View style={styles.swatch(colors.background, isSelected)}>
                <Svg width={STAR_SIZE} height={STAR_SIZE}>
                  <Path d={STAR_PATH} fill={colors.primary} />
                </Svg>
                {isSelected && (
                  <View style={styles.checkMark}>
                    <Check size={20} strokeWidth={2.6} color={colors.onPrimary} />
                  </View>
                )}
              </View>
              <Text variant="caption" color={isSelected ? 'text' : 'textMuted'} isCentered>
                {t(`themes.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <ListGroup>
        <SwitchRow
          icon={SunMoon}
          title={t('followSystem')}
          isOn={chosenName === null}
          onChange={(followsSystem) => setTheme(followsSystem ? null : selectedName)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: { flex: 1, gap: theme.spacing.xs },
  swatch: (backgroundColor: string, isSelected: boolean) => ({
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.lg,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor,
  }),
  checkMark: { position: 'absolute' },
}));
