import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { IconGlyph } from './icon';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that toggles. The whole row is the control; the switch only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none', direction: 'ltr' }}>
          <Switch
            value={isOn}
            thumbColor={colors.onHero}
            trackColor={{ false: colors.textMuted, true: colors.primary }}
          />
        </View>
      }
    />
  );
}
