const LIGHT_PALETTE = {
  background: '#eeeef2',
  surface: '#ffffff',
  text: '#17161c',
  muted: '#62606c',
  icon: '#45434e',
  border: '#dfdee5',
  accent: '#7d22e0',
  'on-accent': '#ffffff',
  'accent-soft': '#e9dafc',
  star: '#b87400',
  danger: '#c0182f',
  warning: '#6b4600',
  'warning-soft': '#ffeec2',
  synonym: '#17663a',
  'synonym-soft': '#d9f3e1',
  antonym: '#a3123f',
  'antonym-soft': '#fbe0e8',
  'note-neutral': '#ffffff',
  'note-red': '#ffd3d0',
  'note-orange': '#ffdfbd',
  'note-yellow': '#fff1b0',
  'note-green': '#cff0d3',
  'note-blue': '#d0e6ff',
  'note-purple': '#e5d6ff',
  'note-pink': '#ffd7ec',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;

const DARK_PALETTE: Palette = {
  background: '#0b0b0e',
  surface: '#1b1b21',
  text: '#ececf1',
  muted: '#a4a2af',
  icon: '#c5c3cf',
  border: '#303037',
  accent: '#c79bff',
  'on-accent': '#22093f',
  'accent-soft': '#2d1b47',
  star: '#ffc247',
  danger: '#ff8a93',
  warning: '#ffd98a',
  'warning-soft': '#3a2c08',
  synonym: '#86e0a6',
  'synonym-soft': '#14321f',
  antonym: '#ff9db8',
  'antonym-soft': '#421423',
  'note-neutral': '#1b1b21',
  'note-red': '#52201e',
  'note-orange': '#503010',
  'note-yellow': '#463d0d',
  'note-green': '#173f23',
  'note-blue': '#153556',
  'note-purple': '#38245c',
  'note-pink': '#4f1d3a',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
export type ColorScheme = keyof typeof PALETTES;

/** The kite's tail has the same colour in both schemes. */
export const KITE_TAIL_COLOR = '#ffb829';
