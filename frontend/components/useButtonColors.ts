import { useTheme } from '../context/ThemeContext';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

type ButtonColors = { backgroundColor: string; borderColor: string; color: string };

export function useButtonColors(variant: ButtonVariant): ButtonColors {
  const { colors } = useTheme();

  switch (variant) {
    case 'primary':
      return {
        backgroundColor: colors.primary,
        borderColor: colors.primaryBorder,
        color: colors.onPrimary,
      };
    case 'secondary':
      return { backgroundColor: colors.surface, borderColor: colors.border, color: colors.text };
    case 'danger':
      return {
        backgroundColor: colors.dangerSurface,
        borderColor: colors.dangerBorder,
        color: colors.danger,
      };
  }
}
