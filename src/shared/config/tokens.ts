const lightColors = {
  accent: '#D43F0D',
  onAccent: '#FFFFFF',
  accentTint: '#FFEDE5',
  onAccentTint: '#B23408',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  muted: '#F4F4F4',
  raised: '#FFFFFF',
  text: '#222222',
  secondary: '#6A6A6A',
  divider: '#EDEDED',
  border: '#DDDDDD',
  outline: '#8E8E8E',
  success: '#0B6E63',
  successTint: '#E4F5F1',
  warning: '#7A4B00',
  warningTint: '#FFF4D6',
  danger: '#C8102E',
  dangerTint: '#FDECEE',
  scrim: '#00000073',
  glass: '#FFFFFFE0',
  sand: '#F1EEE5',
  trail: '#8A5A2B',
  offPiste: '#F2A585',
  rule: '#000000',
  tulipRoute: '#0B57D0',
  water: '#2E9FDB',
  capBox: '#FFE500',
  closeNote: '#A8F0A5',
  speedZone: '#FF9500',
  speedZoneEnd: '#3DB54A',
  waypointDisc: '#BFE0FF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  accent: '#FF7A47',
  onAccent: '#121212',
  accentTint: '#3A1D12',
  onAccentTint: '#FFB08F',
  background: '#121212',
  surface: '#1E1E1E',
  muted: '#2A2A2A',
  raised: '#484848',
  text: '#F5F5F5',
  secondary: '#A3A3A3',
  divider: '#2E2E2E',
  border: '#444444',
  outline: '#757575',
  success: '#5FD4C4',
  successTint: '#10302C',
  warning: '#FFD479',
  warningTint: '#3A2C08',
  danger: '#FF6B7D',
  dangerTint: '#3B161B',
  scrim: '#000000A6',
  glass: '#262626E6',
  sand: '#2B2925',
  trail: '#C69A6B',
  offPiste: '#FFC4AB',
  rule: '#D9D9D9',
  tulipRoute: '#6EA8FF',
  water: '#5BB8E8',
  capBox: '#C9B400',
  closeNote: '#1F4D22',
  speedZone: '#D98200',
  speedZoneEnd: '#3A9F45',
  waypointDisc: '#8FB4D9',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Base maps are light in both themes, so whatever is drawn on them uses the light colours. */
export const MAP_SCHEME: ColorScheme = 'light';
export const mapColors = colorsByScheme[MAP_SCHEME];

/** Colours that no theme changes: road signs, map overlays, and the black instrument panel of the riding screens. */
export const fixedColors = {
  transparent: 'transparent',
  black: '#000000',
  white: '#FFFFFF',
  signRed: '#C8102E',
  panelYellow: '#FFE500',
  recording: '#FF453A',
  routeBand: '#22222247',
};

/** One pair per rider: a line on the map, and the background of the avatar. */
export const riderColors = [
  { line: '#B97A00', tint: '#FFE7A3' },
  { line: '#0B57D0', tint: '#E3EDFF' },
  { line: '#C2185B', tint: '#FFE1EC' },
  { line: '#0B6E63', tint: '#DDF3EE' },
  { line: '#6A3FC8', tint: '#ECE4FF' },
  { line: '#4E7A12', tint: '#E8F4D4' },
];

export const spacing = {
  '0': 0,
  '2xs': 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  '2xl': 24,
  '3xl': 32,
};

export const sizes = {
  hairline: 1,
  bar: 6,
  chip: 36,
  avatar: 40,
  touch: 48,
  button: 52,
  appBar: 56,
  tabBar: 60,
  tabBarInset: 30,
  ridingTouch: 64,
  preview: 72,
  illustration: 96,
  secondaryAction: 140,
  thumbnail: 150,
  inlineMap: 212,
  message: 328,
  dialog: 420,
};

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24, xl: 40 };

export const radii = { none: 0, small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  floating: '0 2px 12px rgba(0, 0, 0, 0.16)',
  upward: '0 -16px 20px -8px rgba(0, 0, 0, 0.4)',
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

/** Font size and line height. */
export const typeScale = {
  tabTitle: [26, 32],
  headline: [22, 28],
  appBar: [19, 24],
  cardTitle: [17, 22],
  button: [16, 20],
  body: [15, 21],
  metadata: [13, 18],
  tabLabel: [11, 14],
  attribution: [9, 12],
  noteTotal: [34, 40],
  instrumentSmall: [38, 44],
  instrumentMedium: [52, 58],
  instrumentLarge: [64, 70],
  instrumentHuge: [96, 100],
};
