import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Its background while pressed. Without one, it fades. */
  pressedColor?: ColorName;
}

/** Anything that can be tapped. It is a button unless given another role, and shows the press. */
export function Touchable({ onPress, style, pressedColor, ...rest }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = pressedColor ? { backgroundColor: colors[pressedColor] } : { opacity: 0.6 };

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
