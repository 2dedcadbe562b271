import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { recordTouch, useDoubleTapGuard } from './use-double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** A new value makes this another control, which a double tap on the previous one cannot press. */
  actionName?: string;
  children?: ReactNode;
}

const PRESSED_STYLE = { opacity: 0.65 };
const GUARDED_STYLE = { pointerEvents: 'none' } as const;

/** The base of every control: a button role, visible press feedback and a double-tap guard. */
export function Touchable({
  style,
  actionName,
  onPress,
  onPressIn,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isGuarded = useDoubleTapGuard(actionName);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        recordTouch();
        onPressIn?.(event);
      }}
      // A touch that was queued before this render is delivered despite `pointerEvents`.
      onPress={isGuarded ? undefined : onPress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isGuarded && GUARDED_STYLE]}
    />
  );
}
