/** The design tokens. tailwind.config.ts derives its classes from them. */

export const colors = {
  background: '#FAFBF9',
  inset: '#EFF3EE',
  track: '#D9E0D8',
  card: '#FFFFFF',
  ink: '#14201A',
  secondary: '#3D4A43',
  muted: '#5F6C65',
  primary: '#1E5C47',
  'primary-pressed': '#174836',
  'primary-tint': '#DFECE5',
  'primary-outline': '#7FA596',
  'dark-card': '#103427',
  'on-dark': '#FFFFFF',
  'on-dark-muted': '#C5D8CE',
  highlight: '#F2C14E',
  warning: '#8A5A00',
  'warning-tint': '#FBEFCB',
  info: '#2B6A99',
  'info-tint': '#E1EEF6',
  danger: '#B3402E',
  'danger-tint': '#F9E3DE',
  paper: '#F3F0E7',
  'paper-line': '#C4C2B8',
  border: 'rgba(20, 32, 26, 0.1)',
  'control-border': '#87928B',
  scrim: 'rgba(20, 32, 26, 0.45)',
  transparent: 'transparent',
  'backdrop-top': '#F4F7F3',
  'backdrop-bottom': '#E3EBE2',
  mint: '#98CDB5',
  clay: '#D99877',
  sky: '#8DC1DB',
  sage: '#C6D2C8',
  oak: '#DDBE94',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.semibold, fontSize: 38, lineHeight: 41, letterSpacing: -1.3 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 27, lineHeight: 32, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  row: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  control: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  emphasis: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15 },
  tab: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 15 },
  group: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;

export const radii = { sheet: 28, tile: 22, card: 18, field: 14, icon: 12, full: 999 } as const;

export const sizes = {
  page: 20,
  button: 54,
  field: 48,
  row: 56,
  chip: 38,
  target: 44,
  content: 640,
} as const;

export const durationsMs = { fast: 160, normal: 240, sheet: 300, camera: 700 } as const;

/** Style objects, because toggling a NativeWind shadow class crashes on a phone. */
export const shadows = {
  panel: { boxShadow: '0 -8px 24px rgba(20, 32, 26, 0.07)' },
  floating: { boxShadow: '0 2px 8px rgba(20, 32, 26, 0.14)' },
} as const;

export const sceneColors = {
  wall: '#F7F5F0',
  wallTop: '#46564E',
  glass: '#BFDCEA',
  oak: colors.oak,
  stone: '#E6E0D4',
  tile: '#D9E2DD',
  focusedFloor: '#A8D3BC',
  green: '#3F7863',
  sage: '#A9BFB0',
  wood: '#B58A5C',
  terracotta: '#C9825F',
  linen: '#EFE8DA',
  skyLight: '#FFFFFF',
  groundLight: '#EEE9DE',
  sunLight: '#FFF8EC',
} as const;
