import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { recordUserInput } from '@/store/feedback';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export const Touchable = ({ style, disabled, onPress, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
    onPress={event => {
      recordUserInput();
      onPress?.(event);
    }}
    {...props}
  />
);
