import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  label: string;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  selected?: boolean;
  disabled?: boolean;
}

/** Everything that can be tapped is built on this, so it has a spoken label and shows that it was pressed. */
export function Touch({ label, onPress, children, style, role = 'button', selected, disabled }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected === true : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, { opacity: disabled ? 0.5 : pressed ? 0.65 : 1 }]}
    >
      {children}
    </Pressable>
  );
}
