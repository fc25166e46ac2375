import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from './theme.ts';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with hover and press feedback. Its background must be transparent. */
export function Touchable({ style, ...props }: Props): ReactNode {
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && { backgroundColor: colors.hoverOverlay },
        pressed && { backgroundColor: colors.pressOverlay },
      ]}
    />
  );
}
