const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1D2730',
  border: '#26313A',
  text: '#F7FAFC',
  textMuted: '#B8C4CC',
  textSubtle: '#929FA9',
  onAccent: '#0A1117',
  accent: '#7DD3FC',
  accentFill: '#16384A',
  ai: '#C4B5FD',
  aiFill: '#272344',
  warning: '#FBBF24',
  warningFill: '#33290F',
  success: '#34D399',
  successFill: '#10302A',
  danger: '#F97575',
  dangerFill: '#381C20',
  whatsapp: '#15803D',
  webchat: '#0369A1',
  onChannel: '#FFFFFF',
  scrim: '#000000A6',
  shadow: '#00000059',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#F5F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EFF3',
  border: '#DAE2E8',
  text: '#101418',
  textMuted: '#44525D',
  textSubtle: '#5C6A75',
  onAccent: '#FFFFFF',
  accent: '#0369A1',
  accentFill: '#DCF0FC',
  ai: '#6D28D9',
  aiFill: '#EFEAFE',
  warning: '#92400E',
  warningFill: '#FDF1D3',
  success: '#04704F',
  successFill: '#D9F5E8',
  danger: '#B91C1C',
  dangerFill: '#FDE5E5',
  whatsapp: '#15803D',
  webchat: '#0369A1',
  onChannel: '#FFFFFF',
  scrim: '#10141866',
  shadow: '#10141840',
};

export const palettes = { dark: darkColors, light: lightColors };

export type ThemeName = keyof typeof palettes;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 14, bubble: 16, sheet: 24, pill: 999 } as const;

export const fontSize = {
  title: 28,
  heading: 20,
  rowTitle: 16,
  body: 15,
  detail: 13,
  badge: 11,
} as const;

/** Milliseconds. */
export const duration = { fast: 120, normal: 200, slow: 320 } as const;

export const MIN_TOUCH_SIZE = 44;
