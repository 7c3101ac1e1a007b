const sharedColors = {
  accentFill: '#fbbf24',
  accentGradient: ['#fcd34d', '#fbbf24'],
  accentGlow: 'rgba(251, 191, 36, 0.35)',
  // iOS interpolates gradients without premultiplied alpha, so `transparent` would add a grey band.
  accentClear: 'rgba(251, 191, 36, 0)',
  onAccent: '#1a1203',
  heroGradient: ['#8b35c9', '#6200ee', '#3b0a9e'],
  heroFill: '#6200ee',
  onHero: '#ffffff',
  onHeroMuted: '#ede4ff',
  onHeroAccent: '#fde68a',
  onHeroTrack: 'rgba(255, 255, 255, 0.2)',
  medalGradient: ['#fde68a', '#f5b94a', '#d97706'],
  onMedal: '#451a03',
  coverGradients: [
    ['#0f766e', '#03dac6'],
    ['#1e2a8a', '#38bdf8'],
    ['#9d174d', '#fb7faa'],
    ['#6200ee', '#ba55d3'],
    ['#92400e', '#fbbf24'],
    ['#14532d', '#4ade80'],
  ],
  // A score is dark ink on paper in both themes.
  scoreBackground: '#fffdf5',
  scoreInk: '#0f172a',
  scoreMuted: '#586478',
  scoreHit: '#15803d',
  scoreMiss: '#be123c',
  scoreRightHand: '#00796e',
  scoreLeftHand: '#6200ee',
  scoreHighlight: 'rgba(251, 191, 36, 0.18)',
  scoreCursor: 'rgba(98, 0, 238, 0.13)',
  whiteKeyGradient: ['#fffef8', '#efeee2'],
  blackKeyGradient: ['#0b0b0d', '#2b2b2e'],
  keyGap: '#0a0e17',
  keyLabel: '#586478',
  onBlackKey: '#f8fafc',
  scrim: 'rgba(2, 6, 15, 0.62)',
  shadow: 'rgba(2, 6, 15, 0.3)',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#0a0e17',
  card: '#131b2e',
  surfaceElevated: '#1e293b',
  border: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.13)',
  text: '#f8fafc',
  textMuted: '#94a3b8',
  accentText: '#fbbf24',
  accentStroke: '#fbbf24',
  accentSurface: 'rgba(251, 191, 36, 0.13)',
  rightHand: '#03dac6',
  leftHand: '#b388ff',
  onHand: '#0a0e17',
  success: '#4ade80',
  successSurface: 'rgba(74, 222, 128, 0.13)',
  danger: '#fb7185',
  dangerSurface: 'rgba(251, 113, 133, 0.13)',
  stageGradient: ['#0a0e17', '#17113a'],
};

export const lightColors = {
  ...sharedColors,
  background: '#f8f7f3',
  card: '#ffffff',
  surfaceElevated: '#efece4',
  border: 'rgba(15, 23, 42, 0.09)',
  track: 'rgba(15, 23, 42, 0.11)',
  text: '#0f172a',
  textMuted: '#586478',
  accentText: '#92400e',
  accentStroke: '#c76a06',
  accentSurface: 'rgba(251, 191, 36, 0.17)',
  rightHand: '#00776c',
  leftHand: '#6200ee',
  onHand: '#ffffff',
  success: '#15803d',
  successSurface: '#e6f9ec',
  danger: '#be123c',
  dangerSurface: '#fdecef',
  stageGradient: ['#f8f7f3', '#ece6f8'],
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, page: 20 };

export const radii = { cover: 12, card: 16, hero: 24, pill: 999 };

export const fonts = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.black,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
};

export const sizes = {
  touchTarget: 48,
  tabletWidth: 768,
  contentWidth: 640,
  wideContentWidth: 1080,
};

export const MAX_FONT_SCALE = 1.5;

export const MOTION_DURATION_MS = 240;
