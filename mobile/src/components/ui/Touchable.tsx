import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_STYLES = {
  scale: { opacity: 0.9, transform: [{ scale: 0.97 }] },
  opacity: { opacity: 0.6 },
};

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  feedback?: keyof typeof PRESSED_STYLES;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and pressed feedback. */
export function Touchable({
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind drops a function `style` when `className` is set, so the state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = PRESSED_STYLES[useReducedMotion() ? 'opacity' : feedback];
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={[style, isPressed && pressedStyle]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
