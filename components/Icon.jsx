import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/ThemeContext';

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color, ...iconProps }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden {...iconProps} />
  );
}
