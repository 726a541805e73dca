import { scaleSize } from './responsive';

export const colors = {
  background: '#0F172A',
  surface: '#1A2438',
  surfaceRaised: '#243149',
  divider: '#243149',
  outline: '#364663',
  inputBorder: '#66779A',
  text: '#F1F5F9',
  textSecondary: '#C3CDDC',
  textMuted: '#9AA8BD',
  accent: '#A5B4FC',
  onAccent: '#0F172A',
  primary: '#4F5BD5',
  onButton: '#FFFFFF',
  rule: '#7CC4F5',
  cs: '#7DE0E6',
  amc: '#FBC96A',
  warning: '#FBC96A',
  gm: '#5EE0A8',
  success: '#5EE0A8',
  futureText: '#DDB0E6',
  danger: '#FCA5A5',
  userBubble: '#28325F',
  headerDisc: '#43426C',
  highlight: '#453F37',
  highlightText: '#FDE3A7',
  offlineStrip: '#3A3220',
  scrim: 'rgba(2, 6, 16, 0.66)',
  transparent: 'transparent',
};

export const gradients = {
  header: ['#28325F', '#2B2552'],
  button: ['#4F5BD5', '#6B46A8'],
};

/** Text and fill of badges and banners. Fills are opaque, so contrast is the same on any surface. */
export const tones = {
  neutral: { color: colors.textSecondary, backgroundColor: '#2C3A55' },
  accent: { color: colors.accent, backgroundColor: '#2F3A5C' },
  rule: { color: colors.rule, backgroundColor: '#263A54' },
  cs: { color: colors.cs, backgroundColor: '#243D4E' },
  amc: { color: colors.amc, backgroundColor: '#3A3329' },
  gm: { color: colors.gm, backgroundColor: '#223F47' },
  success: { color: colors.success, backgroundColor: '#223F47' },
  warning: { color: colors.warning, backgroundColor: '#3A3329' },
  danger: { color: colors.danger, backgroundColor: '#403546' },
  future: { color: colors.futureText, backgroundColor: '#3A3754' },
};

export const spacing = {
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(20),
  xxl: scaleSize(24),
  xxxl: scaleSize(32),
};

export const radii = { badge: 6, button: 12, card: 16, sheet: 25, header: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 48, contentWidth: 720, dialogWidth: 420 };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight) };
}

export const typography = {
  display: createTextStyle(fonts.bold, 30, 36),
  title: createTextStyle(fonts.bold, 24, 30),
  heading: createTextStyle(fonts.semibold, 17, 23),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semibold, 15, 21),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semibold, 13, 18),
  label: createTextStyle(fonts.semibold, 11, 15),
  footnote: createTextStyle(fonts.regular, 11, 15),
  reference: createTextStyle(fonts.mono, 13, 18),
};

export const shadows = {
  floating: { boxShadow: '0 6px 18px rgba(2, 6, 16, 0.5)' },
  glow: { boxShadow: '0 4px 16px rgba(79, 91, 213, 0.4)' },
};

/** Durations in milliseconds. */
export const motion = { fast: 150, normal: 250 };

export const layout = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
};
