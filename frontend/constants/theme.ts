import type { ElementType } from './game';

const LIGHT_COLORS = {
  background: '#FFFEF5',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F0E0',
  border: '#EDE5CC',
  text: '#4A3B28',
  textMuted: '#76624A',
  primary: '#FFE566',
  primaryBorder: '#E6C94A',
  onPrimary: '#4A3B28',
  success: '#24735C',
  successSurface: '#E8F5F0',
  successBorder: '#B5DFD0',
  danger: '#B3382C',
  dangerSurface: '#FDE9E5',
  dangerBorder: '#F2C1B9',
  backdrop: 'rgba(31, 26, 20, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#1F1A14',
  surface: '#2B251D',
  surfaceMuted: '#3A3229',
  border: '#41382C',
  text: '#FBF4E2',
  textMuted: '#BFAF96',
  success: '#8FD9BF',
  successSurface: '#22332C',
  successBorder: '#35584A',
  danger: '#FF9D91',
  dangerSurface: '#452420',
  dangerBorder: '#6B3730',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** A background and a foreground with at least 4.5:1 contrast. */
export type Tone = { surface: string; text: string };
export type ToneName =
  ElementType | 'plain' | 'muted' | 'primary' | 'success' | 'warning' | 'danger';

const LIGHT_ELEMENT_TONES: Record<ElementType, Tone> = {
  Normal: { surface: '#EFE7DA', text: '#6B5A45' },
  Fire: { surface: '#FFDCCB', text: '#A8380F' },
  Water: { surface: '#D3EAFF', text: '#175C9C' },
  Leaf: { surface: '#DBF2C6', text: '#36690F' },
  Electricity: { surface: '#FFF1AE', text: '#7A5C00' },
  Ice: { surface: '#D3F4F4', text: '#11686D' },
  Earth: { surface: '#F3DDB8', text: '#7D4E12' },
  Dark: { surface: '#E4D8F2', text: '#5B3587' },
  Dragon: { surface: '#F9D7EE', text: '#94276F' },
};

const DARK_ELEMENT_TONES: Record<ElementType, Tone> = {
  Normal: { surface: '#453D33', text: '#E3D5C0' },
  Fire: { surface: '#55291A', text: '#FFB08F' },
  Water: { surface: '#1C3A56', text: '#9CCEFF' },
  Leaf: { surface: '#2A4420', text: '#B2E38A' },
  Electricity: { surface: '#4C4214', text: '#FFE566' },
  Ice: { surface: '#1A4547', text: '#9BE7E8' },
  Earth: { surface: '#4D381C', text: '#EDC388' },
  Dark: { surface: '#3A2A4F', text: '#CDB2F0' },
  Dragon: { surface: '#4F2443', text: '#F5A9DC' },
};

export type Theme = { isDark: boolean; colors: Colors; tones: Record<ToneName, Tone> };

function createTones(colors: Colors, elementTones: Record<ElementType, Tone>): Theme['tones'] {
  return {
    ...elementTones,
    plain: { surface: colors.surface, text: colors.text },
    muted: { surface: colors.surfaceMuted, text: colors.textMuted },
    primary: { surface: colors.primary, text: colors.onPrimary },
    success: { surface: colors.successSurface, text: colors.success },
    warning: elementTones.Electricity,
    danger: { surface: colors.dangerSurface, text: colors.danger },
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS, LIGHT_ELEMENT_TONES),
};
export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS, DARK_ELEMENT_TONES),
};

/** The limit on the system's text size setting. */
export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  title: { weight: 'bold', fontSize: 30, lineHeight: 40 },
  subtitle: { weight: 'bold', fontSize: 22, lineHeight: 30 },
  heading: { weight: 'bold', fontSize: 18, lineHeight: 26 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 22 },
  bodyBold: { weight: 'bold', fontSize: 15, lineHeight: 22 },
  small: { weight: 'regular', fontSize: 14, lineHeight: 20 },
  smallBold: { weight: 'bold', fontSize: 14, lineHeight: 20 },
  caption: { weight: 'regular', fontSize: 12, lineHeight: 17 },
  captionBold: { weight: 'bold', fontSize: 12, lineHeight: 17 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 };
export const BORDER_WIDTH = 2;
export const BUTTON_EDGE_WIDTH = 4;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 16px rgba(31, 26, 20, 0.22)';
