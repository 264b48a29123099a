import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapFilter } from '@/store/DoubleTapContext';

const PRESSED_STYLE = { opacity: 0.65 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  onPress?: () => void;
  disabled?: boolean;
  /** Lets both taps of a double tap act. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: shows the press and makes a double tap act once. */
export function Touchable({
  onPress,
  repeatable = false,
  disabled = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const controlId = useId();
  const doubleTapFilter = useDoubleTapFilter();

  function handlePress(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const position = x && y ? { x, y } : null;
    if (doubleTapFilter.acceptTap({ controlId, timeMs: performance.now(), position, repeatable })) {
      onPress?.();
    }
  }

  return (
    <Pressable
      role="button"
      // Android keeps a view disabled when this prop changes from true to undefined.
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
