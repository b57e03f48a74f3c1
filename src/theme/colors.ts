export const lightColors = {
  background: '#F4F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E6ECF4',
  border: '#E2E8F0',
  inputBorder: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  textDisabled: '#7C8AA0',
  primary: '#0D4C92',
  primarySurface: '#E6F0FF',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  success: '#166534',
  successSurface: '#DCFCE7',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  neutralSurface: '#EDF1F7',
  switchTrack: '#8492A6',
  skeleton: '#DDE5F0',
  scrim: 'rgba(15, 23, 42, 0.55)',
  toast: '#0F172A',
  // The colors below are saturated fills and their content, equal in both schemes.
  alertFill: '#C81E1E',
  accentFill: '#2563EB',
  indigoFill: '#1E40AF',
  onFill: '#FFFFFF',
  fillHighlight: 'rgba(255, 255, 255, 0.18)',
  fillShade: 'rgba(8, 18, 48, 0.26)',
  signalGood: '#5EEAD4',
  signalLow: '#FBBF24',
  signalUnknown: '#CBD5E1',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1220',
  surface: '#162033',
  surfaceMuted: '#1D2940',
  border: '#26334A',
  inputBorder: '#6B7C99',
  text: '#F1F5F9',
  textSecondary: '#A3B1C6',
  textDisabled: '#76859E',
  primary: '#8EC2FF',
  primarySurface: '#1B2D4F',
  onPrimary: '#08203F',
  accent: '#6EA8FF',
  success: '#86EFAC',
  successSurface: '#12351F',
  warning: '#FCD34D',
  warningSurface: '#3A2A0B',
  danger: '#FCA5A5',
  dangerSurface: '#43171B',
  neutralSurface: '#233049',
  switchTrack: '#5B6B86',
  skeleton: '#22304A',
  scrim: 'rgba(0, 0, 0, 0.66)',
  toast: '#33425F',
};

export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'neutral' | 'accent' | 'alert';

/** Foreground and background pairs. `alert` is solid red and is reserved for an open alert. */
export const tones: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  neutral: { foreground: 'textSecondary', background: 'neutralSurface' },
  accent: { foreground: 'onFill', background: 'accentFill' },
  alert: { foreground: 'onFill', background: 'alertFill' },
};

export const gradients = {
  tile: ['#1E3A9F', '#2563EB'],
  status: ['#0B63D6', '#4F46C8'],
  activeTab: ['#0EA5E9', '#0369A1'],
  openAlert: ['#991B1B', '#D62424'],
  acknowledgedAlert: ['#0D3B78', '#1D5BD0'],
  resolvedAlert: ['#0F4C3A', '#11795C'],
  warning: ['#92400E', '#B45309'],
  inactive: ['#334155', '#566680'],
  logo: ['#2B7BEA', '#0D3B78'],
} as const;

export type GradientName = keyof typeof gradients;

export const lightBackdrop = {
  base: '#EEF2F8',
  topLeft: '#B5DEE3',
  topRight: '#8DB8F0',
  center: '#FFF6E8',
  bottomLeft: '#B4CBF0',
};

export const darkBackdrop: typeof lightBackdrop = {
  base: '#0B1220',
  topLeft: '#0F3B43',
  topRight: '#183A78',
  center: '#111A30',
  bottomLeft: '#111F3D',
};

export const avatarColors = [
  '#0E7490',
  '#A21CAF',
  '#1E40AF',
  '#7C3AED',
  '#4D7C0F',
  '#0F766E',
  '#B45309',
] as const;

export const illustrationColors = {
  members: ['#0F766E', '#7C3AED', '#1E40AF'] as const,
  wearer: '#0D4C92',
  strapTop: '#DCE6FA',
  strapBottom: '#B7CBEC',
  caseLight: '#FFFFFF',
  caseDark: '#B3C2DD',
  display: '#0B1730',
  displayTrack: '#2A3650',
  displayCaption: '#9DB7E4',
  button: '#EF4444',
  highlight: '#7DE3F4',
  orbit: '#7FA9F0',
  shadow: '#0B1730',
};
