const DARK_COLORS = {
  background: '#101214',
  surface: '#1A1D21',
  raised: '#262A30',
  text: '#F5F3EE',
  muted: '#A9B0B8',
  border: '#757D88',
  accent: '#FF7A3D',
  onAccent: '#101214',
  info: '#6CC4FF',
  success: '#5BD68F',
  record: '#FFCF4D',
  danger: '#FF8A8A',
  gridLevel1: '#A8542B',
  gridLevel2: '#D4672F',
  gridLevel3: '#FF7A3D',
  gridLevel4: '#FFC09A',
  scrim: '#000000B3',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  raised: '#ECE9E2',
  text: '#16181B',
  muted: '#555C66',
  border: '#7A808A',
  accent: '#B53C00',
  onAccent: '#FFFFFF',
  info: '#0B5FA5',
  success: '#136B3C',
  record: '#7A5500',
  danger: '#B3261E',
  gridLevel1: '#DB7440',
  gridLevel2: '#B53C00',
  gridLevel3: '#862C00',
  gridLevel4: '#541B00',
  scrim: '#00000080',
};

export const COLORS_BY_SCHEME = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** The background of every demo clip and poster, in both color schemes. */
export const DEMO_BACKGROUND_COLOR = DARK_COLORS.surface;

export const DISPLAY_FONT_FAMILY = 'BarlowCondensed-Bold';
export const MAX_FONT_SCALE = 2;

export const SPACING = { tiny: 4, small: 8, medium: 12, gutter: 16, section: 24 };
export type SpacingName = keyof typeof SPACING;

export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const MOTION_DURATION_MS = 180;
