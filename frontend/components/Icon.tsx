import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: string;
};

/** An interface icon. It is decorative, so the surrounding control carries the label. */
export default function Icon({ name, size = 20, color }: Props) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={color ?? colors.textMuted} aria-hidden />;
}
